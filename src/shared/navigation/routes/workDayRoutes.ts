export type WorkDayDestination =
  {route: 'Properties' | 'WorkDayDetail'} | {route: 'VisitForm'; propertyId: string};

export type WorkDayRoutes = {
  /** Edits the work day with `workDayId`. Otherwise it opens a work day, then continues to `next`. */
  WorkDayForm: {workDayId: string} | {neighbourhood?: string; next: WorkDayDestination};
  WorkDayDetail: {workDayId: string};
};
