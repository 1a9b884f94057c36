import {act, renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {useKeyboardInset} from '../../src/shared/hooks/useKeyboardInset';
import {registerCleanup} from '../../test/cleanup';

const INSETS = {top: 24, bottom: 34, left: 0, right: 0};

function InsetsProvider({children}) {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}

function renderKeyboardInset() {
  return renderHook(useKeyboardInset, {wrapper: InsetsProvider}).result;
}

function emitKeyboardEvent(eventName: string, height: number) {
  act(() => DeviceEventEmitter.emit(eventName, {endCoordinates: {height}}));
}

afterEach(() => emitKeyboardEvent('keyboardDidHide', 0));

it('is the reported height on Android', () => {
  const inset = renderKeyboardInset();

  emitKeyboardEvent('keyboardDidShow', 300);

  expect(inset.current).toBe(300);
});

it('excludes the bottom safe area inset on iOS', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'ios');
  registerCleanup(() => platform.restore());
  const inset = renderKeyboardInset();

  emitKeyboardEvent('keyboardWillShow', 300);

  expect(inset.current).toBe(266);
});

it('includes a keyboard that opened on the previous screen', () => {
  renderKeyboardInset();
  emitKeyboardEvent('keyboardDidShow', 300);

  expect(renderKeyboardInset().current).toBe(300);
});

it('is 0 after the keyboard closes', () => {
  const inset = renderKeyboardInset();
  emitKeyboardEvent('keyboardDidShow', 300);

  emitKeyboardEvent('keyboardDidHide', 0);

  expect(inset.current).toBe(0);
});
