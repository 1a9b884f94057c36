import {useTranslation} from 'react-i18next';
import {toLocalDate, type LocalDate} from '../../../domain/dates';
import {formatCompactDate} from '../../../i18n/dateFormats';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useServices} from '../../../shared/hooks/useServices';

/** Returns a function that formats `collectedOn` as `Collected 8 Mar`. */
export function useCollectionDateFormat(): (collectedOn: LocalDate) => string {
  const {t} = useTranslation();
  const {clock} = useServices();
  const language = useLanguage();
  return collectedOn => {
    const today = toLocalDate(clock.getTimestamp());
    return t('ovitraps.collectedOn', {date: formatCompactDate(collectedOn, today, language)});
  };
}
