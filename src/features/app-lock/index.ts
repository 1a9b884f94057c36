export {AppLock} from './components/AppLock';
export {AppLockSection} from './components/AppLockSection';
export {PinSetupScreen} from './screens/PinSetupScreen';
