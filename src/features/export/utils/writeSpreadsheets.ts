import type {Workbook} from 'exceljs';
import type {Column} from '../../../formats/spreadsheets/columns/Column';
import {formatCsvHeader, formatCsvRows} from '../../../formats/spreadsheets/csv/formatCsv';
import {
  addTableWorksheet,
  appendTableRows,
  localizeColumns,
} from '../../../formats/spreadsheets/xlsx-writer/tableWorksheet';
import {
  createWorkbook,
  serializeWorkbook,
} from '../../../formats/spreadsheets/xlsx-writer/workbooks';
import {writeExportFiles} from '../../../services/file-system/exportFiles';
import {splitIntoBatches} from '../../../shared/utils/collections';
import {buildFileName} from '../../../shared/utils/fileNames';
import {scaleProgress, type ProgressReporter} from '../../../shared/utils/progress';
import type {ExportContext} from './ExportContext';

const ROWS_PER_PAGE = 150;

/** exceljs holds a whole workbook in memory. */
const MAX_ROWS_PER_WORKBOOK = 20_000;

/** The part of a workbook's time that filling it takes. Serialisation reports no progress. */
const FILL_FRACTION = 0.5;

export interface ExportTable<Item, Row> {
  /** The name of the worksheet, and the start of the file name. */
  title: string;
  fileNameParts: string[];
  columns: ReadonlyArray<Column<Row>>;
  /** One item for each row, in file order. */
  items: readonly Item[];
  loadRows(page: Item[]): Row[] | Promise<Row[]>;
}

export function countWorkbooks(rowCount: number): number {
  return Math.ceil(rowCount / MAX_ROWS_PER_WORKBOOK);
}

async function forEachPage<Item, Row>(
  table: ExportTable<Item, Row>,
  reportProgress: ProgressReporter,
  writeRows: (rows: Row[]) => void | Promise<void>,
): Promise<void> {
  const pages = splitIntoBatches(table.items, ROWS_PER_PAGE);
  for (const [pageIndex, page] of pages.entries()) {
    await writeRows(await table.loadRows(page));
    await reportProgress((pageIndex + 1) / pages.length);
  }
}

/** Resolves the path of the file in a list, which is empty when `table` has no rows. */
export function writeCsvFile<Item, Row>(
  context: ExportContext,
  table: ExportTable<Item, Row>,
): Promise<string[]> {
  const {fileSystem, settings, reportProgress} = context;
  const fileName = buildFileName([table.title, ...table.fileNameParts], 'csv');
  return writeExportFiles(fileSystem, table.items.length > 0 ? [fileName] : [], async path => {
    await fileSystem.appendText(path, formatCsvHeader(table.columns, settings.language));
    await forEachPage(table, reportProgress, rows =>
      fileSystem.appendText(path, formatCsvRows(table.columns, rows, settings.language)),
    );
  });
}

/** Resolves the path of each workbook, and none when `table` has no rows. */
export function writeXlsxFiles<Item, Row>(
  context: ExportContext,
  table: ExportTable<Item, Row>,
  addOtherWorksheets?: (workbook: Workbook) => void,
): Promise<string[]> {
  const columns = localizeColumns(table.columns, context.settings.language);
  const batches = splitIntoBatches(table.items, MAX_ROWS_PER_WORKBOOK);
  const fileNames = batches.map((_batch, index) => {
    const suffix = batches.length > 1 ? `${index + 1}-${batches.length}` : '';
    return buildFileName([table.title, ...table.fileNameParts, suffix], 'xlsx');
  });
  return writeExportFiles(context.fileSystem, fileNames, async (path, index) => {
    const workbook = createWorkbook();
    const worksheet = addTableWorksheet(workbook, table.title, columns);
    await forEachPage(
      {...table, items: batches[index]},
      scaleProgress(
        context.reportProgress,
        index / batches.length,
        (index + FILL_FRACTION) / batches.length,
      ),
      rows => appendTableRows(worksheet, columns, rows),
    );
    addOtherWorksheets?.(workbook);
    await context.fileSystem.writeBytes(path, await serializeWorkbook(workbook));
    await context.reportProgress((index + 1) / batches.length);
  });
}
