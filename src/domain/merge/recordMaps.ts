import type {RecordSet} from '../records';

/** Parents come before their dependents. */
export const TABLE_NAMES = [
  'properties',
  'workDays',
  'visits',
  'ovitraps',
  'ovitrapReadings',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];
export type TableRecord<Name extends TableName> = RecordSet[Name][number];

/** The records of each table by id. */
export type RecordMaps = {[Name in TableName]: Map<string, TableRecord<Name>>};

export function mapTables<Value>(
  getValue: (tableName: TableName) => Value,
): Record<TableName, Value> {
  const entries = TABLE_NAMES.map(tableName => [tableName, getValue(tableName)]);
  return Object.fromEntries(entries);
}

/** Returns empty maps, or shallow copies of `initialRecords`. */
export function createRecordMaps(initialRecords?: RecordMaps): RecordMaps {
  return {
    properties: new Map(initialRecords?.properties),
    workDays: new Map(initialRecords?.workDays),
    visits: new Map(initialRecords?.visits),
    ovitraps: new Map(initialRecords?.ovitraps),
    ovitrapReadings: new Map(initialRecords?.ovitrapReadings),
  };
}
