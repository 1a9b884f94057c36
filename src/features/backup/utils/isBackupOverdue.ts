import {millisecondsInDay} from 'date-fns/constants';
import {hasChangeBetween} from '../../../database/repositories/backupRepository';
import type {Database} from '../../../database/tables';
import type {Timestamp} from '../../../domain/dates';
import {isFutureDated} from '../../../domain/merge/isFutureDated';
import {MAX_UNEDITED_UPDATED_AT} from '../../../domain/merge/naturalKeys';

export const REMINDER_AGE_DAYS = 7;

/** Whether there is work older than REMINDER_AGE_DAYS that no backup holds. */
export function isBackupOverdue(
  database: Database,
  lastBackupAt: Timestamp | null,
  now: Timestamp,
): Promise<boolean> {
  // A backup made while the clock was ahead must not suppress the reminder until that date.
  const isBackupKnown = lastBackupAt !== null && !isFutureDated(lastBackupAt, now);
  return hasChangeBetween(database, {
    // Unedited derived records have an `updatedAt` near 0, but are not old work.
    start: isBackupKnown ? lastBackupAt : MAX_UNEDITED_UPDATED_AT,
    end: now - REMINDER_AGE_DAYS * millisecondsInDay,
  });
}
