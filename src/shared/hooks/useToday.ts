import {useCallback, useEffect, useState} from 'react';
import {toLocalDate, type LocalDate} from '../../domain/dates';
import {useAppStateChange} from './useAppStateChange';
import {useServices} from './useServices';

/** Polling, unlike a timer set for midnight, also follows a change of the clock or time zone. */
const POLL_INTERVAL_MS = 1_000;

/** Returns the local date, and renders again when it changes. */
export function useToday(): LocalDate {
  const {clock} = useServices();
  const [today, setToday] = useState(() => toLocalDate(clock.getTimestamp()));

  const refreshToday = useCallback(() => {
    const currentDate = toLocalDate(clock.getTimestamp());
    if (currentDate !== today) {
      setToday(currentDate);
    }
  }, [clock, today]);

  useAppStateChange(refreshToday);
  useEffect(() => {
    const timer = setInterval(refreshToday, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshToday]);

  return today;
}
