import type {Message} from '../../../i18n/messages';
import {UserFacingError} from '../../../shared/utils/errors';
import type {ImportColumn} from '../columns/Column';

/** A row as the CSV or XLSX parser returns it. */
export interface RawRow {
  /** One-based, as a spreadsheet program shows it. */
  lineNumber: number;
  cells: readonly string[];
  /** Set when the indexes of `cells` may not match those of the header. */
  alignmentError?: Message;
}

/** Makes one row invalid. Reading continues with the next row. */
export class RowError extends UserFacingError {
  readonly column: ImportColumn;

  constructor(column: ImportColumn, cause: Message) {
    super(`Column "${column.headers.en}" is invalid: ${cause.key}`, cause);
    this.column = column;
  }
}

interface ColumnBinding {
  cellIndex: number;
  valuesByText: Map<string, unknown>;
}

/** Bounds the memory of a column whose cells are all different. */
const MAX_CACHED_VALUE_COUNT = 20_000;

/** The position of each column in one file, with a cache of the values parsed from it. */
export class TableLayout {
  private readonly bindings = new Map<ImportColumn, ColumnBinding>();
  private readonly columns: ReadonlyArray<ImportColumn | undefined>;

  /** `columns` has one item for each cell of a row, which is undefined for an ignored cell. */
  constructor(columns: ReadonlyArray<ImportColumn | undefined>) {
    this.columns = columns;
  }

  /** `cellIndex` is -1 for a column that the file lacks. */
  getBinding(column: ImportColumn): ColumnBinding {
    let binding = this.bindings.get(column);
    if (!binding) {
      binding = {cellIndex: this.columns.indexOf(column), valuesByText: new Map()};
      this.bindings.set(column, binding);
    }
    return binding;
  }
}

/** A row whose cells are read by column. A column that the file lacks reads as an empty cell. */
export class TableRow {
  readonly lineNumber: number;
  private readonly cells: readonly string[];
  private readonly layout: TableLayout;

  constructor(layout: TableLayout, {lineNumber, cells}: RawRow) {
    this.layout = layout;
    this.lineNumber = lineNumber;
    this.cells = cells;
  }

  hasColumn(column: ImportColumn): boolean {
    return this.layout.getBinding(column).cellIndex >= 0;
  }

  getText(column: ImportColumn): string {
    return this.getCell(this.layout.getBinding(column).cellIndex).trim();
  }

  /** Returns a copy of this row with `text` in the cell of `column`. */
  replaceText(column: ImportColumn, text: string): TableRow {
    const {cellIndex} = this.layout.getBinding(column);
    const cells = this.cells.map((cell, index) => (index === cellIndex ? text : cell));
    return new TableRow(this.layout, {lineNumber: this.lineNumber, cells});
  }

  /** Throws RowError when the cell is invalid. */
  read<Value>(column: ImportColumn<Value>): Value {
    const {cellIndex, valuesByText} = this.layout.getBinding(column);
    const text = this.getCell(cellIndex);
    let value = valuesByText.get(text) as Value | undefined;
    if (value === undefined) {
      value = parseCell(column, text.trim());
      if (valuesByText.size < MAX_CACHED_VALUE_COUNT) {
        valuesByText.set(text, value);
      }
    }
    return value;
  }

  private getCell(cellIndex: number): string {
    return cellIndex >= 0 && cellIndex < this.cells.length ? this.cells[cellIndex] : '';
  }
}

export function parseCell<Value>(column: ImportColumn<Value>, text: string): Value {
  try {
    return column.parse(text);
  } catch (error) {
    throw error instanceof UserFacingError ? new RowError(column, error.userMessage) : error;
  }
}
