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
    missingBlock: 'Esta lista não tem a coluna Quarteirão. Informe um quarteirão para os imóveis.',
    monthFirstDates:
      'As datas deste arquivo estão com o mês antes do dia, como "{{text}}" na linha {{lineNumber}}, coluna {{columnName}}. Escreva como dia/mês/ano.',
    tooManyInvalidRows:
      'Mais de {{max, integer}} linhas têm erros, a partir da linha {{lineNumber}}, coluna {{columnName}}.',
    unclosedQuote:
      'As aspas abertas na linha {{lineNumber}} não foram fechadas. O arquivo pode estar incompleto.',
    misplacedQuote:
      'A linha {{lineNumber}} tem aspas fora do lugar, e não dá para separar as colunas.',
    unreadableWorkbook:
      'Este arquivo XLSX está danificado ou tem senha. Salve de novo, ou salve como "CSV UTF-8".',
    workbookTooLarge:
      'Este XLSX tem células demais para abrir no aparelho. Salve a lista como "CSV UTF-8" e importe de novo.',
    visitWorkbook: 'Não dá para importar visitas de um XLSX. Peça ao agente o CSV ou o backup.',
    readingWorkbook:
      'Não dá para importar leituras de ovitrampas de um XLSX. Salve o arquivo como "CSV UTF-8" e importe de novo.',
    severalWorksheets:
      'Esta planilha tem listas de imóveis em várias abas ({{worksheetNames}}). Junte tudo em uma aba, ou salve cada uma em um arquivo.',
  },
  rowErrors: {
    required: 'Esta célula está vazia.',
    notNumber: '"{{text}}" não é um número.',
    negativeNumber: '"{{text}}" não pode ser negativo.',
    ambiguousNumber:
      '"{{text}}" pode ter casas decimais ou separador de milhar. Escreva sem o separador e com até 2 casas decimais.',
    notDate: '"{{text}}" não é uma data. Escreva como dia/mês/ano.',
    yearOutOfRange: '"{{text}}" não está entre os anos {{min}} e {{max}}.',
    notTime: '"{{text}}" não é um horário. Escreva como 09:05.',
    unknownCode: '"{{text}}" não é uma destas opções: {{codes}}.',
    convertedText:
      'O programa de planilhas transformou este valor em "{{text}}". Formate a coluna como texto e digite de novo.',
    twoHouseNumbers:
      'O endereço tem o número {{embeddedNumber}}, mas esta célula tem "{{text}}". Coloque o número do imóvel nesta coluna.',
    missingCoordinate: 'A localização precisa de latitude e longitude.',
    eliminatedWithoutCategory:
      'Este total não diz quais depósitos foram eliminados. Preencha as colunas Eliminados A1 a Eliminados E.',
    eliminatedTotalMismatch: 'A soma dos eliminados de cada tipo de depósito dá {{expected}}.',
    missingTubeStart: 'Esta linha tem amostras, então precisa do número da amostra inicial.',
    tubeCountMismatch: 'Da amostra inicial até a final, o total de tubitos é {{expected}}.',
    tooManyTubes: 'Uma linha pode ter no máximo {{max}} tubitos.',
    positivesAboveSamples: 'Há mais amostras positivas do que amostras coletadas.',
    editedSamples:
      'Não dá para alterar as amostras em um arquivo exportado. Desfaça a alteração e faça-a no Tubito.',
    eggsWithoutPaddle: 'Ovitrampa desaparecida ou casa fechada não pode ter ovos.',
    extraCells:
      'Esta linha tem mais células do que colunas. Coloque entre aspas os valores que contêm o separador.',
    damagedMergeData:
      'Esta célula foi alterada depois da exportação, ou veio de uma versão mais nova do Tubito. Exporte o arquivo de novo.',
    truncated: 'O arquivo termina aqui, no meio de uma linha. Ele pode estar incompleto.',
  },
  conflicts: {
    visit: 'A linha {{lineNumber}} tem a mesma visita com outro valor aqui.',
    property: 'A linha {{lineNumber}} tem o mesmo imóvel com outro valor aqui.',
    workDay: 'A linha {{lineNumber}} tem o mesmo dia de trabalho com outro valor aqui.',
    reading: 'A linha {{lineNumber}} tem a mesma ovitrampa e data com outro valor aqui.',
  },
};
