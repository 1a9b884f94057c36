export type OvitrapRoutes = {Ovitraps: undefined};
