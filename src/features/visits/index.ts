import type {ScreenRegistry} from '../../shared/navigation/routes';
import {VisitFormScreen} from './screens/VisitFormScreen';

export {DraftBanner} from './components/DraftBanner';

export const visitScreens: ScreenRegistry = {VisitForm: VisitFormScreen};
