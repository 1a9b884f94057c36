import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getEggBand, type EggBand} from '../../../../domain/ovitraps/eggBands';
import type {ReadingResult} from '../../../../domain/ovitraps/ovitrapSummary';
import {TonePill} from '../../../../shared/components/ui/TonePill';
import type {Tone} from '../../../../theme';
import {formatReadingResult} from '../../utils/ovitrapTexts';

const BAND_TONES: Record<EggBand, Tone> = {
  NO_COUNT: 'neutral',
  ZERO: 'info',
  LOW: 'success',
  MODERATE: 'warning',
  HIGH: 'warning',
  VERY_HIGH: 'danger',
};

interface ReadingPillProps {
  reading: ReadingResult | null;
}

export function ReadingPill({reading}: ReadingPillProps): ReactElement {
  const {t} = useTranslation();
  const band = getEggBand(reading?.eggCount ?? null);
  return (
    <TonePill
      icon={band === 'NO_COUNT' ? 'remove-circle-outline' : 'egg-outline'}
      tone={BAND_TONES[band]}
      label={reading ? formatReadingResult(t, reading) : t('ovitraps.noReading')}
    />
  );
}
