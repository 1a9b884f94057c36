import {useEffect} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {
  DEPENDENT_FIELD_NAMES,
  prefillDependentFields,
  type WorkDayHistory,
} from '../../../domain/work-days/workDayPrefill';
import type {WorkDayFormValues} from '../../../domain/work-days/workDaySchema';

/** Prefills the cycle year and the header again when the values that they depend on change. */
export function useWorkDayPrefill(
  form: UseFormReturn<WorkDayFormValues>,
  history: WorkDayHistory,
): void {
  useEffect(() => {
    let previousPrefill = prefillDependentFields(history, form.getValues());
    return form.subscribe({
      name: ['date', 'cycle', 'neighbourhood'],
      exact: true,
      formState: {values: true},
      callback: ({values}) => {
        // A field that differs from its prefill holds what the user entered.
        const uneditedNames = DEPENDENT_FIELD_NAMES.filter(
          name => values[name] === previousPrefill[name],
        );
        const prefill = prefillDependentFields(history, values);
        previousPrefill = prefill;
        uneditedNames
          .filter(name => values[name] !== prefill[name])
          .forEach(name => form.setValue(name, prefill[name]));
      },
    });
  }, [form, history]);
}
