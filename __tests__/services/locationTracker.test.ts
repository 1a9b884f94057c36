import {
  createFakeLocationProvider,
  type LocationScenario,
} from '../../dev/fakes/fakeLocationProvider';
import {systemClock} from '../../src/services/clock/Clock';
import {createLocationTracker} from '../../src/services/location/locationTracker';

jest.useFakeTimers();

function createTracker(scenario: LocationScenario = 'precise') {
  const provider = createFakeLocationProvider(systemClock, scenario);
  jest.spyOn(provider, 'watchPosition');
  return {provider, tracker: createLocationTracker(provider)};
}

it('keeps one watch across the transition between two screens', () => {
  const {provider, tracker} = createTracker();
  const releaseWatch = tracker.retainWatch();

  releaseWatch();
  tracker.retainWatch();
  jest.runAllTimers();

  expect(provider.watchPosition).toHaveBeenCalledTimes(1);
});

it('discards its fixes once no screen needs the watch', () => {
  const {tracker} = createTracker();
  const releaseWatch = tracker.retainWatch();

  releaseWatch();
  jest.runAllTimers();

  expect(tracker.store.getState().fixes).toEqual([]);
});

it('times out after 30 seconds without a fix', () => {
  const {tracker} = createTracker('timeout');
  tracker.retainWatch();

  jest.advanceTimersByTime(30_000);

  expect(tracker.store.getState().status).toBe('TIMED_OUT');
});

it('accepts a fix that arrives after the timeout', () => {
  const {provider, tracker} = createTracker('timeout');
  tracker.retainWatch();
  jest.advanceTimersByTime(30_000);

  provider.setScenario('precise');

  expect(tracker.store.getState().status).toBe('LOCATED');
});

it('discards its fixes when the permission is revoked', () => {
  const {provider, tracker} = createTracker();
  tracker.retainWatch();

  provider.setScenario('denied');

  expect(tracker.store.getState()).toEqual({status: 'PERMISSION_DENIED', fixes: []});
});

it('starts the watch again 10 seconds after location was found to be off', () => {
  const {provider, tracker} = createTracker('disabled');
  tracker.retainWatch();

  jest.advanceTimersByTime(10_000);

  expect(provider.watchPosition).toHaveBeenCalledTimes(2);
});

it('does not retry once no screen needs the watch', () => {
  const {provider, tracker} = createTracker('disabled');
  const releaseWatch = tracker.retainWatch();

  releaseWatch();
  jest.advanceTimersByTime(60_000);

  expect(provider.watchPosition).toHaveBeenCalledTimes(1);
});
