import {z} from 'zod';
import {MAX_RESIDENT_COUNT} from '../../config/limits';
import {PROPERTY_TYPES} from '../codes';
import {createOptionalIntegerSchema, optionalTextSchema, requiredTextSchema} from '../fieldSchemas';

export const propertySchema = z.object({
  street: requiredTextSchema,
  number: requiredTextSchema,
  complement: optionalTextSchema,
  neighbourhood: requiredTextSchema,
  block: requiredTextSchema,
  side: optionalTextSchema,
  residentCount: createOptionalIntegerSchema(0, MAX_RESIDENT_COUNT),
  type: z.enum(PROPERTY_TYPES),
});

export type PropertyFormValues = z.input<typeof propertySchema>;

export const EMPTY_PROPERTY_VALUES: PropertyFormValues = {
  street: '',
  number: '',
  complement: '',
  neighbourhood: '',
  block: '',
  side: '',
  residentCount: '',
  type: 'R',
};

export function toPropertyFormValues(
  property: z.output<typeof propertySchema>,
): PropertyFormValues {
  return {
    street: property.street,
    number: property.number,
    complement: property.complement ?? '',
    neighbourhood: property.neighbourhood,
    block: property.block,
    side: property.side ?? '',
    residentCount: String(property.residentCount ?? ''),
    type: property.type,
  };
}
