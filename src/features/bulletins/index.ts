import type {ScreenRegistry} from '../../shared/navigation/routes';
import {BulletinsScreen} from './screens/BulletinsScreen';

export const bulletinScreens: ScreenRegistry = {Bulletins: BulletinsScreen};
export {WorkDayBulletins} from './components/WorkDayBulletins';
export {useOvitrapBulletin} from './hooks/useOvitrapBulletin';
