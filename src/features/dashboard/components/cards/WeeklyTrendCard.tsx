import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getRatedIndex, type WeeklyIndicators} from '../../../../domain/indicators/breakdowns';
import {formatInteger, formatPercentIndex} from '../../../../i18n/numberFormats';
import {ColumnChart, type ChartColumn} from '../../../../shared/components/ui/ColumnChart';
import {SegmentedControl} from '../../../../shared/components/ui/SegmentedControl';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {joinDetails} from '../../../../shared/utils/text';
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

export function WeeklyTrendCard({weeks, hasMixedActivities}: WeeklyTrendCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const [measure, setMeasure] = useState<Measure>('infestation');
  const title = t('dashboard.trend.title');
  const chartedWeeks = weeks.slice(-MAX_WEEK_COUNT);
  const lastYear = weeks.at(-1)?.week.year;
  const isIndexChart = measure === 'infestation';

  function createColumn(indicators: WeeklyIndicators): ChartColumn {
    const {startDate, weekNumber, year} = indicators.week;
    const infestationIndex = getRatedIndex(indicators).value;
    const isProvisional = isIndexChart && indicators.isProvisional;
    const valueText = isIndexChart
      ? formatPercentIndex(infestationIndex, language)
      : formatInteger(indicators.visitCount, language);
    return {
      key: startDate,
      label: year === lastYear ? String(weekNumber) : `${weekNumber}/${String(year).slice(-2)}`,
      value: isIndexChart ? (infestationIndex ?? 0) : indicators.visitCount,
      valueText: isProvisional ? `${valueText}*` : valueText,
      color: isIndexChart ? tones[getRiskTone(indicators.riskLevel)].solid : undefined,
      accessibilityLabel: joinDetails([
        `${t('terms.weekOfYear', {weekNumber, year})}: ${valueText}`,
        isProvisional && t('dashboard.provisionalLabel'),
      ]),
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
      <ColumnChart isTimeSeries columns={chartedWeeks.map(createColumn)} />
      {isIndexChart && chartedWeeks.some(week => week.isProvisional) && (
        <Footnote>{t('dashboard.trend.provisionalNote')}</Footnote>
      )}
      {isIndexChart && hasMixedActivities && <Footnote>{t('dashboard.risk.surveysOnly')}</Footnote>}
    </SurfaceCard>
  );
}
