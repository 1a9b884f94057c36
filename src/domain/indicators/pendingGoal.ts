export const PENDING_GOAL_PERCENT = 10;

export function isPendingGoalMet(pendingIndex: number): boolean {
  return pendingIndex < PENDING_GOAL_PERCENT;
}
