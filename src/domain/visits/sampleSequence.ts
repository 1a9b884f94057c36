import {generateId} from '../../shared/utils/ids';
import type {DepositCategory} from '../codes';
import type {Sample} from '../records';
import {NO_LAB_RESULT} from './labResults';
import {readTypedCount} from './typedFindings';
import type {SampleFormValues} from './visitSchema';

/** A longer range is more likely a typing error than that many deposits. */
const MAX_SPLIT_TUBE_COUNT = 50;

type SampleNumbering = Pick<Sample, 'sampleNumber' | 'tubeStart' | 'tubeEnd'>;

function readNumbering({sampleNumber, tubeStart, tubeEnd}: SampleFormValues): SampleNumbering {
  const start = readTypedCount(tubeStart);
  return {sampleNumber, tubeStart: start, tubeEnd: Math.max(start, readTypedCount(tubeEnd))};
}

/** Increments the last run of digits and keeps its width: `A-009` gives `A-010`. */
function incrementSampleNumber(sampleNumber: string): string {
  const [, prefix, digits, suffix] = /^(.*?)(\d{1,9})(\D*)$/.exec(sampleNumber) ?? [
    '',
    '',
    '0',
    '',
  ];
  return prefix + String(Number(digits) + 1).padStart(digits.length, '0') + suffix;
}

function getNextSampleNumber(samples: readonly SampleNumbering[]): string {
  const usedNumbers = new Set(samples.map(sample => sample.sampleNumber));
  let sampleNumber = samples[samples.length - 1]?.sampleNumber ?? '1';
  while (usedNumbers.has(sampleNumber)) {
    sampleNumber = incrementSampleNumber(sampleNumber);
  }
  return sampleNumber;
}

function getNextTubeNumber(samples: readonly SampleNumbering[]): number {
  let tubeNumber = (samples[samples.length - 1]?.tubeEnd ?? 0) + 1;
  for (const range of [...samples].sort((left, right) => left.tubeStart - right.tubeStart)) {
    if (range.tubeStart <= tubeNumber && tubeNumber <= range.tubeEnd) {
      tubeNumber = range.tubeEnd + 1;
    }
  }
  return tubeNumber;
}

/**
 * Continues from the last sample in the form, or else from the last of the work day's
 * `otherSamples`, and skips the numbers and tubes in use.
 */
export function createNextSample(
  otherSamples: readonly SampleNumbering[],
  formSamples: readonly SampleFormValues[],
  depositCategory: DepositCategory | null,
): SampleFormValues {
  const samples = [...otherSamples, ...formSamples.map(readNumbering)];
  const tubeNumber = String(getNextTubeNumber(samples));
  return {
    sampleId: generateId(),
    sampleNumber: getNextSampleNumber(samples),
    tubeStart: tubeNumber,
    tubeEnd: tubeNumber,
    depositCategory,
    labResult: NO_LAB_RESULT,
    resultUpdatedAt: null,
  };
}

/** Returns the number of samples that a split would give, or null when none is offered. */
export function getSplitCount(sample: SampleFormValues): number | null {
  const {tubeStart, tubeEnd} = readNumbering(sample);
  const tubeCount = tubeEnd - tubeStart + 1;
  return tubeStart > 0 && tubeCount > 1 && tubeCount <= MAX_SPLIT_TUBE_COUNT ? tubeCount : null;
}

/** Returns a new sample for each tube after the first of `formSamples[sampleIndex]`. */
export function createSplitSamples(
  otherSamples: readonly SampleNumbering[],
  formSamples: readonly SampleFormValues[],
  sampleIndex: number,
): SampleFormValues[] {
  const {depositCategory} = formSamples[sampleIndex];
  const {tubeStart, tubeEnd} = readNumbering(formSamples[sampleIndex]);
  const newSamples: SampleFormValues[] = [];
  for (let tubeNumber = tubeStart + 1; tubeNumber <= tubeEnd; tubeNumber += 1) {
    const sample = createNextSample(otherSamples, [...formSamples, ...newSamples], depositCategory);
    newSamples.push({...sample, tubeStart: String(tubeNumber), tubeEnd: String(tubeNumber)});
  }
  return newSamples;
}
