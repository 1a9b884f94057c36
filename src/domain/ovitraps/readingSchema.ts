import {z} from 'zod';
import {MAX_EGG_COUNT, MIN_YEAR} from '../../config/limits';
import {encodeMessage} from '../../i18n/messages';
import {READING_STATUSES} from '../codes';
import type {LocalDate} from '../dates';
import {createOptionalIntegerSchema} from '../fieldSchemas';
import type {OvitrapReading} from '../records';
import {canHaveEggCount, isInstalledAfterCollection} from './readingRules';

type ReadingFields = Pick<OvitrapReading, 'installedOn' | 'collectedOn' | 'eggCount' | 'status'>;

export type ReadingFormValues = Omit<ReadingFields, 'eggCount'> & {eggCount: string};

/** `storedDate`, the edited reading's, stays valid even when the clock has moved to before it. */
export function createReadingSchema(
  today: LocalDate,
  storedDate?: LocalDate,
): z.ZodType<ReadingFields, ReadingFormValues> {
  const dateSchema = z.iso
    .date()
    .refine(
      date => date >= `${MIN_YEAR}-01-01`,
      encodeMessage('ovitraps.validation.dateTooEarly', {year: MIN_YEAR}),
    );
  const fieldsSchema = z
    .object({
      eggCount: createOptionalIntegerSchema(0, MAX_EGG_COUNT),
      status: z.enum(READING_STATUSES),
      installedOn: dateSchema.nullable(),
      collectedOn: dateSchema.refine(
        date => date <= today || date === storedDate,
        encodeMessage('ovitraps.validation.futureDate'),
      ),
    })
    .refine(reading => reading.status !== 'OK' || reading.eggCount !== null, {
      path: ['eggCount'],
      message: encodeMessage('ovitraps.validation.missingEggCount'),
    })
    .refine(reading => !isInstalledAfterCollection(reading), {
      path: ['installedOn'],
      message: encodeMessage('ovitraps.validation.installedAfterCollection'),
    });
  // The count field is disabled for a status with no count, and may still hold what was typed before.
  return z
    .custom<ReadingFormValues>()
    .overwrite(values => (canHaveEggCount(values.status) ? values : {...values, eggCount: ''}))
    .pipe(fieldsSchema);
}

export function toReadingFormValues(reading: ReadingFields): ReadingFormValues {
  const {installedOn, collectedOn, status, eggCount} = reading;
  return {installedOn, collectedOn, status, eggCount: String(eggCount ?? '')};
}
