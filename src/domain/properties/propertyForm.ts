import {z} from 'zod';
import type {RecordLocation} from '../records';
import {propertySchema} from './propertySchema';

export const propertyFormSchema = propertySchema.extend({
  /** Null takes the current fix when the form is saved. */
  location: z.custom<RecordLocation | null>(),
});

export type PropertyFormState = z.input<typeof propertyFormSchema>;
