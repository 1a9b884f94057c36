import type {Translations} from '../en';

export const bulletins: Translations['bulletins'] = {
  title: 'Boletins',
  cardTitle: 'Boletim',
  kinds: {FAD01: 'FAD-01', LIRAA: 'LIRAa'},
  generate: 'Gerar PDF do {{kind}}',
  sheetCount_one: '{{count}} folha',
  sheetCount_other: '{{count}} folhas',
  states: {
    notGenerated: 'Não gerado',
    generated: 'Gerado em {{time}}',
    outdated: 'Desatualizado',
  },
  outdatedHint: 'Este dia mudou depois que o PDF foi gerado. Gere de novo e entregue.',
  outdatedFilter: 'Desatualizados · {{outdatedCount}}',
  weeklySummary: {
    title: 'Resumo semanal',
    label: 'Resumo semanal, semana {{weekNumber}}',
    busy: 'Gerando…',
    prompt: 'Quem entra no FAD-07 da semana {{weekNumber}}?',
  },
  empty: {
    title: 'Nenhum boletim ainda',
    message: 'Cada dia de trabalho vira um boletim, já preenchido e somado com as suas visitas.',
    action: 'Abrir um dia de trabalho',
  },
  upToDate: {
    title: 'Tudo em dia',
    message: 'Nenhum boletim precisa ser gerado de novo.',
    action: 'Ver todos os boletins',
  },
  errors: {
    title: 'Não foi possível gerar o PDF',
    timeout: 'O PDF demorou demais e nada foi alterado. Tente de novo.',
    pageCount: 'O PDF saiu com o número errado de páginas e foi descartado. Tente de novo.',
    share: 'O PDF foi gerado, mas o compartilhamento não abriu. Tente de novo.',
    noReadings: 'Não há leituras de ovitrampas na semana {{weekNumber}}. Escolha outra semana.',
  },
};
