import type {Translations} from '../en';

export const location: Translations['location'] = {
  savedWithoutCoordinates: 'Localização desligada – registro salvo sem coordenadas.',
  capture: 'Capturar localização',
  coordinates: 'Coordenadas',
  noCoordinates: 'Sem coordenadas',
  accuracy: 'Precisão de {{metres}} m',
  lowAccuracy: 'Precisão baixa: {{metres}} m',
  shortAccuracy: '{{metres}} m',
  shortSearching: 'GPS…',
  shortOff: 'Sem GPS',
  statuses: {
    SEARCHING: 'Buscando sinal de GPS…',
    TIMED_OUT: 'Ainda sem sinal de GPS',
    PERMISSION_DENIED: 'Sem permissão de localização',
    UNAVAILABLE: 'A localização do aparelho está desligada',
  },
  reason: {
    title: 'Registre onde você está',
    message:
      'O Tubito usa o GPS para anotar as coordenadas de imóveis, visitas e ovitrampas. Elas ficam neste aparelho e nos arquivos que você compartilhar.',
  },
  openSettings: 'Configurar',
  settingsHints: {
    PERMISSION_DENIED:
      'Para registrar coordenadas, permita a localização para o Tubito nas configurações do aparelho.',
    UNAVAILABLE: 'Para registrar coordenadas, ligue a localização nas configurações do aparelho.',
  },
};
