import type {Workbook, Worksheet} from 'exceljs';
import type {Language} from '../../../domain/codes';
import type {CellValue, Column} from '../columns/Column';
import type {CellType} from './cellStyles';
import {writeCell} from './writeCell';

/** Fits three lines of a wrapped header. */
const HEADER_HEIGHT_POINTS = 48;

export interface WorksheetColumn<Row> {
  header: string;
  type: CellType;
  /** In characters. */
  width: number;
  getValue(row: Row): CellValue;
}

export function localizeColumns<Row>(
  columns: ReadonlyArray<Column<Row>>,
  language: Language,
): Array<WorksheetColumn<Row>> {
  return columns.map(({headers, type, width, getValue}) => ({
    header: headers[language],
    type,
    width,
    getValue,
  }));
}

/** Adds a worksheet that holds only its frozen, filterable header row. */
export function addTableWorksheet<Row>(
  workbook: Workbook,
  name: string,
  columns: ReadonlyArray<WorksheetColumn<Row>>,
): Worksheet {
  const worksheet = workbook.addWorksheet(name, {views: [{state: 'frozen', ySplit: 1}]});
  worksheet.columns = columns.map(({width}) => ({width}));
  const headerRow = worksheet.getRow(1);
  headerRow.height = HEADER_HEIGHT_POINTS;
  columns.forEach(({header}, index) => writeCell(headerRow.getCell(index + 1), header, 'header'));
  return worksheet;
}

/** Creates no cell for an empty value: the time and memory of exceljs grow with the cell count. */
export function appendTableRows<Row>(
  worksheet: Worksheet,
  columns: ReadonlyArray<WorksheetColumn<Row>>,
  rows: readonly Row[],
): void {
  for (const row of rows) {
    const worksheetRow = worksheet.getRow(worksheet.rowCount + 1);
    for (let index = 0; index < columns.length; index += 1) {
      const column = columns[index];
      const value = column.getValue(row);
      if (value !== null) {
        writeCell(worksheetRow.getCell(index + 1), value, column.type);
      }
    }
  }
  worksheet.autoFilter = {from: 'A1', to: {row: worksheet.rowCount, column: columns.length}};
}
