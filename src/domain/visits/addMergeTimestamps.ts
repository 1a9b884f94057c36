import {indexById} from '../../shared/utils/collections';
import {getNextUpdatedAt, type Timestamp} from '../dates';
import type {Visit} from '../records';
import {getResultUpdatedAt} from './labResults';
import type {VisitContent} from './visitSchema';

/** Lab results merge by `resultUpdatedAt`, so they do not affect `updatedAt`. */
function serializeWithoutLabResults(visit: VisitContent): string {
  return JSON.stringify([
    visit.entryTime,
    visit.visitType,
    visit.pendingStatus,
    visit.depositCounts,
    visit.treatment,
    visit.samples.map(sample => [
      sample.id,
      sample.sampleNumber,
      sample.tubeStart,
      sample.tubeEnd,
      sample.depositCategory,
    ]),
  ]);
}

/**
 * Returns `content` as it is stored, with its merge timestamps. A save that changes only lab
 * results keeps `updatedAt`, so that it cannot overwrite an edit made on another phone.
 */
export function addMergeTimestamps(
  content: VisitContent,
  storedVisit: Visit | undefined,
  now: Timestamp,
): VisitContent & Pick<Visit, 'updatedAt'> {
  const storedSamples = indexById(storedVisit?.samples ?? []);
  const samples = content.samples
    .map(sample => ({
      ...sample,
      resultUpdatedAt: getResultUpdatedAt(sample, storedSamples.get(sample.id), now),
    }))
    .sort((left, right) => left.tubeStart - right.tubeStart);
  const isUnchanged =
    storedVisit?.deletedAt === null &&
    serializeWithoutLabResults(storedVisit) === serializeWithoutLabResults({...content, samples});
  return {
    ...content,
    samples,
    updatedAt: isUnchanged ? storedVisit.updatedAt : getNextUpdatedAt(now, storedVisit?.updatedAt),
  };
}
