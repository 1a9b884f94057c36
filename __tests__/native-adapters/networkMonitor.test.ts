import NetInfo from '@react-native-community/netinfo';
import {createNativeNetworkMonitor} from '../../src/services/network/nativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('turns off the reachability requests', () => {
  createNativeNetworkMonitor();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, false],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const onChange = jest.fn();
  createNativeNetworkMonitor().watchConnection(onChange);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  emitState({isConnected, isInternetReachable: false});

  expect(onChange).toHaveBeenCalledWith(expected);
});
