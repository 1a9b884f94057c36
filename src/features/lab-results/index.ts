import type {ScreenRegistry} from '../../shared/navigation/routes';
import {LabResultsScreen} from './screens/LabResultsScreen';

export {LabResultControl} from './components/LabResultControl';

export const labResultScreens: ScreenRegistry = {LabResults: LabResultsScreen};
