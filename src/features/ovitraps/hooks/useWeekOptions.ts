import {useTranslation} from 'react-i18next';
import {listReadingWeeks} from '../../../database/repositories/ovitrapReadingRepository';
import type {LocalDate} from '../../../domain/dates';
import type {Option} from '../../../shared/components/ui/Option';
import type {QueryState} from '../../../shared/components/ui/QueryContent';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {formatWeekDetails, formatWeekName} from '../utils/ovitrapTexts';

/** Loads one option per week that has a reading, newest first. Its value is the week's start date. */
export function useWeekOptions(isEnabled = true): QueryState<Array<Option<LocalDate>>> {
  const {t} = useTranslation();
  const language = useLanguage();
  return useDatabaseQuery(
    ['ovitrapWeekOptions', language],
    async database =>
      (await listReadingWeeks(database)).map(week => ({
        value: week.startDate,
        label: formatWeekName(t, week),
        description: formatWeekDetails(t, week, language),
      })),
    {isEnabled},
  );
}
