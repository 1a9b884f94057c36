import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  hasDuplicateCode,
  saveOvitrap,
  type OvitrapWithProperty,
} from '../../../database/repositories/ovitrapRepository';
import {NO_LOCATION} from '../../../domain/location';
import {ovitrapSchema, type OvitrapFormValues} from '../../../domain/ovitraps/ovitrapSchema';
import type {Property} from '../../../domain/records';
import {encodeMessage} from '../../../i18n/messages';
import {formatDecimal} from '../../../i18n/numberFormats';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useLocationWatch} from '../../../shared/hooks/useLocationWatch';
import {useSchemaForm, type FormController} from '../../../shared/hooks/useSchemaForm';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

export const COORDINATE_SOURCES = ['GPS', 'PROPERTY', 'MANUAL'] as const;
export type CoordinateSource = (typeof COORDINATE_SOURCES)[number];

interface OvitrapFormState extends FormController<OvitrapFormValues> {
  property: Property | null;
  selectProperty(property: Property | null): void;
  source: CoordinateSource;
  selectSource(source: CoordinateSource): void;
  refreshLocation(): Promise<void>;
}

/** A new ovitrap takes the current GPS fix. An edited one keeps its coordinates, shown as typed values. */
export function useOvitrapForm(ovitrap: OvitrapWithProperty | null): OvitrapFormState {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const {showToast} = useFeedback();
  const [property, setProperty] = useState(ovitrap?.property ?? null);
  const initialSource = ovitrap ? 'MANUAL' : 'GPS';
  const [source, setSource] = useState<CoordinateSource>(initialSource);
  const {readLocation, refreshLocation} = useLocationWatch(source === 'GPS');
  const form = useSchemaForm(ovitrapSchema, {
    code: ovitrap?.code ?? '',
    propertyId: ovitrap?.propertyId ?? null,
    latitude: formatDegrees(ovitrap?.latitude ?? null),
    longitude: formatDegrees(ovitrap?.longitude ?? null),
  });
  const {disableGuard} = useDiscardGuard(form.formState.isDirty || source !== initialSource);

  const saveAction = useDatabaseMutation(
    async (database, values: OvitrapFormValues, now) => {
      const input = {ovitrapId: ovitrap?.id, values};
      return (await hasDuplicateCode(database, input)) ? null : saveOvitrap(database, input, now);
    },
    {
      onSuccess: savedOvitrap =>
        savedOvitrap ? closeForm(savedOvitrap.code) : showDuplicateError(),
    },
  );

  function formatDegrees(degrees: number | null): string {
    return degrees === null ? '' : formatDecimal(degrees, language);
  }

  function closeForm(code: string): void {
    disableGuard();
    navigation.goBack();
    showToast({kind: 'success', message: t('ovitraps.form.saved', {code})});
  }

  function showDuplicateError(): void {
    form.setError(
      'code',
      {message: encodeMessage('ovitraps.validation.duplicateCode')},
      {shouldFocus: true},
    );
  }

  function selectSource(selectedSource: CoordinateSource): void {
    form.clearErrors(['latitude', 'longitude']);
    setSource(selectedSource);
  }

  function selectProperty(selectedProperty: Property | null): void {
    setProperty(selectedProperty);
    form.setValue('propertyId', selectedProperty?.id ?? null, {shouldDirty: true});
    // The phone may be far from the property, so the property's coordinates take precedence.
    if (source === 'GPS' && selectedProperty && selectedProperty.latitude !== null) {
      selectSource('PROPERTY');
    }
  }

  function setCoordinates(latitude: string, longitude: string): void {
    form.setValue('latitude', latitude);
    form.setValue('longitude', longitude);
  }

  async function submitForm(): Promise<void> {
    const submitValues = form.handleSubmit(saveAction.runAction);
    if (source === 'MANUAL') {
      return submitValues();
    }
    const [typedLatitude, typedLongitude] = form.getValues(['latitude', 'longitude']);
    const {latitude, longitude} = source === 'GPS' ? readLocation() : (property ?? NO_LOCATION);
    setCoordinates(formatDegrees(latitude), formatDegrees(longitude));
    await submitValues();
    // After a blocked save, the user can return to MANUAL.
    setCoordinates(typedLatitude, typedLongitude);
  }

  return {
    form,
    submitForm,
    isSaving: saveAction.isRunning,
    property,
    selectProperty,
    source,
    selectSource,
    refreshLocation,
  };
}
