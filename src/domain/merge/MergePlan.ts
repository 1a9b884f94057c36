import type {Bulletin, RecordSet, Settings} from '../records';
import type {FieldDifference} from './fieldDifferences';
import type {RecordMaps, TableName} from './recordMaps';

/** In the order in which the preview lists them. */
export const NOTICE_KINDS = [
  'DELETED',
  'KEPT_LOCAL',
  'KEPT_FOR_DEPENDENTS',
  'DIFFERENT_VALUES',
  'RENAMED_CODE',
  'DUPLICATE_ADDRESS',
] as const;

export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** A decision about one record that the user should see before importing. */
export interface MergeNotice {
  kind: NoticeKind;
  tableName: TableName;
  /** A key of the plan's `mergedRecords`. */
  recordId: string;
  /** Set for DIFFERENT_VALUES. */
  differences?: FieldDifference[];
  /** Set for RENAMED_CODE. */
  originalCode?: string;
}

export interface MergeCounts {
  newCount: number;
  updatedCount: number;
  unchangedCount: number;
  deletedCount: number;
}

/** What the preview shows and what the import writes. */
export interface MergePlan {
  recordsToWrite: RecordSet;
  /** Stored derived records that a record with another id replaces. They leave no tombstone. */
  idsToRemove: Record<TableName, string[]>;
  bulletins: Bulletin[];
  /** Null unless the device has no settings and a source is a backup. */
  settingsToRestore: Settings | null;
  counts: Record<TableName, MergeCounts>;
  notices: MergeNotice[];
  /** Every record that the merge examined, as it is after the import. */
  mergedRecords: RecordMaps;
}
