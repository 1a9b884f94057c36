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

/** The validated content of one file, in the form that the merge takes. */
export interface ImportSource {
  kind: 'BACKUP' | 'VISITS' | 'PROPERTIES' | 'OVITRAP_READINGS';
  agentName: string | null;
  municipality: string | null;
  /** The export time, or the latest change in the file, when the file states either. */
  datedAt: Timestamp | null;
  /** Records that carry their own id and `updatedAt`. Their references stay within this set. */
  recordsWithIds: RecordSet;
  /**
   * Records from rows without ids, in file order, to be matched by natural key. Each has the
   * UUID v5 of that key as its id and 0 as `updatedAt`. Their references stay within this set.
   */
  recordsWithoutIds: RecordSet;
  ignoredColumns: string[];
  invalidRows: InvalidRow[];
  /** Only a backup has these two. */
  settings?: PortableSettings;
  bulletins?: Bulletin[];
}
