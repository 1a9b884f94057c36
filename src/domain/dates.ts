import {addDays} from 'date-fns/addDays';
import {getWeek} from 'date-fns/getWeek';
import {getWeekYear} from 'date-fns/getWeekYear';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {startOfWeek} from 'date-fns/startOfWeek';

/** A calendar date as `yyyy-MM-dd`, independent of the time zone. */
export type LocalDate = string;

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export interface EpidemiologicalWeek {
  year: number;
  weekNumber: number;
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Sunday to Saturday, with 4 January in week 1. This is not the ISO week. */
const EPIDEMIOLOGICAL_WEEK_OPTIONS = {weekStartsOn: 0, firstWeekContainsDate: 4} as const;

export function toLocalDate(instant: Date | Timestamp): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toLocalTime(instant: Date | Timestamp): LocalTime {
  return lightFormat(instant, 'HH:mm');
}

/** Returns `time` on `date` in the device's time zone. `new Date(date)` would parse it as UTC. */
export function parseLocalDate(date: LocalDate, time: LocalTime = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function getEpidemiologicalWeek(date: LocalDate): EpidemiologicalWeek {
  const sunday = startOfWeek(parseLocalDate(date), EPIDEMIOLOGICAL_WEEK_OPTIONS);
  return {
    year: getWeekYear(sunday, EPIDEMIOLOGICAL_WEEK_OPTIONS),
    weekNumber: getWeek(sunday, EPIDEMIOLOGICAL_WEEK_OPTIONS),
    startDate: toLocalDate(sunday),
    endDate: toLocalDate(addDays(sunday, 6)),
  };
}

/** Returns a value above `previousUpdatedAt`, so an edit wins a merge even after a clock change. */
export function getNextUpdatedAt(now: Timestamp, previousUpdatedAt?: Timestamp | null): Timestamp {
  return Math.max(now, (previousUpdatedAt ?? 0) + 1);
}
