import type {Translations} from '../en';

export const backup: Translations['backup'] = {
  sectionTitle: 'Backup',
  status: {
    none: 'Nenhum backup ainda',
    noneDescription: 'Seu trabalho está só neste aparelho.',
    last: 'Último backup',
    overdue: 'Último backup desatualizado',
  },
  destinations: {
    SHARE: {
      title: 'Compartilhar backup',
      description: 'Para o supervisor ou para você',
      success: 'Backup compartilhado',
    },
    DEVICE: {
      title: 'Salvar no aparelho',
      description: 'Em uma pasta ou no cartão SD',
      success: 'Backup salvo',
    },
  },
  importLink: {title: 'Importar arquivos', description: 'Backups e planilhas'},
  reminder: {
    message: 'Há trabalho de mais de {{dayCount}} dias sem backup. Faça um agora.',
    title: 'Faça um backup',
    subtitle: 'Se o aparelho quebrar ou sumir, só o backup traz suas visitas de volta.',
  },
  exporting: 'Preparando o backup',
  exportErrorTitle: 'O backup não foi salvo',
  errors: {
    notBackup: 'Este arquivo não é um backup do Tubito.',
    newerVersion:
      'Este backup foi feito em uma versão mais nova do Tubito. Atualize o aplicativo para importar.',
    damaged: 'Este backup está incompleto ou danificado. Peça outra cópia do arquivo.',
    invalidRecord: 'Este backup tem um registro com valor inválido. Peça outra cópia do arquivo.',
    brokenReference: 'Este backup cita registros que não estão nele. Peça outra cópia do arquivo.',
    tooLarge:
      'O backup passaria de {{limitMb}} MB, o máximo que o Tubito importa. Exporte as visitas em CSV pelo Painel, um período de cada vez.',
    notRestorable:
      'Um registro deste aparelho tem valor inválido, e o backup não poderia ser restaurado. Exporte as visitas em CSV pelo Painel.',
  },
  restore: {
    confirmTitle: 'Restaurar o backup de {{agentName}}?',
    confirmMessage:
      '{{summary}}\n\nO que foi feito depois deste backup não vai aparecer. Os dados que não abriram ficam guardados à parte, sem serem apagados.',
    confirm: 'Restaurar',
    restoring: 'Restaurando o backup',
    success: 'Backup restaurado',
    errorTitle: 'O backup não foi restaurado',
    chooseOne: 'Escolha só um backup. Depois de restaurar, você pode importar outros arquivos.',
  },
  reset: {
    action: 'Não tenho backup',
    title: 'Recomeçar sem os dados?',
    message:
      'O Tubito vai abrir vazio, e você não vai mais conseguir abrir seus imóveis e visitas. Se ainda não reiniciou o aparelho, tente isso antes.',
    confirm: 'Recomeçar',
    errorTitle: 'Não foi possível recomeçar',
  },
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
