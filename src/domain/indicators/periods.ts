import {endOfMonth} from 'date-fns/endOfMonth';
import {endOfYear} from 'date-fns/endOfYear';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfYear} from 'date-fns/startOfYear';
import {subMonths} from 'date-fns/subMonths';
import {z} from 'zod';
import {encodeMessage} from '../../i18n/messages';
import {
  addLocalDays,
  getEpidemiologicalWeek,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../dates';
import type {VisitFilter} from './VisitFilter';

export type Period = Pick<VisitFilter, 'startDate' | 'endDate'>;

export const PERIOD_PRESETS = [
  'ALL',
  'TODAY',
  'THIS_WEEK',
  'LAST_WEEK',
  'THIS_MONTH',
  'LAST_MONTH',
  'THIS_YEAR',
] as const;
type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** A null date leaves that end of the period open. */
export const periodSchema = z
  .object({startDate: z.iso.date().nullable(), endDate: z.iso.date().nullable()})
  .refine(({startDate, endDate}) => !startDate || !endDate || startDate <= endDate, {
    path: ['endDate'],
    message: encodeMessage('dashboard.period.endsBeforeStart'),
  });

function getWeekPeriod(date: LocalDate): Period {
  const {startDate, endDate} = getEpidemiologicalWeek(date);
  return {startDate, endDate};
}

function getMonthPeriod(date: Date): Period {
  return {startDate: toLocalDate(startOfMonth(date)), endDate: toLocalDate(endOfMonth(date))};
}

export function getPresetPeriod(preset: PeriodPreset, today: LocalDate): Period {
  const date = parseLocalDate(today);
  switch (preset) {
    case 'ALL':
      return {startDate: undefined, endDate: undefined};
    case 'TODAY':
      return {startDate: today, endDate: today};
    case 'THIS_WEEK':
      return getWeekPeriod(today);
    case 'LAST_WEEK':
      return getWeekPeriod(addLocalDays(today, -7));
    case 'THIS_MONTH':
      return getMonthPeriod(date);
    case 'LAST_MONTH':
      return getMonthPeriod(subMonths(date, 1));
    case 'THIS_YEAR':
      return {startDate: toLocalDate(startOfYear(date)), endDate: toLocalDate(endOfYear(date))};
  }
}

export function findPeriodPreset(period: Period, today: LocalDate): PeriodPreset | null {
  const matchingPreset = PERIOD_PRESETS.find(preset => {
    const {startDate, endDate} = getPresetPeriod(preset, today);
    return startDate === period.startDate && endDate === period.endDate;
  });
  return matchingPreset ?? null;
}
