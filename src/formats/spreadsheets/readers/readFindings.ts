import {MAX_TUBE_NUMBER} from '../../../config/limits';
import {deriveSampleId} from '../../../domain/merge/naturalKeys';
import type {DepositCount, Sample, Treatment, Visit} from '../../../domain/records';
import {countEliminatedDeposits, type TubeRange} from '../../../domain/visits/visitMeasures';
import {
  findVisitViolations,
  getViolationMessage,
  type VisitViolation,
} from '../../../domain/visits/visitRules';
import {createRowMessage} from '../cells/cellErrors';
import type {ImportColumn} from '../columns/Column';
import {
  DEPOSIT_COLUMNS,
  DETAIL_COLUMNS,
  ENTRY_COLUMNS,
  INSPECTION_COLUMNS,
  TREATMENT_COLUMNS,
} from '../columns/visitColumns';
import type {UnappliedProducts} from '../merge-data/storedFields';
import {RowError, type TableRow} from '../table/TableRow';

/** Each tube becomes a sample, so a mistyped last number must not create thousands. */
const MAX_TUBES_PER_ROW = 200;

export function readDepositCounts(row: TableRow): DepositCount[] {
  const depositCounts: DepositCount[] = [];
  for (const columns of DEPOSIT_COLUMNS) {
    const inspectedCount = row.read(columns.inspectedCount);
    const eliminatedCount = row.read(columns.eliminatedCount);
    if (inspectedCount + eliminatedCount > 0) {
      depositCounts.push({category: columns.category, inspectedCount, eliminatedCount});
    }
  }
  const eliminatedTotal = row.read(INSPECTION_COLUMNS.eliminatedTotal);
  const categoryTotal = countEliminatedDeposits({depositCounts});
  if (eliminatedTotal === null || eliminatedTotal === categoryTotal) {
    return depositCounts;
  }
  if (categoryTotal === 0 && depositCounts.length === 1) {
    return [{...depositCounts[0], eliminatedCount: eliminatedTotal}];
  }
  throw new RowError(
    INSPECTION_COLUMNS.eliminatedTotal,
    categoryTotal === 0
      ? createRowMessage('eliminatedWithoutCategory')
      : createRowMessage('eliminatedTotalMismatch', {expected: categoryTotal}),
  );
}

export function readTreatment(row: TableRow, mergeData?: UnappliedProducts): Treatment | null {
  const treatment: Treatment = {
    larvicideProduct:
      row.read(TREATMENT_COLUMNS.larvicideProduct) ?? mergeData?.unappliedLarvicide ?? null,
    larvicideGrams: row.read(TREATMENT_COLUMNS.larvicideGrams),
    treatedDepositCount: row.read(TREATMENT_COLUMNS.treatedDepositCount),
    adulticideProduct:
      row.read(TREATMENT_COLUMNS.adulticideProduct) ?? mergeData?.unappliedAdulticide ?? null,
    adulticideLoads: row.read(TREATMENT_COLUMNS.adulticideLoads),
  };
  return Object.values(treatment).some(Boolean) ? treatment : null;
}

function readTubeNumbers(row: TableRow): number[] {
  const columns = INSPECTION_COLUMNS;
  const tubeStart = row.read(columns.tubeStart);
  const tubeEnd = row.read(columns.tubeEnd);
  const statedTubeCount = row.read(columns.tubeCount);
  // Some files fill every empty cell with 0.
  if (!tubeStart && !tubeEnd && !statedTubeCount) {
    return [];
  }
  if (tubeStart === null) {
    throw new RowError(columns.tubeStart, createRowMessage('missingTubeStart'));
  }
  const tubeCount = tubeEnd === null ? statedTubeCount || 1 : tubeEnd - tubeStart + 1;
  if (tubeCount < 1) {
    throw new RowError(columns.tubeEnd, {key: 'visits.violations.TUBE_RANGE_REVERSED'});
  }
  if (statedTubeCount !== null && statedTubeCount !== tubeCount) {
    throw new RowError(
      columns.tubeCount,
      createRowMessage('tubeCountMismatch', {expected: tubeCount}),
    );
  }
  if (tubeCount > MAX_TUBES_PER_ROW) {
    throw new RowError(columns.tubeEnd, createRowMessage('tooManyTubes', {max: MAX_TUBES_PER_ROW}));
  }
  if (tubeStart + tubeCount - 1 > MAX_TUBE_NUMBER) {
    throw new RowError(columns.tubeEnd, {
      key: 'common.validation.outOfRange',
      values: {min: 0, max: MAX_TUBE_NUMBER},
    });
  }
  return Array.from({length: tubeCount}, (_, index) => tubeStart + index);
}

/** Reads the samples of a row without merge data: one for each tube, the positive ones first. */
export function readSamples(
  row: TableRow,
  visitId: string,
  depositCounts: DepositCount[],
): Sample[] {
  const tubeNumbers = readTubeNumbers(row);
  const positiveCount = row.read(DETAIL_COLUMNS.positiveSampleCount);
  const hasResult = positiveCount !== null;
  if (hasResult && positiveCount > tubeNumbers.length) {
    throw tubeNumbers.length === 0
      ? new RowError(INSPECTION_COLUMNS.tubeStart, createRowMessage('missingTubeStart'))
      : new RowError(DETAIL_COLUMNS.positiveSampleCount, createRowMessage('positivesAboveSamples'));
  }
  return tubeNumbers.map((tubeNumber, index) => ({
    id: deriveSampleId(visitId, tubeNumber),
    sampleNumber: String(tubeNumber),
    tubeStart: tubeNumber,
    tubeEnd: tubeNumber,
    depositCategory: depositCounts.length === 1 ? depositCounts[0].category : null,
    isPositive: hasResult ? index < positiveCount : null,
    hasAlbopictus: hasResult ? false : null,
    resultUpdatedAt: hasResult ? 0 : null,
  }));
}

function findViolatedColumn(row: TableRow, violation: VisitViolation): ImportColumn {
  switch (violation.rule) {
    case 'PENDING_WITH_FINDINGS':
      return ENTRY_COLUMNS.pendingStatus;
    case 'TREATED_ABOVE_REMAINING':
      return TREATMENT_COLUMNS.treatedDepositCount;
    case 'ELIMINATED_ABOVE_INSPECTED': {
      const statedColumns = DEPOSIT_COLUMNS.find(
        columns => columns.category === violation.category && row.read(columns.eliminatedCount) > 0,
      );
      return statedColumns?.eliminatedCount ?? INSPECTION_COLUMNS.eliminatedTotal;
    }
    default:
      return INSPECTION_COLUMNS.tubeStart;
  }
}

/** Applies the rules of the visit form. `usedTubeRanges` holds the work day's other tubes. */
export function assertVisitRules(
  row: TableRow,
  visit: Visit,
  usedTubeRanges: readonly TubeRange[],
): void {
  const [violation] = findVisitViolations(visit, usedTubeRanges);
  if (violation) {
    throw new RowError(findViolatedColumn(row, violation), getViolationMessage(violation));
  }
}
