import {QueryClientProvider} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {setImmediate as waitForEventLoop} from 'node:timers/promises';
import {DeviceEventEmitter, type AppStateStatus} from 'react-native';
import {PICKER_LABEL} from './FakeDateTimePicker';

type Name = string | RegExp;

const MAX_FLUSH_ROUND_COUNT = 10;

function countRunningQueries() {
  return screen.UNSAFE_queryByType(QueryClientProvider)?.props.client.isFetching() ?? 0;
}

/** Lets pending database calls finish and renders their results, including dependent queries. */
export async function flushUpdates() {
  let roundCount = 0;
  do {
    await act(() => waitForEventLoop());
    roundCount += 1;
  } while (countRunningQueries() > 0 && roundCount < MAX_FLUSH_ROUND_COUNT);
}

/** Runs something that updates the app from outside React, such as a fake emitting an event. */
export async function triggerEvent(emitEvent: () => unknown) {
  await act(async () => {
    emitEvent();
    await waitForEventLoop();
  });
  await flushUpdates();
}

export async function pressControl(role: string, name: Name) {
  const control = await screen.findByRole(role, {name, disabled: false, busy: false});
  await triggerEvent(() => fireEvent.press(control));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Selects a chip, a segment or a bottom sheet option. */
export function selectOption(name: Name) {
  return pressControl('radio', name);
}

/** Opens one of Home's links, whose accessible names start with their titles. */
export function openHomeLink(title: string) {
  return pressButton(new RegExp(`^${title}`));
}

export async function enterText(label: Name, text: string) {
  const input = await screen.findByLabelText(label);
  await triggerEvent(() => fireEvent.changeText(input, text));
}

/** `value` is `yyyy-MM-dd` for a date field and `HH:mm` for a time field. */
export async function pickDateTime(fieldLabel: string, value: string) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await enterText(PICKER_LABEL, value);
}

export function pressAndroidBack() {
  return triggerEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function setAppState(status: AppStateStatus) {
  return triggerEvent(() => DeviceEventEmitter.emit('appState:change', status));
}
