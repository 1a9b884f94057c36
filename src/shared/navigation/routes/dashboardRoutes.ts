export type DashboardRoutes = {Dashboard: undefined};
