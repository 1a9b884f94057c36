import type {TFunction} from 'i18next';
import {sumQuantities, type ProductTotals} from '../../domain/totals/computeProductTotals';
import {sumBy} from '../../shared/utils/collections';

const MAX_LARVICIDE_COUNT = 8;
const MAX_ADULTICIDE_COUNT = 4;

function limitEntries<Entry>(
  entries: Entry[],
  maxCount: number,
  mergeEntries: (remainder: Entry[]) => Entry,
): Entry[] {
  if (entries.length <= maxCount) {
    return entries;
  }
  return [...entries.slice(0, maxCount - 1), mergeEntries(entries.slice(maxCount - 1))];
}

/** Sums the products that a sheet has no room for into one last entry, so no quantity is lost. */
export function limitProducts(
  totals: ProductTotals,
  t: TFunction,
): Pick<ProductTotals, 'larvicides' | 'adulticides'> {
  return {
    larvicides: limitEntries(totals.larvicides, MAX_LARVICIDE_COUNT, remainder => ({
      product: t('forms.otherProducts', {productCount: remainder.length}),
      grams: sumQuantities(remainder, larvicide => larvicide.grams),
      treatedDepositCount: sumBy(remainder, larvicide => larvicide.treatedDepositCount),
    })),
    adulticides: limitEntries(totals.adulticides, MAX_ADULTICIDE_COUNT, remainder => ({
      product: t('forms.otherProducts', {productCount: remainder.length}),
      loads: sumQuantities(remainder, adulticide => adulticide.loads),
    })),
  };
}
