import type {Translations} from '../en';

export const visits: Translations['visits'] = {
  title: 'Visita',
  houseNumber: 'Nº {{number}}',
  save: 'Salvar visita',
  saved: 'Visita ao nº {{number}} salva',
  undone: 'Visita desfeita',
  pendingStatus: 'Pendência',
  entryTime: 'Hora de entrada',
  visitType: 'Tipo de visita',
  lastVisit: 'Última visita: {{details}}',
  firstVisit: 'Primeira visita a este imóvel',
  workDay: 'Dia de trabalho: {{details}}',
  notices: {
    resumed: 'Rascunho restaurado. Falta salvar.',
    otherDay: 'Esta visita entra no boletim de {{date}}.',
    strategicPoint: 'O LIRAa não inclui pontos estratégicos. Registre esta visita em um dia de PE.',
    pending: 'Imóvel fechado ou recusado fica sem depósitos, amostras e tratamento.',
  },
  deposits: {
    title: 'Depósitos',
    seenBefore: 'já visto aqui',
    inspected: 'Inspecionados',
    eliminated: 'Eliminados',
    inspectedCount: '{{category}} inspecionados',
    eliminatedCount: '{{category}} eliminados',
  },
  samples: {
    title: 'Amostras',
    hint: 'uma por depósito com larvas',
    add: 'Adicionar amostra',
    remove: 'Remover amostra',
    sampleNumber: 'Amostra nº',
    tubeStart: 'Tubito inicial',
    tubeEnd: 'Tubito final',
    depositCategory: 'Coletada em',
    otherCategories: 'Outro',
    split: 'Tubitos de depósitos diferentes? Dividir em {{sampleCount}} amostras',
    labResult: 'Resultado do laboratório',
  },
  treatment: {
    title: 'Tratamento',
    larvicide: {product: 'Larvicida', quantity: 'Quantidade de larvicida em gramas', unit: 'g'},
    adulticide: {
      product: 'Adulticida',
      quantity: 'Quantidade de adulticida em cargas',
      unit: 'cargas',
    },
    productPlaceholder: 'Produto',
    quantity: 'Quantidade',
    treatedDeposits: 'Depósitos tratados',
    treatedLimit: 'No máximo {{max}}',
  },
  clearFindings: {
    CLOSED: 'Marcar como fechado?',
    REFUSED: 'Marcar como recusado?',
    message: 'Os depósitos, as amostras e o tratamento preenchidos nesta visita serão apagados.',
  },
  workDayOffer: {
    title: 'Abrir um dia de trabalho no bairro {{neighbourhood}}?',
    message:
      'Seu dia de trabalho é no bairro {{workDayNeighbourhood}}, e este imóvel fica fora dele. Cada bairro tem o seu boletim.',
    confirm: 'Abrir dia',
  },
  deletion: {
    action: 'Excluir visita',
    title: 'Excluir esta visita?',
    message: 'Ela sai do boletim e dos índices, com os depósitos, as amostras e o tratamento.',
    done: 'Visita excluída',
  },
  drafts: {
    kinds: {VISIT: 'Visita não salva', PROPERTY: 'Imóvel não salvo'},
    resume: 'Continuar',
    discardTitle: 'Descartar este rascunho?',
    discardMessage: 'O que você preencheu nele será perdido.',
  },
  violations: {
    PENDING_WITH_FINDINGS:
      'Imóvel fechado ou recusado não pode ter depósitos, amostras nem tratamento.',
    ELIMINATED_ABOVE_INSPECTED: '{{category}}: há mais eliminados que inspecionados.',
    SAMPLES_ABOVE_INSPECTED: '{{category}}: há mais amostras que depósitos inspecionados.',
    TREATED_ABOVE_REMAINING:
      'Os depósitos tratados não podem passar de {{max}} (inspecionados menos eliminados).',
    TUBE_RANGE_REVERSED: 'O tubito final não pode ser menor que o inicial.',
    TUBE_IN_USE: 'O tubito {{tubeNumber}} já foi usado neste dia de trabalho.',
    SAMPLE_CATEGORY_MISSING: 'No LIRAa, informe o depósito onde a amostra foi coletada.',
  },
  errors: {
    deleted: 'Esta visita, o imóvel ou o dia de trabalho dela não existe mais.',
    move: {
      TUBE_IN_USE:
        'O tubito {{tubeNumber}} já foi usado naquele dia de trabalho. Troque o número do tubito e depois mova a visita.',
      SAMPLE_CATEGORY_MISSING:
        'O LIRAa exige o depósito de cada amostra. Informe o depósito e depois mova a visita.',
    },
  },
};
