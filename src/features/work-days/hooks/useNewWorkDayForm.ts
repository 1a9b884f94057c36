import {openWorkDayWithVisit} from '../../../database/repositories/workDayEditRepository';
import type {WorkDayFormData} from '../../../database/repositories/workDayFormRepository';
import {toLocalDate} from '../../../domain/dates';
import {workDaySchema, type WorkDayFormValues} from '../../../domain/work-days/workDaySchema';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useSchemaForm, type FormController} from '../../../shared/hooks/useSchemaForm';
import {useServices} from '../../../shared/hooks/useServices';
import type {WorkDayDestination} from '../../../shared/navigation/routes';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {useWorkDayPrefill} from './useWorkDayPrefill';

export function useNewWorkDayForm(
  {initialValues, history}: WorkDayFormData,
  destination: WorkDayDestination,
): FormController<WorkDayFormValues> {
  const {clock} = useServices();
  const navigation = useAppNavigation();
  const form = useSchemaForm(workDaySchema, initialValues);
  const {disableGuard} = useDiscardGuard(form.formState.isDirty);
  useWorkDayPrefill(form, history);

  const movedVisitId = 'movedVisitId' in destination ? destination.movedVisitId : undefined;
  const openAction = useDatabaseMutation(openWorkDayWithVisit, {
    onSuccess: ({id: workDayId, date}) => {
      // Properties adds visits to today's work day only, so another date opens its own screen.
      const isToday = date === toLocalDate(clock.getTimestamp());
      disableGuard();
      if (destination.route === 'VisitForm') {
        navigation.replace('VisitForm', {workDayId, propertyId: destination.propertyId});
      } else if (destination.route === 'WorkDayDetail' || !isToday) {
        navigation.replace('WorkDayDetail', {workDayId});
      } else {
        navigation.popTo('Properties');
      }
    },
  });
  return {
    form,
    submitForm: form.handleSubmit(values => openAction.runAction({values, movedVisitId})),
    isSaving: openAction.isRunning,
  };
}
