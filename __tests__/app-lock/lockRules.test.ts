import {getPinDelayMs, hasBackgroundTimedOut} from '../../src/domain/app-lock/lockTiming';
import {hashPin, isPinCorrect} from '../../src/domain/app-lock/pinHash';

describe('the PIN hash', () => {
  it.each([
    ['0123', true],
    ['123', false],
    ['01230', false],
    ['0124', false],
  ])('of 0123 matches %s: %s', (pin, isMatch) => {
    expect(isPinCorrect(pin, hashPin('0123'))).toBe(isMatch);
  });

  it('differs each time for the same PIN', () => {
    expect(hashPin('123456')).not.toBe(hashPin('123456'));
  });

  it.each(['123', '1234567', '12a4'])('rejects %s as a PIN', pin => {
    expect(() => hashPin(pin)).toThrow();
  });
});

describe('getPinDelayMs', () => {
  it.each([
    [4, 0],
    [5, 30_000],
    [6, 60_000],
    [9, 480_000],
    [10, 900_000],
    [5_000, 900_000],
  ])('after %i failures is %i', (failedAttemptCount, expectedDelayMs) => {
    expect(getPinDelayMs(failedAttemptCount)).toBe(expectedDelayMs);
  });
});

describe('hasBackgroundTimedOut', () => {
  it.each([
    ['just under 5 minutes', false, 299_999, 299_999],
    ['5 minutes', true, 300_000, 300_000],
    ['an hour of sleep, which stops the monotonic clock', true, 3_600_000, 20_000],
    ['10 minutes with the wall clock set back to hide them', true, 1_000, 600_000],
    ['a minute with the wall clock set back a day', true, -86_340_000, 60_000],
    ['a minute with a one-second network time correction', false, 59_000, 60_000],
  ])('after %s is %s', (_title, isTimedOut, timestamp, monotonicMs) => {
    const start = {timestamp: 0, monotonicMs: 0};

    expect(hasBackgroundTimedOut(start, {timestamp, monotonicMs})).toBe(isTimedOut);
  });
});
