import type {Translations} from '../en';

export const spreadsheets: Translations['spreadsheets'] = {
  headers: {
    municipality: 'Município',
    neighbourhood: 'Localidade',
    date: 'Data',
    cycle: 'Ciclo',
    activity: 'Atividade',
    agentName: 'Agente',
    block: 'Quarteirão',
    blockSequence: 'Seq. quarteirão',
    side: 'Lado',
    street: 'Logradouro',
    number: 'Número',
    numberSequence: 'Seq. imóvel',
    complement: 'Complemento',
    propertyType: 'Tipo do imóvel',
    residentCount: 'Moradores',
    entryTime: 'Hora de entrada',
    visitType: 'Visita',
    pendingStatus: 'Pendência',
    isInspected: 'Imóvel inspecionado',
    tubeStart: 'Amostra inicial',
    tubeEnd: 'Amostra final',
    tubeCount: 'Tubitos',
    eliminatedTotal: 'Depósitos eliminados',
    isTreated: 'Imóvel tratado',
    larvicideProduct: 'Larvicida',
    larvicideGrams: 'Larvicida (g)',
    treatedDepositCount: 'Depósitos tratados',
    adulticideProduct: 'Adulticida',
    adulticideLoads: 'Adulticida (cargas)',
    eliminatedCount: 'Eliminados',
    positiveSampleCount: 'Amostras positivas',
    latitude: 'Latitude',
    longitude: 'Longitude',
    gpsAccuracyM: 'Precisão (m)',
    epidemiologicalWeek: 'Semana epidemiológica',
    visitData: 'Tubito: visita',
    sampleData: 'Tubito: amostras',
    propertyData: 'Tubito: imóvel',
    workDayData: 'Tubito: dia de trabalho',
    originalTexts: 'Tubito: texto original',
    deletedVisits: 'Tubito: visitas excluídas',
  },
  fileErrors: {
    empty: 'Este arquivo está vazio.',
    notUtf8:
      'Não foi possível ler os acentos deste arquivo. Abra-o em um programa de planilhas, salve como "CSV UTF-8" e importe de novo.',
    unknownHeaders:
      'Este arquivo não é um backup nem uma planilha de visitas, imóveis ou leituras de ovitrampas: nenhuma linha tem os nomes das colunas, como Bairro, Logradouro e Número.',
    missingColumns: {
      VISITS: 'Esta planilha de visitas precisa destas colunas: {{columnNames}}.',
      PROPERTIES: 'Esta lista de imóveis precisa destas colunas: {{columnNames}}.',
      OVITRAP_READINGS:
        'Esta planilha de leituras de ovitrampas precisa destas colunas: {{columnNames}}.',
    },
    duplicateHeader:
      'A linha {{lineNumber}} tem a mesma coluna duas vezes: "{{firstName}}" e "{{secondName}}". Remova ou renomeie uma delas.',
    noRows: 'Este arquivo tem os nomes das colunas, mas nenhuma linha abaixo deles.',
    unclosedQuote:
      'As aspas abertas na linha {{lineNumber}} não foram fechadas. O arquivo pode estar incompleto.',
    misplacedQuote:
      'A linha {{lineNumber}} tem aspas fora do lugar, e não dá para separar as colunas.',
    unreadableWorkbook:
      'Este arquivo XLSX está danificado ou tem senha. Salve de novo, ou salve como "CSV UTF-8".',
    visitWorkbook: 'Não dá para importar visitas de um XLSX. Peça ao agente o CSV ou o backup.',
    readingWorkbook:
      'Não dá para importar leituras de ovitrampas de um XLSX. Salve o arquivo como "CSV UTF-8" e importe de novo.',
    severalWorksheets:
      'Esta planilha tem listas de imóveis em várias abas ({{worksheetNames}}). Junte tudo em uma aba, ou salve cada uma em um arquivo.',
  },
  rowErrors: {
    required: 'Esta célula está vazia.',
    notNumber: '"{{text}}" não é um número.',
    ambiguousNumber:
      '"{{text}}" pode ter casas decimais ou separador de milhar. Escreva sem o separador e com até 2 casas decimais.',
    notDate: '"{{text}}" não é uma data. Escreva como dia/mês/ano.',
    yearOutOfRange: '"{{text}}" não está entre os anos {{min}} e {{max}}.',
    notTime: '"{{text}}" não é um horário. Escreva como 09:05.',
    unknownCode: '"{{text}}" não é uma destas opções: {{codes}}.',
    extraCells:
      'Esta linha tem mais células do que colunas. Coloque entre aspas os valores que contêm o separador.',
    damagedMergeData:
      'Esta célula foi alterada depois da exportação, ou veio de uma versão mais nova do Tubito. Exporte o arquivo de novo.',
    truncated: 'O arquivo termina aqui, no meio de uma linha. Ele pode estar incompleto.',
  },
};
