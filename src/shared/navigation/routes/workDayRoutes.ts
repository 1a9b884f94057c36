export type WorkDayDestination =
  | {route: 'Properties'}
  /** The visit with `movedVisitId` moves to the opened work day. */
  | {route: 'WorkDayDetail'; movedVisitId?: string}
  | {route: 'VisitForm'; propertyId: string};

export type WorkDayRoutes = {
  /** Edits the work day with `workDayId`. Otherwise it opens a work day, then continues to `next`. */
  WorkDayForm: {workDayId: string} | {neighbourhood?: string; next: WorkDayDestination};
  WorkDayDetail: {workDayId: string};
};
