import type {VisitType} from '../codes';
import type {Visit, WorkDay} from '../records';
import {isVisitPending} from './visitMeasures';

type CycleActivity = Pick<WorkDay, 'cycle' | 'cycleYear' | 'activity'>;

/** `earlierVisits` holds the property's visits, newest first. */
export function suggestVisitType(
  earlierVisits: ReadonlyArray<CycleActivity & Pick<Visit, 'visitType' | 'pendingStatus'>>,
  {cycle, cycleYear, activity}: CycleActivity,
): VisitType {
  const lastVisit = earlierVisits.find(
    visit => visit.cycle === cycle && visit.cycleYear === cycleYear && visit.activity === activity,
  );
  if (!lastVisit) {
    return 'NORMAL';
  }
  if (isVisitPending(lastVisit)) {
    return 'RECOVERY';
  }
  // A strategic point is visited each fortnight, so its next visit is not a recovery again.
  return activity === 'PE' ? 'NORMAL' : lastVisit.visitType;
}
