import type {Property, WorkDay} from '../../../domain/records';
import type {RouteParams} from '../../../shared/navigation/routes';

type NewVisitRoute =
  ['VisitForm', RouteParams['VisitForm']] | ['WorkDayForm', RouteParams['WorkDayForm']];

/** Returns the navigation arguments that start a visit. With no `workDay`, one is opened first. */
export function getNewVisitRoute(property: Property, workDay: WorkDay | null): NewVisitRoute {
  const {id: propertyId, neighbourhood} = property;
  return workDay
    ? ['VisitForm', {propertyId, workDayId: workDay.id}]
    : ['WorkDayForm', {neighbourhood, next: {route: 'VisitForm', propertyId}}];
}
