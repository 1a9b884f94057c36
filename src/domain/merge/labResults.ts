import type {Sample, Visit} from '../records';
import {getTubeRange} from '../visits/visitMeasures';
import {isDeepEqual} from './recordComparison';

type CounterpartFinder = (sample: Sample, sampleIndex: number) => Sample | undefined;

/** The result of a derived sample has `resultUpdatedAt` 0, which is later than null. */
function takeLaterResult(sample: Sample, counterpart: Sample | undefined): Sample {
  if (!counterpart || (counterpart.resultUpdatedAt ?? -1) <= (sample.resultUpdatedAt ?? -1)) {
    return sample;
  }
  const {isPositive, hasAlbopictus, resultUpdatedAt} = counterpart;
  return {...sample, isPositive, hasAlbopictus, resultUpdatedAt};
}

/** Returns `visit` itself when no result changes. */
function takeLaterResults(visit: Visit, findCounterpart: CounterpartFinder): Visit {
  const samples = visit.samples.map((sample, index) =>
    takeLaterResult(sample, findCounterpart(sample, index)),
  );
  const isChanged = samples.some((sample, index) => sample !== visit.samples[index]);
  return isChanged ? {...visit, samples} : visit;
}

/**
 * Gives each sample of `visit` the result that it has in `otherVersion`, where that is later.
 * A sample that was removed and entered again has a new id, so it is recognised by its tubes.
 */
export function mergeLabResults(visit: Visit, otherVersion: Visit): Visit {
  const isRemoved = (other: Sample): boolean => visit.samples.every(({id}) => id !== other.id);
  return takeLaterResults(
    visit,
    ({id, tubeStart, tubeEnd}) =>
      otherVersion.samples.find(other => other.id === id) ??
      otherVersion.samples.find(
        other => other.tubeStart === tubeStart && other.tubeEnd === tubeEnd && isRemoved(other),
      ),
  );
}

/**
 * Gives `visit` the results of `derived`, which has one sample per tube. A result that was entered
 * in the app (`resultUpdatedAt` above 0) matches by tube. A spreadsheet states only the number of
 * positive samples, so its results match by index, and only when `visit` has no result.
 */
export function mergeDerivedLabResults(visit: Visit, derived: Visit): Visit {
  const canApplyCount =
    visit.samples.every(sample => sample.resultUpdatedAt === null) &&
    isDeepEqual(getTubeRange(visit.samples), getTubeRange(derived.samples));
  const enteredResults = derived.samples.filter(({resultUpdatedAt}) => Boolean(resultUpdatedAt));

  return takeLaterResults(visit, (sample, sampleIndex) => {
    const tubeResults = enteredResults.filter(
      ({tubeStart}) => tubeStart >= sample.tubeStart && tubeStart <= sample.tubeEnd,
    );
    if (tubeResults.length > 0) {
      return tubeResults.find(({isPositive}) => isPositive) ?? tubeResults[0];
    }
    const countedResult = derived.samples[sampleIndex];
    return canApplyCount && countedResult?.resultUpdatedAt === 0 ? countedResult : undefined;
  });
}
