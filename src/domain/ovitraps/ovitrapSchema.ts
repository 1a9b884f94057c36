import {z} from 'zod';
import {encodeMessage} from '../../i18n/messages';
import {requiredTextSchema} from '../fieldSchemas';

/** Accepts either decimal mark, and the typographic minus that the app itself shows. */
function createDegreesSchema(max: number): z.ZodType<number, string> {
  return requiredTextSchema
    .regex(/^[-−+]?\d+([.,]\d+)?$/, encodeMessage('ovitraps.validation.notDegrees'))
    .transform(text => Number(text.replace('−', '-').replace(',', '.')))
    .refine(
      degrees => Math.abs(degrees) <= max,
      encodeMessage('common.validation.outOfRange', {min: -max, max}),
    );
}

export const ovitrapSchema = z.object({
  code: requiredTextSchema,
  propertyId: z.string().nullable(),
  latitude: createDegreesSchema(90),
  longitude: createDegreesSchema(180),
});

export type OvitrapFormValues = z.input<typeof ovitrapSchema>;
