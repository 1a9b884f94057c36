import {useState} from 'react';
import {listAgentNames} from '../../../database/indicators/loadFilterOptions';
import {
  listBulletinDays,
  type BulletinDay,
  type BulletinFilter,
  type BulletinWeek,
} from '../../../database/repositories/bulletinListRepository';
import {countOutdatedBulletins} from '../../../database/repositories/bulletinRepository';
import {useDatabasePages, type PagedQuery} from '../../../shared/hooks/useDatabasePages';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {useSettings} from '../../../shared/hooks/useSettings';
import {usePdfGeneration, type PdfGeneration} from './usePdfGeneration';

const NO_FILTER: BulletinFilter = {agentName: null, isOutdatedOnly: false};

export interface BulletinList {
  query: PagedQuery<BulletinDay>;
  filter: BulletinFilter;
  setFilter(filter: BulletinFilter): void;
  clearFilter(): void;
  agentNames: string[];
  outdatedCount: number;
  /** A filter is offered while it is in use or can narrow the list. */
  hasAgentFilter: boolean;
  hasOutdatedFilter: boolean;
  pdfGeneration: PdfGeneration;
  /** The week for which the user is choosing between one agent and all. */
  summaryWeek: BulletinWeek | null;
  requestWeeklySummary(week: BulletinWeek): void;
  closeAgentChoice(): void;
}

export function useBulletinList(): BulletinList {
  const {agentName: ownAgentName} = useSettings();
  const pdfGeneration = usePdfGeneration();
  const [filter, setFilter] = useState(NO_FILTER);
  const [summaryWeek, setSummaryWeek] = useState<BulletinWeek | null>(null);
  const query = useDatabasePages(['bulletinDays', filter, ownAgentName], (database, range) =>
    listBulletinDays(database, filter, ownAgentName, range),
  );
  const agentQuery = useDatabaseQuery(['bulletinAgentNames'], listAgentNames);
  const outdatedQuery = useDatabaseQuery(['outdatedBulletinCount', filter.agentName], database =>
    countOutdatedBulletins(database, filter.agentName),
  );
  const agentNames = agentQuery.data ?? [];
  const outdatedCount = outdatedQuery.data ?? 0;

  function refetchAll(): Promise<unknown> {
    return Promise.all([query.refetch(), agentQuery.refetch(), outdatedQuery.refetch()]);
  }

  function requestWeeklySummary(week: BulletinWeek): void {
    if (week.workloads.length > 1) {
      setSummaryWeek(week);
    } else {
      pdfGeneration.generatePdf({kind: 'FAD07', week, agentName: week.workloads[0].agentName});
    }
  }

  return {
    query: {...query, refetch: refetchAll},
    filter,
    setFilter,
    clearFilter: () => setFilter(NO_FILTER),
    agentNames,
    outdatedCount,
    hasAgentFilter: filter.agentName !== null || agentNames.length > 1,
    hasOutdatedFilter: filter.isOutdatedOnly || outdatedCount > 0,
    pdfGeneration,
    summaryWeek,
    requestWeeklySummary,
    closeAgentChoice: () => setSummaryWeek(null),
  };
}
