export type PropertyRoutes = {
  Properties: {filter?: 'TO_RECOVER'} | undefined;
  PropertyDetail: {propertyId: string};
  /** Edits the property with `propertyId`, or registers a new one. */
  PropertyForm: {propertyId?: string} | undefined;
};
