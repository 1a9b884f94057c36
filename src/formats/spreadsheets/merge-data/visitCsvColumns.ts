import {z} from 'zod';
import type {Visit} from '../../../domain/records';
import {hasAdulticideApplied, hasLarvicideApplied} from '../../../domain/visits/visitMeasures';
import {groupBy, splitIntoBatches} from '../../../shared/utils/collections';
import {createCellError} from '../cells/cellErrors';
import {allowEmpty, rejectEmpty} from '../cells/emptyCells';
import {
  defineColumn,
  getHeaders,
  type CellFormat,
  type Column,
  type ImportColumn,
} from '../columns/Column';
import {VISIT_COLUMNS, type SpreadsheetVisitRow} from '../columns/visitColumns';
import {formatCell} from '../csv/formatCsv';
import {findConvertibleTexts} from './originalTexts';
import {PROPERTY_FIELDS, SAMPLE_FIELDS, VISIT_FIELDS, WORK_DAY_FIELDS} from './storedFields';

type VisitReference = Pick<Visit, 'id' | 'workDayId'>;

/** Keeps a cell well under the 32,767 characters at which Excel cuts it. */
const DELETED_VISITS_PER_CELL = 10;

const listSchema = z.array(z.unknown());
const originalTextsSchema = z.record(z.string(), z.string());

/** Merge data is JSON, which spreadsheet programs keep as text in every locale. */
function createJsonFormat<Value>(parseJson: (json: unknown) => Value): CellFormat<Value> {
  return {
    type: 'text',
    parse(text) {
      try {
        return parseJson(JSON.parse(text));
      } catch {
        throw createCellError('damagedMergeData', text);
      }
    },
  };
}

function stringifyList(items: unknown[]): string | null {
  return items.length > 0 ? JSON.stringify(items) : null;
}

function stringifyVisitFields(visit: Visit): string {
  const {id, updatedAt, deletedAt, createdAt, isLowAccuracy, treatment} = visit;
  const {larvicideProduct = null, adulticideProduct = null} = treatment ?? {};
  return JSON.stringify(
    VISIT_FIELDS.listValues({
      id,
      updatedAt,
      deletedAt,
      createdAt,
      isLowAccuracy,
      unappliedLarvicide: hasLarvicideApplied(visit) ? null : larvicideProduct,
      unappliedAdulticide: hasAdulticideApplied(visit) ? null : adulticideProduct,
    }),
  );
}

export const MERGE_COLUMNS = {
  visitData: defineColumn(
    'visitData',
    rejectEmpty(createJsonFormat(VISIT_FIELDS.parseValues)),
    row => stringifyVisitFields(row.visit),
  ),
  sampleData: defineColumn(
    'sampleData',
    allowEmpty(createJsonFormat(json => listSchema.parse(json).map(SAMPLE_FIELDS.parseValues))),
    row => stringifyList(row.visit.samples.map(SAMPLE_FIELDS.listValues)),
  ),
  propertyData: defineColumn(
    'propertyData',
    rejectEmpty(createJsonFormat(PROPERTY_FIELDS.parseValues)),
    row => JSON.stringify(PROPERTY_FIELDS.listValues(row.property)),
  ),
  workDayData: defineColumn(
    'workDayData',
    rejectEmpty(createJsonFormat(WORK_DAY_FIELDS.parseValues)),
    row => JSON.stringify(WORK_DAY_FIELDS.listValues(row.workDay)),
  ),
  originalTexts: defineColumn(
    'originalTexts',
    allowEmpty(createJsonFormat(json => originalTextsSchema.parse(json))),
    row => {
      const texts = findConvertibleTexts(row);
      return texts && JSON.stringify(texts);
    },
  ),
} satisfies Record<string, Column<SpreadsheetVisitRow>>;

/** The columns that describe one visit completely. */
export const LOSSLESS_VISIT_COLUMNS: ReadonlyArray<Column<SpreadsheetVisitRow>> = [
  ...VISIT_COLUMNS,
  ...Object.values(MERGE_COLUMNS),
];

const nestedRowsSchema = z.array(z.array(z.string()).length(LOSSLESS_VISIT_COLUMNS.length));

/** Holds each deleted visit as a nested row of LOSSLESS_VISIT_COLUMNS. */
export const DELETED_VISITS_COLUMN: ImportColumn<string[][] | null> = {
  ...allowEmpty(createJsonFormat(json => nestedRowsSchema.parse(json))),
  headers: getHeaders('deletedVisits'),
};

/**
 * Returns the deleted visits that each exported visit carries, by the id of that visit. They go on
 * the first rows of their work day, or on the first rows of the file when that day has no row.
 */
function assignDeletedRows(
  exportedVisits: readonly VisitReference[],
  deletedRows: readonly SpreadsheetVisitRow[],
): Map<string, SpreadsheetVisitRow[]> {
  const rowsByVisitId = new Map<string, SpreadsheetVisitRow[]>();
  if (exportedVisits.length === 0) {
    return rowsByVisitId;
  }
  const visitsByWorkDayId = groupBy(exportedVisits, visit => visit.workDayId);
  const rowsByCandidateVisits = groupBy(
    deletedRows,
    row => visitsByWorkDayId.get(row.workDay.id) ?? exportedVisits,
  );
  for (const [candidateVisits, rows] of rowsByCandidateVisits) {
    splitIntoBatches(rows, DELETED_VISITS_PER_CELL).forEach((batch, batchIndex) => {
      const {id} = candidateVisits[batchIndex % candidateVisits.length];
      rowsByVisitId.set(id, (rowsByVisitId.get(id) ?? []).concat(batch));
    });
  }
  return rowsByVisitId;
}

/**
 * Returns the columns of one visit CSV. `exportedVisits` lists all of its rows, in file order.
 * `deletedRows` must match the same filter, or the file would disclose other neighbourhoods.
 */
export function createVisitCsvColumns(
  exportedVisits: readonly VisitReference[],
  deletedRows: readonly SpreadsheetVisitRow[],
): Array<Column<SpreadsheetVisitRow>> {
  const deletedRowsByVisitId = assignDeletedRows(exportedVisits, deletedRows);
  const deletedVisitsColumn = defineColumn(
    'deletedVisits',
    DELETED_VISITS_COLUMN,
    ({visit}: SpreadsheetVisitRow) =>
      stringifyList(
        (deletedRowsByVisitId.get(visit.id) ?? []).map(deletedRow =>
          LOSSLESS_VISIT_COLUMNS.map(column => formatCell(column, deletedRow, 'en')),
        ),
      ),
  );
  return [...LOSSLESS_VISIT_COLUMNS, deletedVisitsColumn];
}
