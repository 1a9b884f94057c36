import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type DefaultValues, type FieldValues, type UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';

/** What a form's hook gives to its screen. */
export interface FormController<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitForm(): Promise<void>;
  isSaving: boolean;
}

/** Validates with `schema` but submits the values as typed, which the repository parses. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  initialValues: NoInfer<Values>,
): UseFormReturn<Values> {
  return useForm<Values>({
    resolver: zodResolver(schema, undefined, {raw: true}),
    defaultValues: initialValues as DefaultValues<Values>,
  });
}
