import {useTranslation} from 'react-i18next';
import {ACTIVITY_ABBREVIATIONS} from '../../../domain/codes';
import {findPeriodPreset} from '../../../domain/indicators/periods';
import type {VisitFilter} from '../../../domain/indicators/VisitFilter';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useToday} from '../../../shared/hooks/useToday';

export const FILTER_NAMES = ['period', 'neighbourhood', 'cycle', 'activity', 'agent'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

/** Describes the value of each filter. An unset filter has no label. */
export function useFilterLabels(filter: VisitFilter): Record<FilterName, string | undefined> {
  const {t} = useTranslation();
  const language = useLanguage();
  const preset = findPeriodPreset(filter, useToday());

  function getPeriodLabel(): string | undefined {
    if (preset) {
      return preset === 'ALL' ? undefined : t(`dashboard.period.presets.${preset}`);
    }
    const start = filter.startDate && formatLocalizedDate(filter.startDate, 'numeric', language);
    const end = filter.endDate && formatLocalizedDate(filter.endDate, 'numeric', language);
    if (start && end) {
      return start === end ? start : `${start} – ${end}`;
    }
    return start
      ? t('dashboard.period.since', {date: start})
      : t('dashboard.period.until', {date: end});
  }

  return {
    period: getPeriodLabel(),
    neighbourhood: filter.neighbourhood,
    cycle: filter.cycle && t('terms.cycleOfYear', filter.cycle),
    activity: filter.activity && ACTIVITY_ABBREVIATIONS[filter.activity],
    agent: filter.agentName,
  };
}
