import type {Visit} from '../../../domain/records';
import {BACKUP_TABLES} from '../../backup/backupFormat';
import type {ValueCheck} from '../../backup/valueChecks';

// The stored fields that no bulletin column shows. Their order is part of the file format.

/** Converts between the fields of a record and the list of their values, which is half as long. */
interface FieldList<Fields> {
  listValues(fields: Fields): unknown[];
  /** Throws when `values` does not pass the checks that a backup applies to the same fields. */
  parseValues(values: unknown): Fields;
}

interface RecordChecks<Item> {
  columns: Record<keyof Item, ValueCheck>;
  isConsistent?(record: Item): boolean;
}

/** A product that has no quantity is stored for the next visit, but no column shows it. */
export interface UnappliedProducts {
  unappliedLarvicide: string | null;
  unappliedAdulticide: string | null;
}

type VisitFields = UnappliedProducts &
  Pick<Visit, 'id' | 'updatedAt' | 'deletedAt' | 'createdAt' | 'isLowAccuracy'>;

/** `fieldNames` must include every field that `isConsistent` reads. */
function defineFieldList<Item, Name extends keyof Item>(
  {columns, isConsistent = () => true}: RecordChecks<Item>,
  fieldNames: readonly Name[],
): FieldList<Pick<Item, Name>> {
  return {
    listValues: fields => fieldNames.map(name => fields[name]),
    parseValues(values) {
      if (!Array.isArray(values) || values.length !== fieldNames.length) {
        throw new Error(`values must be an array of ${fieldNames.length} items`);
      }
      const fields = {} as Item;
      fieldNames.forEach((name, index) => {
        fields[name] = values[index];
      });
      if (!fieldNames.every(name => columns[name](fields[name])) || !isConsistent(fields)) {
        throw new Error(`values are not valid for the fields ${fieldNames.join(', ')}`);
      }
      return fields;
    },
  };
}

const MERGE_FIELD_NAMES = ['id', 'updatedAt', 'deletedAt'] as const;

const VISIT_CHECKS: RecordChecks<VisitFields> = {
  columns: {
    ...BACKUP_TABLES.visits.columns,
    unappliedLarvicide: BACKUP_TABLES.treatments.columns.larvicideProduct,
    unappliedAdulticide: BACKUP_TABLES.treatments.columns.adulticideProduct,
  },
};

export const VISIT_FIELDS = defineFieldList(VISIT_CHECKS, [
  ...MERGE_FIELD_NAMES,
  'createdAt',
  'isLowAccuracy',
  'unappliedLarvicide',
  'unappliedAdulticide',
]);

export const SAMPLE_FIELDS = defineFieldList(BACKUP_TABLES.samples, [
  'id',
  'sampleNumber',
  'tubeStart',
  'tubeEnd',
  'depositCategory',
  'isPositive',
  'hasAlbopictus',
  'resultUpdatedAt',
]);

export const PROPERTY_FIELDS = defineFieldList(BACKUP_TABLES.properties, [
  ...MERGE_FIELD_NAMES,
  'createdAt',
  'isActive',
  'residentCount',
  'latitude',
  'longitude',
  'gpsAccuracyM',
  'isLowAccuracy',
]);

export const WORK_DAY_FIELDS = defineFieldList(BACKUP_TABLES.workDays, [
  ...MERGE_FIELD_NAMES,
  // The date column shows it too, but a spreadsheet program can swap its day and month.
  'date',
  'cycleYear',
  'neighbourhood',
  'agentCode',
  'localityCode',
  'localityCategory',
  'zone',
  'localityType',
  'isLocalityCompleted',
  'stratum',
  'completedBlocks',
]);
