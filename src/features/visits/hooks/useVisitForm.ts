import {useRoute} from '@react-navigation/native';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  saveVisitForm,
  type VisitFormSnapshot,
} from '../../../database/repositories/visitFormRepository';
import {formatStreetAddress} from '../../../domain/addresses';
import type {RecordLocation, Visit} from '../../../domain/records';
import {createVisitSchema, type VisitFormValues} from '../../../domain/visits/visitSchema';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useFormDraft} from '../../../shared/hooks/useFormDraft';
import {useLocationWatch} from '../../../shared/hooks/useLocationWatch';
import {useSchemaForm, type FormController} from '../../../shared/hooks/useSchemaForm';
import type {RouteProps} from '../../../shared/navigation/routes';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {useLiveValidation} from './useLiveValidation';
import {useSavedVisitToast} from './useSavedVisitToast';
import {useVisitDeletion} from './useVisitDeletion';
import {useWorkDayOffer} from './useWorkDayOffer';

interface VisitFormController extends FormController<VisitFormValues> {
  confirmDeletion(): Promise<void>;
  refreshLocation(): Promise<void>;
}

export function useVisitForm(snapshot: VisitFormSnapshot): VisitFormController {
  const {visitId, property, workDay, otherSamples, draftId, isResumed, presetLocation} = snapshot;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {propertyChange} = useRoute<RouteProps<'VisitForm'>['route']>().params;
  const {showToast} = useFeedback();
  const schema = useMemo(
    () => createVisitSchema(workDay.activity, otherSamples),
    [workDay.activity, otherSamples],
  );
  const form = useSchemaForm(schema, snapshot.values);
  useLiveValidation(form, schema);

  // One dialog shows at a time, so the location prompt waits for the offer.
  const {isOfferOpen} = useWorkDayOffer(snapshot);
  const locationWatch = useLocationWatch(presetLocation === null && !isOfferOpen);

  function readLocation(): RecordLocation {
    return presetLocation ?? locationWatch.readLocation(snapshot.previousVisitSavedAt);
  }

  const {closeDraft} = useFormDraft(form, {
    draftId,
    isResumed,
    readLocation,
    getTitle: () => formatStreetAddress(property),
  });
  const {confirmDeletion} = useVisitDeletion(() => {
    closeDraft();
    navigation.goBack();
  });
  const {showSavedVisitToast} = useSavedVisitToast();

  // Save still receives presses during the screen's exit transition.
  const isSavedRef = useRef(false);

  function closeForm(visit: Visit): void {
    isSavedRef.current = true;
    closeDraft();
    if (snapshot.storedVisit) {
      showToast({kind: 'success', message: t('visits.saved', {number: property.number})});
    } else {
      showSavedVisitToast({visitId, property, propertyChange});
    }
    if (snapshot.isNewVisitToday) {
      locationWatch.warnIfUnlocated(visit);
      navigation.popTo('Properties');
    } else {
      navigation.goBack();
    }
  }

  const saveAction = useDatabaseMutation(saveVisitForm, {onSuccess: closeForm});

  async function saveValues(values: VisitFormValues): Promise<void> {
    if (!isSavedRef.current) {
      const ids = {visitId, draftId, propertyId: property.id, workDayId: workDay.id};
      await saveAction.runAction({...ids, values, location: readLocation()});
    }
  }

  return {
    form,
    submitForm: form.handleSubmit(saveValues),
    isSaving: saveAction.isRunning,
    confirmDeletion: () => confirmDeletion(visitId),
    refreshLocation: locationWatch.refreshLocation,
  };
}
