import type {VisitFilter} from '../../../domain/indicators/VisitFilter';

export type DashboardRoutes = {Dashboard: undefined; PositiveProperties: {filter: VisitFilter}};
