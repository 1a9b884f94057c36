import {millisecondsInDay} from 'date-fns/constants';
import type {Timestamp} from '../dates';

/** Whether `timestamp` is more than a day ahead of `now`, which means that a clock was wrong. */
export function isFutureDated(timestamp: Timestamp, now: Timestamp): boolean {
  return timestamp > now + millisecondsInDay;
}
