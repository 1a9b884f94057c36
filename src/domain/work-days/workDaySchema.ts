import {z} from 'zod';
import {MAX_CYCLE, MAX_YEAR, MIN_YEAR} from '../../config/limits';
import {encodeMessage} from '../../i18n/messages';
import {ACTIVITIES, LOCALITY_TYPES} from '../codes';
import {createIntegerSchema, optionalTextSchema, requiredTextSchema} from '../fieldSchemas';

export const workDaySchema = z.object({
  date: z.iso
    .date()
    .refine(
      date => date >= `${MIN_YEAR}-01-01` && date <= `${MAX_YEAR}-12-31`,
      encodeMessage('workDays.form.dateOutOfRange', {min: MIN_YEAR, max: MAX_YEAR}),
    ),
  activity: z.enum(ACTIVITIES),
  cycle: createIntegerSchema(1, MAX_CYCLE),
  cycleYear: createIntegerSchema(MIN_YEAR, MAX_YEAR),
  neighbourhood: requiredTextSchema,
  localityCode: optionalTextSchema,
  localityCategory: optionalTextSchema,
  zone: optionalTextSchema,
  stratum: optionalTextSchema,
  localityType: z.enum(LOCALITY_TYPES).nullable(),
  isLocalityCompleted: z.boolean().nullable(),
});

export type WorkDayFormValues = z.input<typeof workDaySchema>;
