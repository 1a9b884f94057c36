import type {TFunction} from 'i18next';
import type {Treatment, Visit} from '../../../domain/records';
import {computeProductTotals, getProductKey} from '../../../domain/totals/computeProductTotals';
import {isVisitTreated, type VisitTotals} from '../../../domain/totals/computeVisitTotals';
import {
  countEliminatedDeposits,
  hasAdulticideApplied,
  hasLarvicideApplied,
} from '../../../domain/visits/visitMeasures';
import {createColumn, createRotatedColumn, type ColumnGroup} from '../html/columns';

/** `treatments` has one entry per row, which is null where the row does not use this group. */
function createLarvicideGroup(
  position: number,
  treatments: ReadonlyArray<Treatment | null>,
  t: TFunction,
): ColumnGroup {
  const totals = computeProductTotals(treatments.map(treatment => ({treatment})));
  const products = treatments.map(treatment => treatment?.larvicideProduct ?? null);
  const grams = treatments.map(treatment => treatment?.larvicideGrams || null);
  const counts = treatments.map(treatment => treatment?.treatedDepositCount || null);
  return {
    heading: t('forms.numberedLarvicide', {position}),
    columns: [
      createColumn(t('forms.productType'), 48, products),
      createRotatedColumn(t('forms.grams'), 29, grams, [totals.larvicideGrams]),
      createRotatedColumn(t('forms.treatedDeposits'), 24, counts, [totals.treatedDepositCount]),
    ],
  };
}

/** Group 1 holds `firstProduct`, and group 2 any other product. */
function listLarvicideGroups(
  visits: readonly Visit[],
  firstProduct: string | null,
  t: TFunction,
): ColumnGroup[] {
  const firstProductKey = getProductKey(firstProduct);

  function getPosition({larvicideProduct}: Treatment): number {
    return getProductKey(larvicideProduct) === firstProductKey ? 1 : 2;
  }

  const treatments = visits.map(visit => (hasLarvicideApplied(visit) ? visit.treatment : null));
  return [1, 2].map(position => {
    const groupTreatments = treatments.map(treatment =>
      treatment && getPosition(treatment) === position ? treatment : null,
    );
    return createLarvicideGroup(position, groupTreatments, t);
  });
}

function createAdulticideGroup(
  visits: readonly Visit[],
  totals: VisitTotals,
  t: TFunction,
): ColumnGroup {
  const treatments = visits.map(visit => (hasAdulticideApplied(visit) ? visit.treatment : null));
  const products = treatments.map(treatment => treatment?.adulticideProduct ?? null);
  const loads = treatments.map(treatment => treatment?.adulticideLoads ?? null);
  return {
    heading: t('forms.adulticide'),
    columns: [
      createColumn(t('forms.productType'), 46, products),
      createRotatedColumn(t('forms.loads'), 28, loads, [totals.adulticideLoads]),
    ],
  };
}

/** Columns 23 to 32. `firstProduct` is the first larvicide of the day, not of this sheet. */
export function createTreatmentGroup(
  visits: readonly Visit[],
  totals: VisitTotals,
  firstProduct: string | null,
  t: TFunction,
): ColumnGroup {
  const counts = visits.map(visit => countEliminatedDeposits(visit) || null);
  const marks = visits.map(visit => (isVisitTreated(visit) ? 'X' : null));
  return {
    heading: t('forms.fad01.treatment'),
    columns: [
      createRotatedColumn(t('forms.fad01.eliminated'), 25, counts, [totals.eliminatedDepositCount]),
      createRotatedColumn(t('forms.fad01.treated'), 21, marks, [totals.treatedVisitCount]),
      {heading: t('forms.fad01.focal'), columns: listLarvicideGroups(visits, firstProduct, t)},
      {heading: t('forms.fad01.perifocal'), columns: [createAdulticideGroup(visits, totals, t)]},
    ],
  };
}
