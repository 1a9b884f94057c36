import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NO_LOCATION} from '../../../domain/location';
import type {PropertyFormState} from '../../../domain/properties/propertyForm';
import {LocationSummary} from '../../../shared/components/location/LocationSummary';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {useCurrentLocation} from '../../../shared/hooks/useCurrentLocation';
import {useFormField} from '../../../shared/hooks/useFormField';

interface PropertyLocationFieldProps {
  onCapture(): void;
}

export function PropertyLocationField({onCapture}: PropertyLocationFieldProps): ReactElement {
  const {t} = useTranslation();
  const field = useFormField<PropertyFormState['location']>('location');
  const current = useCurrentLocation();
  const summary = field.value ? {location: field.value} : current;

  function selectCurrentLocation(): void {
    field.onChange(null);
    onCapture();
  }

  return (
    <>
      <LocationSummary
        {...summary}
        trailing={
          summary.location.latitude !== null && (
            <IconButton
              icon="trash-outline"
              label={t('properties.form.removeLocation')}
              onPress={() => field.onChange(NO_LOCATION)}
            />
          )
        }
      />
      <ActionButton
        label={t('location.capture')}
        icon="locate-outline"
        variant="secondary"
        onPress={selectCurrentLocation}
      />
    </>
  );
}
