import {getNaturalSortKey, normalizeText} from '../../shared/utils/text';
import {addLocalDays, type LocalDate} from '../dates';
import type {Address, Property, WorkDay} from '../records';

const STRATEGIC_POINT_INTERVAL_DAYS = 15;

/** One pass over the area: each property is to be visited once per cycle and activity. */
export type CycleActivity = Pick<WorkDay, 'cycleYear' | 'cycle' | 'activity'>;

/** Block numbers repeat between neighbourhoods. */
export type Block = Pick<Address, 'neighbourhood' | 'block'>;

/** Counts the active properties of a block in one cycle and activity. */
export interface BlockProgress extends Block {
  propertyCount: number;
  inspectedCount: number;
  /** Properties that have only closed or refused visits. */
  pendingCount: number;
}

/** Equal keys mean the same block, however it is spelled. */
export function getBlockKey({neighbourhood, block}: Block): string {
  return JSON.stringify([normalizeText(neighbourhood), getNaturalSortKey(block)]);
}

export function isSameCycleActivity(left: CycleActivity, right: CycleActivity): boolean {
  return (
    left.cycleYear === right.cycleYear &&
    left.cycle === right.cycle &&
    left.activity === right.activity
  );
}

/** A strategic point is due on `today` when it has no visit after the returned date. */
export function getDueCutoffDate(today: LocalDate): LocalDate {
  return addLocalDays(today, -STRATEGIC_POINT_INTERVAL_DAYS);
}

export function isStrategicPointDue(
  {type, isActive}: Property,
  lastVisitDate: LocalDate | undefined,
  today: LocalDate,
): boolean {
  return (
    type === 'PE' &&
    isActive &&
    (lastVisitDate === undefined || lastVisitDate <= getDueCutoffDate(today))
  );
}
