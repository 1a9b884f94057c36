import type {VisitTarget} from '../../../domain/visits/VisitTarget';

export type VisitRoutes = {VisitForm: VisitTarget; LabResults: undefined};
