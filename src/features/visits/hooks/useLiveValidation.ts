import {useEffect} from 'react';
import type {FieldPath, UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import type {VisitFormValues} from '../../../domain/visits/visitSchema';

type FieldName = FieldPath<VisitFormValues>;

function isCountField(name: FieldName): boolean {
  return name.startsWith('deposits.') || name === 'treatment.treatedDepositCount';
}

/**
 * Shows a count's error at once, and clears an error when a change to any field resolves it.
 * Text fields wait for Save, because `0,` is a step in typing `0,5`. Only fields that are or were
 * invalid are validated again, so the others do not render.
 */
export function useLiveValidation(
  {getFieldState, getValues, subscribe, trigger}: UseFormReturn<VisitFormValues>,
  schema: z.ZodType,
): void {
  useEffect(() => {
    let previousNames: FieldName[] = [];

    function refreshErrors(): void {
      const issues = schema.safeParse(getValues()).error?.issues ?? [];
      const invalidNames = issues.map(issue => issue.path.join('.') as FieldName);
      for (const name of new Set([...previousNames, ...invalidNames])) {
        if (isCountField(name) || getFieldState(name).invalid) {
          trigger(name);
        }
      }
      previousNames = invalidNames;
    }

    refreshErrors();
    return subscribe({formState: {values: true}, callback: refreshErrors});
  }, [getFieldState, getValues, schema, subscribe, trigger]);
}
