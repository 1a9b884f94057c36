import Papa from 'papaparse';
import type {Language} from '../src/domain/codes';
import type {ImportSource} from '../src/domain/merge/ImportSource';
import type {Property, Visit, WorkDay} from '../src/domain/records';
import type {SpreadsheetVisitRow} from '../src/formats/spreadsheets/columns/visitColumns';
import {formatCsvHeader, formatCsvRows} from '../src/formats/spreadsheets/csv/formatCsv';
import {createVisitCsvColumns} from '../src/formats/spreadsheets/merge-data/visitCsvColumns';
import {readCsv} from '../src/formats/spreadsheets/readCsv';
import {translateMessage} from '../src/i18n/messages';
import {createTranslator} from '../src/i18n/translation';
import {getUserMessage} from '../src/shared/utils/errors';
import {buildProperty, buildVisit, buildWorkDay} from './factories';

/** The cells of one row, by header. */
type Cells = Record<string, string>;

const t = createTranslator('en');

const REQUIRED_VISIT_CELLS: Cells = {
  Localidade: 'Centro',
  Data: '08/03/2027',
  Ciclo: '2',
  Atividade: 'LI+T',
  Agente: 'Ana Souza',
  Quarteirão: '007',
  Logradouro: 'Rua São João',
  Número: '10',
  'Tipo do imóvel': 'R',
  'Hora de entrada': '09:05',
};

const REQUIRED_PROPERTY_CELLS: Cells = {Bairro: 'Centro', Quadra: '3', Rua: 'Rua A', Nº: '10'};

const REQUIRED_READING_CELLS: Cells = {
  'Ovitrampa ID': 'OV-1',
  Latitude: '-8.05',
  Longitude: '-34.88',
  'Data de coleta': '2027-03-08',
  Ovos: '12',
};

function buildCsv(defaultCells: Cells, overrides: Cells[]) {
  const rows = overrides.map(cells => ({...defaultCells, ...cells}));
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return `${Papa.unparse(rows, {columns, delimiter: ';'})}\r\n`;
}

// Each argument is one row, which has the required cells unless it replaces them.
export const buildVisitCsv = (...rows: Cells[]) => buildCsv(REQUIRED_VISIT_CELLS, rows);
export const buildPropertyCsv = (...rows: Cells[]) => buildCsv(REQUIRED_PROPERTY_CELLS, rows);
export const buildReadingCsv = (...rows: Cells[]) => buildCsv(REQUIRED_READING_CELLS, rows);

/** Returns each row as an object whose keys are the headers. */
export function parseCsvRows(text: string) {
  return Papa.parse<Cells>(text, {delimiter: ';', header: true, skipEmptyLines: true}).data;
}

/** Replaces cells of `text`. Each further argument belongs to one row. */
export function editCsv(text: string, ...edits: Cells[]) {
  const rows = parseCsvRows(text).map((cells, index) => ({...cells, ...edits[index]}));
  return buildCsv({}, rows);
}

export function buildVisitRow(
  overrides: {
    visit?: Partial<Visit>;
    property?: Partial<Property>;
    workDay?: Partial<WorkDay>;
  } = {},
): SpreadsheetVisitRow {
  const property = buildProperty(overrides.property);
  const workDay = buildWorkDay(overrides.workDay);
  const visit = buildVisit({propertyId: property.id, workDayId: workDay.id, ...overrides.visit});
  return {visit, property, workDay};
}

export function formatVisitCsv(
  rows: SpreadsheetVisitRow[],
  language: Language = 'pt-BR',
  deletedRows: SpreadsheetVisitRow[] = [],
) {
  const columns = createVisitCsvColumns(
    rows.map(row => row.visit),
    deletedRows,
  );
  return formatCsvHeader(columns, language) + formatCsvRows(columns, rows, language);
}

/** Returns each invalid row as `line | column | cause`, in English. */
export function describeInvalidRows({invalidRows}: ImportSource) {
  return invalidRows.map(
    ({lineNumber, columnName, cause}) =>
      `${lineNumber} | ${columnName} | ${translateMessage(t, cause)}`,
  );
}

export async function readInvalidRows(text: string) {
  return describeInvalidRows(await readCsv(text));
}

/** Reads a file without merge data, and fails the test when one of its rows is invalid. */
export async function readValidRecords(text: string) {
  const source = await readCsv(text);
  expect(describeInvalidRows(source)).toEqual([]);
  return source.derivedRecords;
}

/** Resolves the English message with which `reading` rejects the file. */
export function getRejectionMessage(reading: Promise<ImportSource>) {
  return reading.then(
    () => 'The file was not rejected',
    error => translateMessage(t, getUserMessage(error)),
  );
}
