import type {Translations} from '../en';

export const labResults: Translations['labResults'] = {
  title: 'Laboratório',
  status: 'Amostras exibidas',
  awaiting_zero: 'Aguardando',
  awaiting_one: 'Aguardando · {{count}}',
  awaiting_other: 'Aguardando · {{count, integer}}',
  examined: 'Com resultado',
  sampleTitle_one: 'Amostra {{sampleNumber}} · tubito {{tubeStart}}',
  sampleTitle_other: 'Amostra {{sampleNumber}} · tubitos {{tubeStart}} a {{tubeEnd}}',
  openVisit: 'Abre a visita',
  negative: 'Negativa',
  positive: 'Positiva',
  albopictus: 'Ae. albopictus',
  clear: 'Limpar',
  search: {
    open: 'Buscar amostras',
    close: 'Fechar busca',
    placeholder: 'Tubito, amostra, rua ou agente',
  },
  noMatch: {
    title: 'Nenhuma amostra encontrada',
    AWAITING: 'Confira o que você digitou ou procure em “Com resultado”.',
    EXAMINED: 'Confira o que você digitou ou procure em “Aguardando”.',
    showAll: 'Ver todas as amostras',
  },
  empty: {
    AWAITING: {
      title: 'Nenhuma amostra aguardando',
      message: 'As amostras coletadas nas visitas ficam aqui até você lançar o resultado.',
    },
    EXAMINED: {
      title: 'Nenhum resultado ainda',
      message: 'Em “Aguardando”, marque cada amostra como negativa ou positiva para Aedes aegypti.',
    },
  },
};
