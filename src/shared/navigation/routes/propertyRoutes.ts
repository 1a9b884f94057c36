import type {PropertyFormValues} from '../../../domain/properties/propertySchema';

export type PropertyRoutes = {
  Properties: {filter?: 'TO_RECOVER'} | undefined;
  PropertyDetail: {propertyId: string};
  /** Edits the property with `propertyId`, or registers a new one that starts from `prefill`. */
  PropertyForm: {propertyId?: string; prefill?: Partial<PropertyFormValues>} | undefined;
};
