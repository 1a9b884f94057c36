import type {Timestamp} from '../../domain/dates';

export interface Clock {
  getTimestamp(): Timestamp;
  /** Unaffected by a change of the phone's clock, but it can pause while the phone sleeps. */
  getMonotonicMs(): number;
}

export const systemClock: Clock = {
  getTimestamp: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
