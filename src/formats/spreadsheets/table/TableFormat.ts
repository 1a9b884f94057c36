import type {ImportSource} from '../../../domain/merge/ImportSource';
import type {ImportColumn} from '../columns/Column';
import type {TableRow} from './TableRow';

export interface ReadOptions {
  /** The block of every property in a list that has no block column. */
  defaultBlock?: string;
}

/** Turns the rows of one file into records. */
export interface RowCollector {
  /** Throws RowError, and keeps no record of `row`, when it is invalid. */
  addRow(row: TableRow): void;
  getContent(): Partial<ImportSource>;
}

/** One kind of spreadsheet that import accepts. */
export interface TableFormat {
  kind: Exclude<ImportSource['kind'], 'BACKUP'>;
  columns: readonly ImportColumn[];
  listRequiredColumns(presentColumns: ReadonlySet<ImportColumn>): readonly ImportColumn[];
  /** A header with at least two of these is of this kind. */
  identifyingColumns: readonly ImportColumn[];
  createCollector(options: ReadOptions): RowCollector;
}
