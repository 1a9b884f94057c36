export type OvitrapRoutes = {
  Ovitraps: undefined;
  OvitrapDetail: {ovitrapId: string};
  /** Edits the ovitrap with `ovitrapId`, or registers a new one. */
  OvitrapForm: {ovitrapId: string} | undefined;
};
