import {sumBy} from '../../shared/utils/collections';
import {
  DEPOSIT_CATEGORIES,
  PROPERTY_TYPES,
  type DepositCategory,
  type PropertyType,
} from '../codes';
import type {Visit, VisitWithProperty} from '../records';
import {
  countEliminatedDeposits,
  countInspectedDeposits,
  countTubes,
  hasAdulticideApplied,
  hasLarvicideApplied,
  isVisitPending,
} from '../visits/visitMeasures';
import {listDistinctBlocks} from '../work-days/completedBlocks';
import {computeProductTotals, type ProductTotals} from './computeProductTotals';
import {sumByCode} from './sumByCode';

/** The forms count visit rows. The indices count properties, so they do not use these totals. */
export interface VisitTotals extends ProductTotals {
  visitCount: number;
  /** The visits that are not pending, which the forms call both worked and inspected. */
  inspectedVisitCount: number;
  inspectedVisitCountByType: Record<PropertyType, number>;
  closedVisitCount: number;
  refusedVisitCount: number;
  recoveredVisitCount: number;
  larvicideVisitCount: number;
  adulticideVisitCount: number;
  treatedVisitCount: number;
  sampleCount: number;
  sampleCountByCategory: Record<DepositCategory, number>;
  tubeCount: number;
  inspectedDepositCount: number;
  inspectedDepositCountByCategory: Record<DepositCategory, number>;
  eliminatedDepositCount: number;
  /** In natural order. */
  visitedBlocks: string[];
}

export function isVisitTreated(visit: Pick<Visit, 'treatment'>): boolean {
  return hasLarvicideApplied(visit) || hasAdulticideApplied(visit);
}

export function computeVisitTotals(visits: readonly VisitWithProperty[]): VisitTotals {
  const inspectedVisits = visits.filter(visit => !isVisitPending(visit));
  const samples = visits.flatMap(visit => visit.samples);
  return {
    ...computeProductTotals(visits),
    visitCount: visits.length,
    inspectedVisitCount: inspectedVisits.length,
    inspectedVisitCountByType: sumByCode(
      PROPERTY_TYPES,
      inspectedVisits,
      visit => visit.property.type,
    ),
    closedVisitCount: visits.filter(visit => visit.pendingStatus === 'CLOSED').length,
    refusedVisitCount: visits.filter(visit => visit.pendingStatus === 'REFUSED').length,
    recoveredVisitCount: inspectedVisits.filter(visit => visit.visitType === 'RECOVERY').length,
    larvicideVisitCount: visits.filter(hasLarvicideApplied).length,
    adulticideVisitCount: visits.filter(hasAdulticideApplied).length,
    treatedVisitCount: visits.filter(isVisitTreated).length,
    sampleCount: samples.length,
    sampleCountByCategory: sumByCode(DEPOSIT_CATEGORIES, samples, sample => sample.depositCategory),
    tubeCount: countTubes(samples),
    inspectedDepositCount: sumBy(visits, countInspectedDeposits),
    inspectedDepositCountByCategory: sumByCode(
      DEPOSIT_CATEGORIES,
      visits.flatMap(visit => visit.depositCounts),
      depositCount => depositCount.category,
      depositCount => depositCount.inspectedCount,
    ),
    eliminatedDepositCount: sumBy(visits, countEliminatedDeposits),
    visitedBlocks: listDistinctBlocks(visits.map(visit => visit.property.block)),
  };
}
