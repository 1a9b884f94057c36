import '@shopify/flash-list/jestSetup';
import {notifyManager, timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import {AppState, DeviceEventEmitter, Platform} from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

Object.assign(Platform.constants, {isDisableAnimations: true});

// React captures a stack trace for each element, and Jest raises this limit to 100 frames.
Error.stackTraceLimit = 10;

configure({asyncUtilTimeout: 15_000});

// Query results then render within the interaction that caused them, not on a later timer.
notifyManager.setScheduler(queueMicrotask);

// The cache's eviction timers last minutes, and must not keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(() => {
  // React Native's own mock discards the listeners, so setAppState could not reach them.
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((eventName, listener) =>
      DeviceEventEmitter.addListener(`appState:${eventName}`, listener),
    );
});
