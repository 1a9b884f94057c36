import type {DepositCount, RecordLocation, Visit} from '../records';
import {getTubeRange} from '../visits/visitMeasures';
import type {TableName, TableRecord} from './recordMaps';

export type FieldName =
  | 'side'
  | 'type'
  | 'residentCount'
  | 'coordinates'
  | 'municipality'
  | 'visitType'
  | 'pendingStatus'
  | 'inspectedDeposits'
  | 'eliminatedDeposits'
  | 'tubes'
  | 'positiveSampleCount'
  | 'larvicideProduct'
  | 'larvicideGrams'
  | 'treatedDepositCount'
  | 'adulticideProduct'
  | 'adulticideLoads'
  | 'installedOn'
  | 'eggCount'
  | 'readingStatus';

/** Null stands for an empty cell. */
export type FieldValue = string | number | null;

export interface FieldDifference {
  fieldName: FieldName;
  recordValue: FieldValue;
  fileValue: FieldValue;
  /** Whether the merged record has `fileValue`. */
  isApplied: boolean;
}

type FieldValues = Partial<Record<FieldName, FieldValue>>;

/** Five decimals resolve about 1 m, so a spreadsheet's rounding is no difference. */
function summarizeCoordinates(
  location: Pick<RecordLocation, 'latitude' | 'longitude'>,
): FieldValue {
  const {latitude, longitude} = location;
  return latitude === null || longitude === null
    ? null
    : `${latitude.toFixed(5)} ${longitude.toFixed(5)}`;
}

function summarizeDeposits(
  {depositCounts}: Visit,
  countName: Exclude<keyof DepositCount, 'category'>,
): FieldValue {
  const parts = depositCounts
    .filter(count => count[countName] > 0)
    .map(count => `${count[countName]} ${count.category}`);
  return parts.join(' + ') || null;
}

function getVisitValues(visit: Visit): FieldValues {
  const {samples, treatment} = visit;
  const tubeRange = getTubeRange(samples);
  const hasResult = samples.some(({isPositive}) => isPositive !== null);
  return {
    visitType: visit.visitType,
    pendingStatus: visit.pendingStatus,
    inspectedDeposits: summarizeDeposits(visit, 'inspectedCount'),
    eliminatedDeposits: summarizeDeposits(visit, 'eliminatedCount'),
    tubes: tubeRange && `${tubeRange.tubeStart}–${tubeRange.tubeEnd}`,
    positiveSampleCount: hasResult ? samples.filter(({isPositive}) => isPositive).length : null,
    larvicideProduct: treatment?.larvicideProduct ?? null,
    larvicideGrams: treatment?.larvicideGrams || null,
    treatedDepositCount: treatment?.treatedDepositCount || null,
    adulticideProduct: treatment?.adulticideProduct ?? null,
    adulticideLoads: treatment?.adulticideLoads || null,
    coordinates: summarizeCoordinates(visit),
  };
}

/** The values of each record that a spreadsheet can state, apart from its natural key. */
const VALUE_GETTERS: {[Name in TableName]: (record: TableRecord<Name>) => FieldValues} = {
  properties: property => ({
    side: property.side,
    type: property.type,
    residentCount: property.residentCount,
    coordinates: summarizeCoordinates(property),
  }),
  workDays: workDay => ({municipality: workDay.municipality || null}),
  visits: getVisitValues,
  ovitraps: ovitrap => ({coordinates: summarizeCoordinates(ovitrap)}),
  ovitrapReadings: ({installedOn, eggCount, status}) => ({
    installedOn,
    eggCount,
    readingStatus: status,
  }),
};

/** Lists the values that `derived` states and `record` does not have. */
export function findFieldDifferences<Name extends TableName>(
  tableName: Name,
  versions: Record<'record' | 'derived' | 'filledRecord', TableRecord<Name>>,
): FieldDifference[] {
  const getValues = VALUE_GETTERS[tableName];
  const recordValues = getValues(versions.record);
  const fileEntries = Object.entries(getValues(versions.derived)) as Array<[FieldName, FieldValue]>;
  return fileEntries
    .filter(([fieldName, fileValue]) => fileValue !== null && fileValue !== recordValues[fieldName])
    .map(([fieldName, fileValue]) => ({
      fieldName,
      recordValue: recordValues[fieldName] ?? null,
      fileValue,
      isApplied: getValues(versions.filledRecord)[fieldName] === fileValue,
    }));
}
