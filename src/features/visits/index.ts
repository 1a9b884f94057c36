import type {ScreenRegistry} from '../../shared/navigation/routes';
import {VisitFormScreen} from './screens/VisitFormScreen';

export {DraftBanner} from './components/DraftBanner';
export {useSavedVisitToast} from './hooks/useSavedVisitToast';
export {useVisitDeletion} from './hooks/useVisitDeletion';

export const visitScreens: ScreenRegistry = {VisitForm: VisitFormScreen};
