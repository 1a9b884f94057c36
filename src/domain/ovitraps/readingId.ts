import {deriveId} from '../../shared/utils/ids';
import type {LocalDate} from '../dates';

/** An ovitrap has one reading per collection date, whichever phone records it. */
export function deriveReadingId(ovitrapId: string, collectedOn: LocalDate): string {
  return deriveId(`reading:${ovitrapId}:${collectedOn}`);
}
