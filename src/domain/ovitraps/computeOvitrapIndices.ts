import {sumBy} from '../../shared/utils/collections';
import {computePercentage, computeRatio} from '../indicators/computeRatio';
import type {OvitrapReading} from '../records';

/** Each index is rounded to one decimal, and is null when its divisor is 0. */
export interface OvitrapIndices {
  /** Readings with a count, zero included. */
  countedReadingCount: number;
  positiveReadingCount: number;
  eggCount: number;
  /** IPO: readings with eggs ÷ readings with a count × 100. */
  ovitrapPositivityIndex: number | null;
  /** IDO: eggs ÷ readings with eggs. */
  eggDensityIndex: number | null;
  /** IDV: eggs ÷ readings with a count. */
  vectorDensityIndex: number | null;
}

export function computeOvitrapIndices(
  readings: ReadonlyArray<Pick<OvitrapReading, 'eggCount'>>,
): OvitrapIndices {
  const counts = readings.map(reading => reading.eggCount).filter(count => count !== null);
  const positiveReadingCount = counts.filter(count => count > 0).length;
  const eggCount = sumBy(counts, count => count);
  return {
    countedReadingCount: counts.length,
    positiveReadingCount,
    eggCount,
    ovitrapPositivityIndex: computePercentage(positiveReadingCount, counts.length),
    eggDensityIndex: computeRatio(eggCount, positiveReadingCount),
    vectorDensityIndex: computeRatio(eggCount, counts.length),
  };
}
