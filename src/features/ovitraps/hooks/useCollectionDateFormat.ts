import {useTranslation} from 'react-i18next';
import {toLocalDate, type LocalDate} from '../../../domain/dates';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useServices} from '../../../shared/hooks/useServices';

/** Returns a function that gives `Collected 8 Mar`, with the year when it is not the current one. */
export function useCollectionDateFormat(): (collectedOn: LocalDate) => string {
  const {t} = useTranslation();
  const {clock} = useServices();
  const language = useLanguage();
  return collectedOn => {
    const currentYear = toLocalDate(clock.getTimestamp()).slice(0, 4);
    const style = collectedOn.startsWith(currentYear) ? 'dayMonth' : 'dayMonthYear';
    return t('ovitraps.collectedOn', {date: formatLocalizedDate(collectedOn, style, language)});
  };
}
