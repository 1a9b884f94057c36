import type {Timestamp} from '../../domain/dates';

export interface Clock {
  getTimestamp(): Timestamp;
}

export const systemClock: Clock = {getTimestamp: () => Date.now()};
