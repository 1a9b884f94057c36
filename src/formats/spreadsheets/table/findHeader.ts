import type {Language} from '../../../domain/codes';
import {collapseWhitespace} from '../../../shared/utils/text';
import {getLookupKey} from '../cells/textCells';
import type {ImportColumn} from '../columns/Column';
import {ADDRESS_COLUMNS} from '../columns/propertyColumns';
import {createFileError} from '../fileErrors';
import {PROPERTY_TABLE} from '../readers/propertyTable';
import {READING_TABLE} from '../readers/readingTable';
import {VISIT_TABLE} from '../readers/visitTable';
import type {TableFormat} from './TableFormat';
import type {RawRow} from './TableRow';

interface ColumnMatch {
  column: ImportColumn;
  isSynonym: boolean;
}

export interface TableHeader {
  format: TableFormat;
  lineNumber: number;
  /** The cells of the header row. */
  names: string[];
  /** The column that each of `names` stands for. */
  matches: Array<ColumnMatch | undefined>;
  presentColumns: ReadonlySet<ImportColumn>;
}

/** A property list is last, because the other kinds may have all of its columns. */
const SPREADSHEET_FORMATS = [VISIT_TABLE, READING_TABLE, PROPERTY_TABLE];
const MIN_IDENTIFYING_COLUMN_COUNT = 2;

const SEQUENCE_KEYS = ['seq', 'sequencia', 'sequence'];
const SEQUENCE_COLUMNS = new Map<ImportColumn | undefined, ImportColumn>([
  [ADDRESS_COLUMNS.block, ADDRESS_COLUMNS.blockSequence],
  [ADDRESS_COLUMNS.number, ADDRESS_COLUMNS.numberSequence],
]);

export const MAX_HEADER_LINE_NUMBER = 50;

function indexColumns({columns}: TableFormat): Map<string, ColumnMatch> {
  const matchesByKey = new Map<string, ColumnMatch>();
  for (const column of columns) {
    for (const synonym of column.synonyms ?? []) {
      matchesByKey.set(getLookupKey(synonym), {column, isSynonym: true});
    }
    for (const header of Object.values(column.headers)) {
      matchesByKey.set(getLookupKey(header), {column, isSynonym: false});
    }
  }
  return matchesByKey;
}

/** The official forms label both sequences `Seq.`, each after the column that it subdivides. */
function matchSequence(previousMatch: ColumnMatch | undefined): ColumnMatch | undefined {
  const column = SEQUENCE_COLUMNS.get(previousMatch?.column);
  return column && {column, isSynonym: true};
}

function createHeaderMatcher(): (row: RawRow) => TableHeader | null {
  const indexedFormats = SPREADSHEET_FORMATS.map(format => ({
    format,
    matchesByKey: indexColumns(format),
  }));
  return ({lineNumber, cells}) => {
    const keys = cells.map(cell => cell && getLookupKey(cell));
    for (const {format, matchesByKey} of indexedFormats) {
      const matches = keys.map((key, index) =>
        SEQUENCE_KEYS.includes(key)
          ? matchSequence(matchesByKey.get(keys[index - 1]))
          : matchesByKey.get(key),
      );
      const columns = new Set(matches.flatMap(match => match?.column ?? []));
      const identifyingColumns = format.identifyingColumns.filter(column => columns.has(column));
      if (identifyingColumns.length >= MIN_IDENTIFYING_COLUMN_COUNT) {
        const names = cells.map(collapseWhitespace);
        return {format, lineNumber, names, matches, presentColumns: columns};
      }
    }
    return null;
  };
}

/** Returns the first of the leading rows that names the most columns. Title rows name fewer. */
export function findHeader(rows: readonly RawRow[]): TableHeader | undefined {
  const headers = rows
    .filter(row => row.lineNumber <= MAX_HEADER_LINE_NUMBER)
    .map(createHeaderMatcher())
    .filter(header => header !== null);
  const maxColumnCount = Math.max(...headers.map(header => header.presentColumns.size));
  return headers.find(header => header.presentColumns.size === maxColumnCount);
}

function detectLanguage({names, matches}: TableHeader): Language {
  const hasEnglishName = matches.some((match, index) => {
    const headers = match?.column.headers;
    return (
      headers &&
      headers.en !== headers['pt-BR'] &&
      getLookupKey(headers.en) === getLookupKey(names[index])
    );
  });
  return hasEnglishName ? 'en' : 'pt-BR';
}

/** Returns the indexes of the cells that name `column`. A synonym counts only without its header. */
function findCellIndexes({matches}: TableHeader, column: ImportColumn): number[] {
  const indexes = matches.flatMap((match, index) => (match?.column === column ? [index] : []));
  const exactIndexes = indexes.filter(index => !matches[index]?.isSynonym);
  return exactIndexes.length > 0 ? exactIndexes : indexes;
}

/** Returns the name as the file spells it, or in the file's language for a missing column. */
export function getColumnName(header: TableHeader, column: ImportColumn): string {
  const [cellIndex] = findCellIndexes(header, column);
  return cellIndex === undefined ? column.headers[detectLanguage(header)] : header.names[cellIndex];
}

export function listMissingColumns({format, presentColumns}: TableHeader): ImportColumn[] {
  return format.listRequiredColumns(presentColumns).filter(column => !presentColumns.has(column));
}

/** Returns the column of each cell. Rejects a repeated column and a missing required one. */
export function resolveColumns(header: TableHeader): Array<ImportColumn | undefined> {
  const {format, lineNumber, names} = header;
  const columns: Array<ImportColumn | undefined> = names.map(() => undefined);
  for (const column of format.columns) {
    const cellIndexes = findCellIndexes(header, column);
    if (cellIndexes.length > 1) {
      const [firstName, secondName] = cellIndexes.map(index => names[index]);
      throw createFileError('duplicateHeader', {lineNumber, firstName, secondName});
    }
    if (cellIndexes.length === 1) {
      columns[cellIndexes[0]] = column;
    }
  }
  const missingColumns = listMissingColumns(header);
  if (missingColumns.length > 0) {
    const columnNames = missingColumns.map(column => getColumnName(header, column)).join(', ');
    throw createFileError(`missingColumns.${format.kind}`, {columnNames});
  }
  return columns;
}
