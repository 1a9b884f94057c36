import type {Translations} from '../en';

export const fileExport: Translations['fileExport'] = {
  exportCsv: 'Exportar CSV',
  exportXlsx: 'Exportar XLSX',
  progress: {csv: 'Gerando o CSV', xlsx: 'Gerando o XLSX'},
  exported_one: 'Planilha exportada',
  exported_other: '{{count}} planilhas exportadas',
  errorTitle: 'Não foi possível exportar',
  empty: {
    visits: {
      title: 'Nenhuma visita para exportar',
      message: 'Não há visitas com os filtros atuais, então nenhum arquivo foi gerado.',
    },
    readings: {
      title: 'Nenhuma leitura para exportar',
      message: 'Registre ou importe uma leitura primeiro.',
    },
  },
  worksheets: {
    visits: 'Visitas',
    summary: 'Resumo',
    neighbourhood: 'Por bairro',
    agent: 'Por agente',
    readings: 'Ovitrampas',
  },
  summary: {
    export: 'Exportação',
    exportDate: 'Exportado em',
    firstVisitDate: 'Primeira visita',
    lastVisitDate: 'Última visita',
    workbookCount: 'Arquivos somados neste resumo',
    filters: 'Filtros',
    noLimit: 'Qualquer data',
    indicators: 'Indicadores',
    riskLevel: 'Classificação de risco',
    status: 'Situação dos índices',
    provisional: 'Provisórios',
    final: 'Definitivos',
  },
};
