import type {TFunction} from 'i18next';
import type {RecordLocation} from '../../../domain/records';
import type {LocationStatus} from '../../../services/location/locationTracker';
import type {Tone} from '../../../theme';
import type {IconName} from '../ui/Icon';

interface LocationAppearance {
  icon: IconName;
  tone: Tone;
  label: string;
  shortLabel: string;
}

/** `status` explains a location that has no coordinates. */
export function getLocationAppearance(
  t: TFunction,
  location: RecordLocation,
  status: LocationStatus,
): LocationAppearance {
  if (location.latitude === null) {
    const label = t(
      status === 'LOCATED' ? 'location.noCoordinates' : `location.statuses.${status}`,
    );
    return status === 'SEARCHING' || status === 'LOCATED'
      ? {icon: 'locate-outline', tone: 'neutral', label, shortLabel: t('location.shortSearching')}
      : {icon: 'warning', tone: 'warning', label, shortLabel: t('location.shortOff')};
  }
  if (location.gpsAccuracyM === null) {
    const label = t('location.coordinates');
    return {icon: 'location', tone: 'success', label, shortLabel: label};
  }
  const metres = Math.ceil(location.gpsAccuracyM);
  const shortLabel = t('location.shortAccuracy', {metres});
  return location.isLowAccuracy
    ? {icon: 'warning', tone: 'warning', label: t('location.lowAccuracy', {metres}), shortLabel}
    : {icon: 'location', tone: 'success', label: t('location.accuracy', {metres}), shortLabel};
}
