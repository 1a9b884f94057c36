import type {Message} from '../../i18n/messages';
import type {Timestamp} from '../dates';
import type {Bulletin, RecordSet} from '../records';
import type {PortableSettings} from './BackupRows';

export interface InvalidRow {
  /** One-based, as a spreadsheet program shows it. */
  lineNumber: number;
  /** The header as the file spells it. */
  columnName: string;
  cause: Message;
}

/** The validated content of one file. Each record set holds the parents of its records. */
export interface ImportSource {
  kind: 'BACKUP' | 'VISITS' | 'PROPERTIES' | 'OVITRAP_READINGS';
  agentName: string | null;
  municipality: string | null;
  /** The export time, or the latest change in the file, when the file states either. */
  datedAt: Timestamp | null;
  /** Records that a device exported, with the `id` and `updatedAt` that they have there. */
  exportedRecords: RecordSet;
  /**
   * Records built from spreadsheet rows without merge data, in file order. Each has the UUID v5
   * of its natural key as `id`, and 0 as `updatedAt`.
   */
  derivedRecords: RecordSet;
  ignoredColumns: string[];
  /** At most one for each line. */
  invalidRows: InvalidRow[];
  /** Only a backup has `settings` and `bulletins`. */
  settings?: PortableSettings;
  bulletins?: Bulletin[];
}
