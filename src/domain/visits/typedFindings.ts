import {DEPOSIT_CATEGORIES, type DepositCategory} from '../codes';
import type {DepositCount} from '../records';
import type {VisitFormValues} from './visitSchema';

// These read the form's text while it is being typed, so they accept values that are not valid.

type DepositValues = VisitFormValues['deposits'];

/** Text that is not a whole number reads as 0. */
export function readTypedCount(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
}

export function readTypedDeposits(deposits: DepositValues): DepositCount[] {
  return DEPOSIT_CATEGORIES.map(category => ({
    category,
    inspectedCount: readTypedCount(deposits[category].inspectedCount),
    eliminatedCount: readTypedCount(deposits[category].eliminatedCount),
  }));
}

export function listCountedCategories(deposits: DepositValues): DepositCategory[] {
  return DEPOSIT_CATEGORIES.filter(
    category => readTypedCount(deposits[category].inspectedCount) > 0,
  );
}

export function hasTypedFindings({deposits, samples, treatment}: VisitFormValues): boolean {
  const quantities = [
    ...Object.values(deposits).flatMap(counts => Object.values(counts)),
    treatment.larvicideGrams,
    treatment.treatedDepositCount,
    treatment.adulticideLoads,
  ];
  return samples.length > 0 || quantities.some(text => Number(text) !== 0);
}
