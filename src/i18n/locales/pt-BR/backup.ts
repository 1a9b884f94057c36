import type {Translations} from '../en';

export const backup: Translations['backup'] = {
  databaseError: {
    title: 'Não foi possível abrir seus dados',
    causes: {
      FILE_MISSING: 'O arquivo de dados não está mais neste aparelho.',
      KEY_MISSING:
        'O aparelho não liberou a chave que abre seus dados. Nada foi apagado. Reinicie o aparelho e tente de novo.',
      UNREADABLE:
        'O arquivo de dados está danificado ou não corresponde à chave. Nada foi apagado.',
      NEWER_VERSION:
        'Estes dados foram salvos por uma versão mais nova do Tubito. Atualize o aplicativo para abri-los.',
    },
  },
};
