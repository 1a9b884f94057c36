import {useQuery} from '@tanstack/react-query';
import {useLayoutEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {findSettings} from '../../database/repositories/settingsRepository';
import {useDatabase} from '../../shared/hooks/useDatabase';
import {SettingsContext} from '../../shared/hooks/useSettings';
import {CrashScreen} from './CrashScreen';
import {LaunchScreen} from './LaunchScreen';

interface SettingsLoaderProps {
  children: ReactNode;
}

/** Provides the settings, which are null before first-run setup, and applies their language. */
export function SettingsLoader({children}: SettingsLoaderProps): ReactElement {
  const {i18n} = useTranslation();
  const database = useDatabase();
  const query = useQuery({queryKey: ['settings'], queryFn: () => findSettings(database)});
  const language = query.data?.language;

  useLayoutEffect(() => {
    if (language && language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  if (query.data === undefined) {
    return query.isError ? <CrashScreen onRetry={query.refetch} /> : <LaunchScreen />;
  }
  return <SettingsContext value={query.data}>{children}</SettingsContext>;
}
