import {groupBy, sumBy} from '../../shared/utils/collections';
import {normalizeText} from '../../shared/utils/text';
import type {Treatment, Visit} from '../records';
import {hasAdulticideApplied, hasLarvicideApplied} from '../visits/visitMeasures';

export interface LarvicideTotal {
  product: string | null;
  grams: number;
  treatedDepositCount: number;
}

interface AdulticideTotal {
  product: string | null;
  loads: number;
}

/** Both lists are in order of first use, and hold only the products that were applied. */
export interface ProductTotals {
  larvicides: LarvicideTotal[];
  larvicideGrams: number;
  treatedDepositCount: number;
  adulticides: AdulticideTotal[];
  adulticideLoads: number;
}

/** Sums in hundredths, so that 0.1 + 0.2 is exactly 0.3. */
export function sumQuantities<Item>(
  items: readonly Item[],
  getQuantity: (item: Item) => number,
): number {
  return sumBy(items, item => Math.round(getQuantity(item) * 100)) / 100;
}

/** Spellings of a product that differ in case, accents or spaces have the same key. */
export function getProductKey(product: string | null): string {
  return normalizeText(product ?? '');
}

function groupByProduct(
  visits: ReadonlyArray<Pick<Visit, 'treatment'>>,
  fieldName: 'larvicideProduct' | 'adulticideProduct',
): Treatment[][] {
  const treatments = visits.flatMap(visit => visit.treatment ?? []);
  return [...groupBy(treatments, treatment => getProductKey(treatment[fieldName])).values()];
}

export function computeProductTotals(
  visits: ReadonlyArray<Pick<Visit, 'treatment'>>,
): ProductTotals {
  const larvicideGroups = groupByProduct(visits.filter(hasLarvicideApplied), 'larvicideProduct');
  const larvicides = larvicideGroups.map(treatments => ({
    product: treatments[0].larvicideProduct,
    grams: sumQuantities(treatments, treatment => treatment.larvicideGrams),
    treatedDepositCount: sumBy(treatments, treatment => treatment.treatedDepositCount),
  }));
  const adulticideGroups = groupByProduct(visits.filter(hasAdulticideApplied), 'adulticideProduct');
  const adulticides = adulticideGroups.map(treatments => ({
    product: treatments[0].adulticideProduct,
    loads: sumQuantities(treatments, treatment => treatment.adulticideLoads),
  }));
  return {
    larvicides,
    larvicideGrams: sumQuantities(larvicides, larvicide => larvicide.grams),
    treatedDepositCount: sumBy(larvicides, larvicide => larvicide.treatedDepositCount),
    adulticides,
    adulticideLoads: sumQuantities(adulticides, adulticide => adulticide.loads),
  };
}
