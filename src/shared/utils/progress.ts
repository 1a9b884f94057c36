import {CancellationError} from './errors';

const YIELD_INTERVAL_MS = 50;

/**
 * Bulk work awaits this between batches, with its completed fraction from 0 to 1.
 * It yields to the UI when that is due, and rejects with CancellationError once cancelled.
 */
export type ProgressReporter = (completedFraction: number) => Promise<void>;

export const ignoreProgress: ProgressReporter = () => Promise.resolve();

export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (completedFraction: number) => void,
): ProgressReporter {
  let lastYieldAt = Date.now();
  return async completedFraction => {
    if (Math.abs(Date.now() - lastYieldAt) >= YIELD_INTERVAL_MS) {
      onProgress(completedFraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastYieldAt = Date.now();
    }
    if (signal.aborted) {
      throw new CancellationError();
    }
  };
}

/** Maps the 0 to 1 progress of one stage onto `start` to `end` of the whole task. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return completedFraction => reportProgress(start + (end - start) * completedFraction);
}
