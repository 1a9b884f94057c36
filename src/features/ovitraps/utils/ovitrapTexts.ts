import type {TFunction} from 'i18next';
import type {ReadingWeek} from '../../../database/repositories/ovitrapReadingRepository';
import {formatStreetAddress} from '../../../domain/addresses';
import type {Language} from '../../../domain/codes';
import type {EpidemiologicalWeek} from '../../../domain/dates';
import type {OvitrapSummary, ReadingResult} from '../../../domain/ovitraps/ovitrapSummary';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {formatCoordinates} from '../../../i18n/numberFormats';
import {joinDetails} from '../../../shared/utils/text';

export function formatOvitrapLocation(ovitrap: OvitrapSummary, language: Language): string {
  return ovitrap.address
    ? formatStreetAddress(ovitrap.address)
    : formatCoordinates(ovitrap, language);
}

export function formatEggCount(t: TFunction, eggCount: number | null): string {
  return eggCount === null ? t('ovitraps.noCount') : t('ovitraps.eggCount', {count: eggCount});
}

/** Returns `12 eggs`, `Lost` or `3 eggs · Dry`. */
export function formatReadingResult(t: TFunction, {eggCount, status}: ReadingResult): string {
  return status === 'OK'
    ? formatEggCount(t, eggCount)
    : joinDetails([
        eggCount !== null && formatEggCount(t, eggCount),
        t(`ovitraps.statuses.${status}`),
      ]);
}

export function formatWeekName(t: TFunction, {weekNumber, year}: EpidemiologicalWeek): string {
  return t('terms.weekOfYear', {weekNumber, year});
}

export function formatWeekDetails(t: TFunction, week: ReadingWeek, language: Language): string {
  return joinDetails([
    t('common.dateRange', {
      startDate: formatLocalizedDate(week.startDate, 'dayMonth', language),
      endDate: formatLocalizedDate(week.endDate, 'dayMonth', language),
    }),
    t('ovitraps.readingCount', {count: week.readingCount}),
  ]);
}
