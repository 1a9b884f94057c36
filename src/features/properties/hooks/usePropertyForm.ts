import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  savePropertyForm,
  type PropertyFormData,
} from '../../../database/repositories/propertyFormRepository';
import {findPropertyByAddress} from '../../../database/repositories/propertyRepository';
import {findCurrentWorkDay} from '../../../database/repositories/workDayRepository';
import {formatStreetAddress} from '../../../domain/addresses';
import {toLocalDate} from '../../../domain/dates';
import {propertyFormSchema, type PropertyFormState} from '../../../domain/properties/propertyForm';
import type {RecordLocation} from '../../../domain/records';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useFormDraft} from '../../../shared/hooks/useFormDraft';
import {useLocationWatch} from '../../../shared/hooks/useLocationWatch';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {CancellationError} from '../../../shared/utils/errors';
import {getNewVisitRoute} from '../utils/getNewVisitRoute';

type NextStep = 'CLOSE' | 'VISIT';

interface PropertyFormController {
  form: UseFormReturn<PropertyFormState>;
  isSaving: boolean;
  submitForm(nextStep: NextStep): void;
  openDuplicate(propertyId: string): void;
  refreshLocation(): void;
}

export function usePropertyForm(data: PropertyFormData): PropertyFormController {
  const {storedProperty, targetWorkDay, initialValues, draftId, isResumed, previousVisitSavedAt} =
    data;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {requestConfirmation, showToast} = useFeedback();
  const locationWatch = useLocationWatch();
  const form = useSchemaForm(propertyFormSchema, initialValues);
  const {closeDraft} = useFormDraft<PropertyFormState>(form, {
    draftId,
    isResumed,
    getTitle: formatStreetAddress,
    readLocation,
  });

  /** A null `location` field selects the current fix or, with no fix, `initialValues.location`. */
  function readLocation(): RecordLocation {
    const fix = locationWatch.readLocation(previousVisitSavedAt);
    const capturedLocation = fix.latitude === null ? (initialValues.location ?? fix) : fix;
    return form.getValues('location') ?? capturedLocation;
  }

  function confirmDuplicate(): Promise<boolean> {
    return requestConfirmation({
      icon: 'copy-outline',
      tone: 'warning',
      title: t('properties.form.duplicateTitle'),
      message: t('properties.form.duplicateMessage'),
      confirmLabel: t('properties.form.saveAnyway'),
    });
  }

  const saveAction = useDatabaseMutation(
    async (database, nextStep: NextStep, now) => {
      const values = form.getValues();
      const propertyId = storedProperty?.id;
      const duplicate = await findPropertyByAddress(database, values, propertyId);
      if (duplicate && !(await confirmDuplicate())) {
        throw new CancellationError();
      }
      const workDay = targetWorkDay ?? (await findCurrentWorkDay(database, toLocalDate(now)));
      const input = {propertyId, values, location: readLocation(), draftId};
      return {property: await savePropertyForm(database, input, now), workDay, nextStep};
    },
    {
      onSuccess: ({property, workDay, nextStep}) => {
        closeDraft();
        if (form.getValues('location') === null) {
          locationWatch.warnIfUnlocated(property);
        }
        if (nextStep === 'VISIT') {
          navigation.replace(...getNewVisitRoute(property, workDay));
        } else {
          navigation.goBack();
          showToast({kind: 'success', message: t('properties.form.saved')});
        }
      },
    },
  );

  function openDuplicate(propertyId: string): void {
    // A new property's draft is discarded. Edits to `storedProperty` still need a confirmation.
    if (!storedProperty) {
      closeDraft();
    }
    if (targetWorkDay) {
      navigation.replace('VisitForm', {propertyId, workDayId: targetWorkDay.id});
    } else {
      navigation.replace('PropertyDetail', {propertyId});
    }
  }

  return {
    form,
    isSaving: saveAction.isRunning,
    submitForm: nextStep => form.handleSubmit(() => saveAction.runAction(nextStep))(),
    openDuplicate,
    refreshLocation: locationWatch.refreshLocation,
  };
}
