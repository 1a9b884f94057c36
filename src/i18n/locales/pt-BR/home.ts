import type {Translations} from '../en';

export const home: Translations['home'] = {
  newVisit: 'Nova visita',
  links: {
    Properties: 'Imóveis',
    Bulletins: 'Boletins',
    Ovitraps: 'Ovitrampas',
    Dashboard: 'Painel',
    LabResults: 'Laboratório',
    Settings: 'Configurações',
  },
};
