import {normalizeText} from '../../shared/utils/text';
import type {WorkDay} from '../records';

const IDENTIFICATION_FIELD_NAMES = ['agentName', 'agentCode', 'municipality'] as const;

type PrintedIdentification = Pick<WorkDay, (typeof IDENTIFICATION_FIELD_NAMES)[number]>;

/**
 * Returns `workDay` with the values that changed from `previous` to `next`, or null when none
 * applies. A value other than the previous one, such as a former municipality, is kept.
 */
export function correctIdentification(
  workDay: WorkDay,
  previous: PrintedIdentification,
  next: PrintedIdentification,
): WorkDay | null {
  const corrections = IDENTIFICATION_FIELD_NAMES.filter(
    name =>
      next[name] !== previous[name] &&
      next[name] !== workDay[name] &&
      normalizeText(workDay[name] ?? '') === normalizeText(previous[name] ?? ''),
  ).map(name => [name, next[name]]);
  return corrections.length > 0 ? {...workDay, ...Object.fromEntries(corrections)} : null;
}
