import type {ScreenRegistry} from '../../shared/navigation/routes';
import {ImportScreen} from './screens/ImportScreen';

export const importScreens: ScreenRegistry = {Import: ImportScreen};
export {describeSource} from './utils/describeSource';
export {readPickedText} from './utils/readPickedFile';
