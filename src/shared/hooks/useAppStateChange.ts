import {useEffect} from 'react';
import {AppState, type AppStateStatus} from 'react-native';

/** `onChange` must be memoised. */
export function useAppStateChange(onChange: (status: AppStateStatus) => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  }, [onChange]);
}
