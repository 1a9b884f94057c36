import type {TFunction} from 'i18next';
import type {Language} from '../../../domain/codes';
import type {LocalDate} from '../../../domain/dates';
import type {VisitSummary} from '../../../domain/properties/propertyList';
import type {RecordLocation} from '../../../domain/records';
import {formatCompactDate, formatLocalizedDate} from '../../../i18n/dateFormats';
import {formatCoordinates} from '../../../i18n/numberFormats';
import {joinDetails} from '../../../shared/utils/text';

/** Returns the time of a visit made `today`, and otherwise its date, with the year if it differs. */
export function formatVisitTime(
  {date, entryTime}: VisitSummary,
  today: LocalDate,
  language: Language,
): string {
  return date === today ? entryTime : formatCompactDate(date, today, language);
}

export function formatVisitSummary(t: TFunction, visit: VisitSummary, language: Language): string {
  return joinDetails([
    formatLocalizedDate(visit.date, 'shortWeekday', language),
    visit.entryTime,
    t(`terms.visitResults.${visit.result}`),
  ]);
}

export function formatLocation(t: TFunction, location: RecordLocation, language: Language): string {
  const {latitude, longitude, gpsAccuracyM, isLowAccuracy} = location;
  if (latitude === null || longitude === null) {
    return t('location.noCoordinates');
  }
  return joinDetails([
    formatCoordinates({latitude, longitude}, language),
    gpsAccuracyM !== null && t('properties.list.accuracy', {metres: Math.ceil(gpsAccuracyM)}),
    isLowAccuracy && t('properties.list.lowAccuracy'),
  ]);
}
