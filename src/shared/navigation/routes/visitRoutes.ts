import type {VisitTarget} from '../../../domain/visits/VisitTarget';

export type VisitRoutes = {
  /** `isNewProperty` makes Undo also delete the property, which the same press registered. */
  VisitForm: VisitTarget & {isNewProperty?: boolean};
  LabResults: undefined;
};
