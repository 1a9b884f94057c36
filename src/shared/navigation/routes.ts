import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {BulletinRoutes} from './routes/bulletinRoutes';
import type {DashboardRoutes} from './routes/dashboardRoutes';
import type {ImportRoutes} from './routes/importRoutes';
import type {OvitrapRoutes} from './routes/ovitrapRoutes';
import type {PropertyRoutes} from './routes/propertyRoutes';
import type {SettingsRoutes} from './routes/settingsRoutes';
import type {VisitRoutes} from './routes/visitRoutes';
import type {WorkDayRoutes} from './routes/workDayRoutes';

export type RouteParams = {Setup: undefined; Home: undefined} & BulletinRoutes &
  DashboardRoutes &
  ImportRoutes &
  OvitrapRoutes &
  PropertyRoutes &
  SettingsRoutes &
  VisitRoutes &
  WorkDayRoutes;

export type RouteName = keyof RouteParams;

export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

/** The screens that a feature adds to the navigator. */
export type ScreenRegistry = {[Name in RouteName]?: ComponentType<RouteProps<Name>>};
