import type {PendingStatus, VisitType} from '../domain/codes';

// The letters of the FAD-01, which the spreadsheets use too. They are the same in both languages.

export const VISIT_TYPE_CODES: Record<VisitType, string> = {NORMAL: 'N', RECOVERY: 'R'};
export const PENDING_STATUS_CODES: Record<PendingStatus, string> = {
  NONE: '',
  CLOSED: 'F',
  REFUSED: 'R',
};
