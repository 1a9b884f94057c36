import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldError} from '../../../../shared/components/form/FieldError';
import {LocationSummary} from '../../../../shared/components/location/LocationSummary';
import {IconButton} from '../../../../shared/components/ui/IconButton';
import {useCurrentLocation} from '../../../../shared/hooks/useCurrentLocation';

interface GpsLocationSummaryProps {
  hasBlockedSave: boolean;
  onRefresh(): void;
}

/** The live position. It is a component of its own so that each fix does not render the form. */
export function GpsLocationSummary({
  hasBlockedSave,
  onRefresh,
}: GpsLocationSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {location, status} = useCurrentLocation();
  return (
    <>
      <LocationSummary
        location={location}
        status={status}
        trailing={<IconButton icon="refresh" label={t('location.capture')} onPress={onRefresh} />}
      />
      {hasBlockedSave && location.latitude === null && (
        <FieldError message={t('ovitraps.form.missingCoordinates.GPS')} />
      )}
    </>
  );
}
