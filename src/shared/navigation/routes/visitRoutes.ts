export type VisitRoutes = {
  /** Edits a saved visit, or starts a new one. */
  VisitForm: {visitId: string} | {propertyId: string; workDayId: string};
  LabResults: undefined;
};
