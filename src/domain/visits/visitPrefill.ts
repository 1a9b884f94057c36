import type {VisitType} from '../codes';
import {isSameCycleActivity, type CycleActivity} from '../properties/coverage';
import type {Visit} from '../records';
import {isVisitPending} from './visitMeasures';

/** `earlierVisits` holds the property's visits, newest first. */
export function suggestVisitType(
  earlierVisits: ReadonlyArray<CycleActivity & Pick<Visit, 'visitType' | 'pendingStatus'>>,
  workDay: CycleActivity,
): VisitType {
  const lastVisit = earlierVisits.find(visit => isSameCycleActivity(visit, workDay));
  if (!lastVisit) {
    return 'NORMAL';
  }
  if (isVisitPending(lastVisit)) {
    return 'RECOVERY';
  }
  // A strategic point is visited each fortnight, so its next visit is not a recovery again.
  return workDay.activity === 'PE' ? 'NORMAL' : lastVisit.visitType;
}
