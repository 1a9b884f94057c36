import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {PropertyFormValues} from '../../domain/properties/propertySchema';
import type {PropertyChange, VisitTarget} from '../../domain/visits/VisitTarget';
import type {VisitFilter} from '../../domain/indicators/VisitFilter';

export type WorkDayDestination =
  | {route: 'Properties'}
  /** The visit with `movedVisitId` moves to the opened work day. */
  | {route: 'WorkDayDetail'; movedVisitId?: string}
  | {route: 'VisitForm'; propertyId: string};

export type PinAction = 'SET' | 'CHANGE' | 'REMOVE';

export type RouteParams = {
  Setup: undefined;
  Home: undefined;
  /**
   * Edits the work day with `workDayId`. Otherwise it opens a work day, then continues to `next`.
   * That form starts with the date, activity and cycle of `sourceWorkDayId`, when it is given.
   */
  WorkDayForm:
    | {workDayId: string}
    | {neighbourhood?: string; sourceWorkDayId?: string; next: WorkDayDestination};
  WorkDayDetail: {workDayId: string};
  Properties: undefined;
  PropertyDetail: {propertyId: string};
  /**
   * Edits the property with `propertyId`, or registers a new one that starts from `prefill`.
   * Its visit goes to `workDayId`, which defaults to the current work day.
   */
  PropertyForm:
    {propertyId?: string; prefill?: Partial<PropertyFormValues>; workDayId?: string} | undefined;
  VisitForm: VisitTarget & {propertyChange?: PropertyChange};
  LabResults: undefined;
  Bulletins: undefined;
  Dashboard: undefined;
  PositiveProperties: {filter: VisitFilter};
  Ovitraps: undefined;
  OvitrapDetail: {ovitrapId: string};
  /** Edits the ovitrap with `ovitrapId`, or registers a new one. */
  OvitrapForm: {ovitrapId: string} | undefined;
  Import: undefined;
  Settings: undefined;
  Identification: undefined;
  PinSetup: {action: PinAction};
};

export type RouteName = keyof RouteParams;

export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

/** The screens that a feature adds to the navigator. */
export type ScreenRegistry = {[Name in RouteName]?: ComponentType<RouteProps<Name>>};
