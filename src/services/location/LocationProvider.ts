import type {LocationFix} from '../../domain/location';

/** BLOCKED means that the system no longer prompts, so only its settings can grant access. */
export type LocationPermission = 'GRANTED' | 'DENIED' | 'BLOCKED';

export type LocationFailure = 'PERMISSION_DENIED' | 'UNAVAILABLE';

export interface LocationProvider {
  /** Whether a system prompt may follow that has no reason text of its own. */
  needsPermissionReason(): Promise<boolean>;
  requestPermission(): Promise<LocationPermission>;
  /** Returns the function that stops the watch. */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onFailure: (failure: LocationFailure) => void,
  ): () => void;
  /** Opens the system screen that can resolve `failure`. */
  openSystemSettings(failure: LocationFailure): Promise<void>;
}
