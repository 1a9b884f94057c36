import type {ScreenRegistry} from '../../shared/navigation/routes';
import {OvitrapDetailScreen} from './screens/OvitrapDetailScreen';
import {OvitrapFormScreen} from './screens/OvitrapFormScreen';
import {OvitrapsScreen} from './screens/OvitrapsScreen';

export const ovitrapScreens: ScreenRegistry = {
  Ovitraps: OvitrapsScreen,
  OvitrapDetail: OvitrapDetailScreen,
  OvitrapForm: OvitrapFormScreen,
};
