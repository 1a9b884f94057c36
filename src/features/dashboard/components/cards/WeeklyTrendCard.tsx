import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language} from '../../../../domain/codes';
import {getRatedIndex, type WeeklyIndicators} from '../../../../domain/indicators/breakdowns';
import {formatInteger, formatPercentage} from '../../../../i18n/numberFormats';
import {ColumnChart, type ChartColumn} from '../../../../shared/components/ui/ColumnChart';
import {SegmentedControl} from '../../../../shared/components/ui/SegmentedControl';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {tones} from '../../../../theme';
import {getRiskTone} from '../../utils/riskAppearances';
import {Footnote} from '../Footnote';

const MAX_WEEK_COUNT = 53;

const MEASURES = ['infestation', 'visits'] as const;
type Measure = (typeof MEASURES)[number];

interface WeeklyTrendCardProps {
  weeks: readonly WeeklyIndicators[];
  hasMixedActivities: boolean;
}

function getBar(
  indicators: WeeklyIndicators,
  measure: Measure,
  language: Language,
): Pick<ChartColumn, 'value' | 'valueText' | 'color'> {
  if (measure === 'visits') {
    return {
      value: indicators.visitCount,
      valueText: formatInteger(indicators.visitCount, language),
    };
  }
  const {value} = getRatedIndex(indicators);
  const color = tones[getRiskTone(indicators.riskLevel)].solid;
  return {value: value ?? 0, valueText: formatPercentage(value, language), color};
}

export function WeeklyTrendCard({weeks, hasMixedActivities}: WeeklyTrendCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const [measure, setMeasure] = useState<Measure>('infestation');
  const title = t('dashboard.trend.title');
  const lastYear = weeks.at(-1)?.week.year;

  function createColumn(indicators: WeeklyIndicators): ChartColumn {
    const {startDate, weekNumber, year} = indicators.week;
    const bar = getBar(indicators, measure, language);
    return {
      ...bar,
      key: startDate,
      label: year === lastYear ? String(weekNumber) : `${weekNumber}/${String(year).slice(-2)}`,
      accessibilityLabel: `${t('dashboard.trend.week', {weekNumber, year})}: ${bar.valueText}`,
    };
  }

  return (
    <SurfaceCard title={title}>
      <SegmentedControl
        label={title}
        options={MEASURES.map(value => ({value, label: t(`dashboard.trend.${value}`)}))}
        value={measure}
        onChange={setMeasure}
      />
      <ColumnChart isTimeSeries columns={weeks.slice(-MAX_WEEK_COUNT).map(createColumn)} />
      {hasMixedActivities && measure === 'infestation' && (
        <Footnote>{t('dashboard.risk.surveysOnly')}</Footnote>
      )}
    </SurfaceCard>
  );
}
