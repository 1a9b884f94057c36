// The work that runs on both Hermes and Node. It has no database, so it uses records directly.
import {fromByteArray} from 'base64-js';
import {generateDemoDataset} from '../../dev/datasets/generateDemoDataset';
import {createRandom} from '../../dev/datasets/random';
import {computeContentHash} from '../../src/domain/bulletins/bulletinContent';
import {listWeeklySummaries} from '../../src/domain/bulletins/weeklySummaries';
import {getEpidemiologicalWeek, parseLocalDate} from '../../src/domain/dates';
import type {RecordSet} from '../../src/domain/records';
import {createInitialSettings} from '../../src/domain/settings';
import {readBackup} from '../../src/formats/backup/readBackup';
import {writeBackup} from '../../src/formats/backup/writeBackup';
import {buildFad01Document} from '../../src/formats/bulletins/fad01/buildFad01Document';
import {buildFad07Document} from '../../src/formats/bulletins/fad07/buildFad07Document';
import {buildLiraaDocument} from '../../src/formats/bulletins/liraa/buildLiraaDocument';
import {buildOvitrapDocument} from '../../src/formats/bulletins/ovitrap/buildOvitrapDocument';
import {
  VISIT_COLUMNS,
  type SpreadsheetVisitRow,
} from '../../src/formats/spreadsheets/columns/visitColumns';
import {formatCsvHeader, formatCsvRows} from '../../src/formats/spreadsheets/csv/formatCsv';
import {createVisitCsvColumns} from '../../src/formats/spreadsheets/merge-data/visitCsvColumns';
import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {readXlsx} from '../../src/formats/spreadsheets/readXlsx';
import {
  addTableWorksheet,
  appendTableRows,
  localizeColumns,
} from '../../src/formats/spreadsheets/xlsx-writer/tableWorksheet';
import {
  createWorkbook,
  serializeWorkbook,
} from '../../src/formats/spreadsheets/xlsx-writer/workbooks';
import {createTranslator} from '../../src/i18n/translation';
import {indexById} from '../../src/shared/utils/collections';

const TODAY = '2027-03-09';
const NOW = parseLocalDate(TODAY, '15:00').getTime();
const LANGUAGE = 'pt-BR';
const SETTINGS = createInitialSettings(
  {municipality: 'Vila Serena', agentName: 'Ana Souza', agentCode: '4471', defaultCycle: 2},
  LANGUAGE,
);
const TYPED_CSV = [
  'Boletim de março',
  'BAIRRO;Data;Ciclo;Atividade;Agente;QUARTEIRÃO;Rua;Nº;Tipo;Hora de entrada;B;Larvicida;Larvicida (g)',
  'São José;8/3/27;2;li+t;Ana Souza;007;Rua dos Ipês;12;residência;9:05;3;Bti WDG;0,5',
].join('\n');

function exportCsv(rows: SpreadsheetVisitRow[]) {
  const columns = createVisitCsvColumns(
    rows.map(row => row.visit),
    [],
  );
  return formatCsvHeader(columns, LANGUAGE) + formatCsvRows(columns, rows, LANGUAGE);
}

function exportXlsx(rows: SpreadsheetVisitRow[]) {
  const workbook = createWorkbook();
  const columns = localizeColumns(VISIT_COLUMNS, LANGUAGE);
  appendTableRows(addTableWorksheet(workbook, 'Visitas', columns), columns, rows);
  return serializeWorkbook(workbook);
}

async function importPropertyXlsx() {
  const workbook = createWorkbook();
  workbook.addWorksheet('RG').addRows([
    ['Bairro', 'Quadra', 'Rua', 'Nº'],
    ['São José', '007', 'Rua dos Ipês', 12],
  ]);
  return readXlsx(await serializeWorkbook(workbook));
}

async function exportBackup(records: RecordSet) {
  function listDetails(fieldName: 'depositCounts' | 'samples' | 'treatment') {
    return records.visits.flatMap(visit =>
      [visit[fieldName] ?? []].flat().map(detail => ({...detail, visitId: visit.id})),
    );
  }

  const tables = {
    ...records,
    settings: [SETTINGS],
    bulletins: [],
    depositCounts: listDetails('depositCounts'),
    samples: listDetails('samples'),
    treatments: listDetails('treatment'),
  };
  let text = '';
  await writeBackup(
    async (tableName, consumePage) => consumePage(tables[tableName]),
    async chunk => {
      text += chunk;
    },
    NOW,
  );
  return text;
}

function buildForms(records: RecordSet, rows: SpreadsheetVisitRow[]) {
  const context = {t: createTranslator(LANGUAGE), language: LANGUAGE, generatedAt: NOW} as const;
  const workDay = records.workDays[0];
  const visits = rows
    .filter(row => row.workDay === workDay)
    .map(({visit, property}) => ({...visit, property}));
  const content = {workDay, visits, stateCode: 'MG'};
  const week = getEpidemiologicalWeek(workDay.date);
  const readings = [
    {...records.ovitrapReadings[0], ovitrap: records.ovitraps[0], property: records.properties[0]},
  ];
  return {
    contentHash: computeContentHash(content),
    fad01: buildFad01Document(content, context),
    liraa: buildLiraaDocument(content, context),
    fad07: buildFad07Document(
      {week, agentName: null, summaries: listWeeklySummaries([content])},
      context,
    ),
    ovitraps: buildOvitrapDocument({week, settings: SETTINGS, readings}, context),
  };
}

export async function runScenario() {
  const records = generateDemoDataset(createRandom(1), NOW);
  const [propertiesById, workDaysById] = [
    indexById(records.properties),
    indexById(records.workDays),
  ];
  const rows = records.visits.map(visit => ({
    visit,
    property: propertiesById.get(visit.propertyId)!,
    workDay: workDaysById.get(visit.workDayId)!,
  }));
  return {
    records,
    typedCsvRecords: (await readCsv(TYPED_CSV)).derivedRecords,
    exportedCsvRecords: (await readCsv(exportCsv(rows))).exportedRecords,
    backupRecords: (await readBackup(await exportBackup(records))).exportedRecords,
    xlsxBase64: fromByteArray(await exportXlsx(rows.slice(0, 100))),
    xlsxProperties: (await importPropertyXlsx()).derivedRecords.properties,
    forms: buildForms(records, rows),
  };
}
