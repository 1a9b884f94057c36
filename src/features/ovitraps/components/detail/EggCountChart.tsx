import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {computeOvitrapIndices} from '../../../../domain/ovitraps/computeOvitrapIndices';
import {getEggBand} from '../../../../domain/ovitraps/eggBands';
import type {OvitrapReading} from '../../../../domain/records';
import {formatLocalizedDate} from '../../../../i18n/dateFormats';
import {formatInteger} from '../../../../i18n/numberFormats';
import {ColumnChart} from '../../../../shared/components/ui/ColumnChart';
import {Divider} from '../../../../shared/components/ui/Divider';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {eggBandColors} from '../../../../theme';
import {formatReadingResult} from '../../utils/ovitrapTexts';
import {IndexMetrics} from '../IndexMetrics';

/** A year of weekly collections. */
const MAX_COLUMN_COUNT = 53;

interface EggCountChartProps {
  /** Newest first. */
  readings: readonly OvitrapReading[];
}

export function EggCountChart({readings}: EggCountChartProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const columns = readings
    .slice(0, MAX_COLUMN_COUNT)
    .reverse()
    .map(reading => {
      const {id, collectedOn, eggCount} = reading;
      const label = formatLocalizedDate(collectedOn, 'dayMonth', language);
      return {
        key: id,
        label,
        value: eggCount ?? 0,
        valueText: eggCount === null ? '—' : formatInteger(eggCount, language),
        color: eggBandColors[getEggBand(eggCount)],
        accessibilityLabel: `${label}: ${formatReadingResult(t, reading)}`,
      };
    });
  return (
    <SurfaceCard title={t('ovitraps.detail.chartTitle')}>
      <ColumnChart columns={columns} isTimeSeries />
      <Divider />
      <IndexMetrics indices={computeOvitrapIndices(readings)} />
    </SurfaceCard>
  );
}
