import type {Translations} from '../en';

export const setup: Translations['setup'] = {
  tagline: 'Seu boletim de campo no celular.\nFunciona sem internet.',
  heading: 'Quem assina os boletins?',
  privacyNote: 'Os dados ficam só neste aparelho, criptografados.',
  start: 'Começar',
  restore: 'Restaurar um backup',
};
