import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {NO_LOCATION} from '../../../../domain/location';
import type {OvitrapFormValues} from '../../../../domain/ovitraps/ovitrapSchema';
import type {Property} from '../../../../domain/records';
import {FieldError} from '../../../../shared/components/form/FieldError';
import {TextField} from '../../../../shared/components/form/TextField';
import {Columns} from '../../../../shared/components/layout/Columns';
import {LocationSummary} from '../../../../shared/components/location/LocationSummary';
import {AppText} from '../../../../shared/components/ui/AppText';
import {colors} from '../../../../theme';
import type {CoordinateSource} from '../../hooks/useOvitrapForm';
import {GpsLocationSummary} from './GpsLocationSummary';

/** Coordinates need a minus key, which the numeric keypad of iOS lacks. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CoordinateFieldsProps {
  source: CoordinateSource;
  property: Property | null;
  onRefreshLocation(): void;
}

export function CoordinateFields({
  source,
  property,
  onRefreshLocation,
}: CoordinateFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {errors} = useFormState<OvitrapFormValues>({name: 'latitude'});
  const hasBlockedSave = errors.latitude !== undefined;
  const propertyLocation = property ?? NO_LOCATION;
  switch (source) {
    case 'GPS':
      return <GpsLocationSummary hasBlockedSave={hasBlockedSave} onRefresh={onRefreshLocation} />;
    case 'PROPERTY':
      return (
        <>
          <LocationSummary location={propertyLocation} />
          {hasBlockedSave && propertyLocation.latitude === null && (
            <FieldError message={t('ovitraps.form.missingCoordinates.PROPERTY')} />
          )}
        </>
      );
    case 'MANUAL':
      return (
        <>
          <Columns>
            <TextField
              name="latitude"
              label={t('ovitraps.form.latitude')}
              keyboardType={KEYBOARD_TYPE}
              autoCapitalize="none"
              nextFieldName="longitude"
            />
            <TextField
              name="longitude"
              label={t('ovitraps.form.longitude')}
              keyboardType={KEYBOARD_TYPE}
              autoCapitalize="none"
            />
          </Columns>
          <AppText variant="caption" color={colors.secondaryText}>
            {t('ovitraps.form.degreesHint')}
          </AppText>
        </>
      );
  }
}
