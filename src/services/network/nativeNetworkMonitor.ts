import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from './NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL on iOS, from the first listener on.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    watchConnection: onChange =>
      NetInfo.addEventListener(({isConnected}) => onChange(isConnected === true)),
  };
}
