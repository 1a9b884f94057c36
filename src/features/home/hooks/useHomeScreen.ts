import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  loadHome,
  loadHomeReportFigures,
  type HomeReportFigures,
  type HomeSummary,
} from '../../../database/repositories/homeRepository';
import {findCurrentWorkDay} from '../../../database/repositories/workDayRepository';
import {toLocalDate, type LocalDate} from '../../../domain/dates';
import type {QueryState} from '../../../shared/components/ui/QueryContent';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useDatabase} from '../../../shared/hooks/useDatabase';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {useServices} from '../../../shared/hooks/useServices';
import {useToday} from '../../../shared/hooks/useToday';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

interface HomeScreenState {
  today: LocalDate;
  summaryQuery: QueryState<HomeSummary>;
  reportFigures: HomeReportFigures | undefined;
  startVisit(): Promise<void>;
  openWorkDayForm(): void;
}

export function useHomeScreen(): HomeScreenState {
  const {t} = useTranslation();
  const {clock} = useServices();
  const database = useDatabase();
  const navigation = useAppNavigation();
  const today = useToday();
  const summaryQuery = useDatabaseQuery(['home', today], () => loadHome(database, today));
  const figuresQuery = useDatabaseQuery(
    ['homeReportFigures', today],
    () => loadHomeReportFigures(database, today),
    {isEnabled: summaryQuery.isSuccess && !summaryQuery.isFetching},
  );

  const openWorkDayForm = useCallback(
    () => navigation.navigate('WorkDayForm', {next: {route: 'Properties'}}),
    [navigation],
  );

  // Reads the work day again, because the summary may be loading or from before midnight.
  const visitAction = useAsyncAction(async () => {
    if (await findCurrentWorkDay(database, toLocalDate(clock.getTimestamp()))) {
      navigation.navigate('Properties');
    } else {
      openWorkDayForm();
    }
  }, t('common.errors.loadTitle'));

  return {
    today,
    summaryQuery,
    reportFigures: figuresQuery.data,
    startVisit: visitAction.runAction,
    openWorkDayForm,
  };
}
