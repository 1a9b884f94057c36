import type {Translations} from '../en';

export const appLock: Translations['appLock'] = {
  title: 'Bloqueio do aplicativo',
  disabledDescription: 'Impede que outras pessoas vejam seus registros',
  enabledDescription: 'Pedido ao abrir e após 5 minutos fora do aplicativo',
  actions: {SET: 'Criar PIN', CHANGE: 'Trocar PIN', REMOVE: 'Remover PIN'},
  results: {SET: 'PIN criado', CHANGE: 'PIN trocado', REMOVE: 'PIN removido'},
  prompts: {
    UNLOCK: 'Digite seu PIN',
    CURRENT: 'Digite o PIN atual',
    NEW: 'Escolha o novo PIN',
    CONFIRMATION: 'Repita o novo PIN',
  },
  lengthHint: 'De {{min}} a {{max}} dígitos',
  retryCountdown: 'Tente de novo em {{countdown}}',
  keypad: {
    deleteDigit: 'Apagar o último dígito',
    digitCount_zero: 'Nenhum dígito informado',
    digitCount_one: '{{count}} dígito informado',
    digitCount_other: '{{count}} dígitos informados',
  },
  warning: {
    title: 'Não há como recuperar o PIN',
    message:
      'Se você esquecer, a única saída é apagar todos os dados e restaurar um backup. Tenha sempre um recente.',
  },
  forgottenPin: {
    action: 'Esqueci meu PIN',
    message:
      'Não há como recuperar o PIN. A única saída é apagar todos os dados deste aparelho e restaurar um backup. O que não estiver no backup será perdido.',
  },
  errors: {
    wrongPin: 'PIN errado. Tente de novo.',
    tooManyAttempts: 'Muitas tentativas erradas',
    mismatch: 'Os PINs não conferem. Recomece.',
    verificationTitle: 'Não foi possível conferir o PIN',
  },
};
