export type WorkDayRoutes = {
  /** Edits the work day with `workDayId`. Otherwise it opens a work day, then continues to `next`. */
  WorkDayForm:
    | {workDayId: string}
    | {
        neighbourhood?: string;
        next: {route: 'Properties' | 'WorkDayDetail'} | {route: 'VisitForm'; propertyId: string};
      };
  WorkDayDetail: {workDayId: string};
};
