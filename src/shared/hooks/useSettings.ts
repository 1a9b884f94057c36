import {createContext} from 'react';
import type {Settings} from '../../domain/records';
import {useRequiredContext} from './useRequiredContext';

export const SettingsContext = createContext<Settings | null>(null);

/** Throws before first-run setup, when there are no settings. */
export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
