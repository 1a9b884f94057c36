import {useState} from 'react';
import {
  loadMapSelection,
  loadOvitrapMap,
  type MapSelection,
  type OvitrapMap,
} from '../../../database/repositories/ovitrapMapRepository';
import type {EpidemiologicalWeek} from '../../../domain/dates';
import type {QueryState} from '../../../shared/components/ui/QueryContent';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {useStreetMap, type StreetMapState} from './useStreetMap';

export interface HeatMapState {
  query: QueryState<OvitrapMap>;
  /** Null selects the latest counts. */
  week: EpidemiologicalWeek | null;
  setWeek(week: EpidemiologicalWeek | null): void;
  selectedId: string | null;
  setSelectedId(ovitrapId: string | null): void;
  selection: MapSelection | null;
  streetMap: StreetMapState;
}

export function useHeatMap(): HeatMapState {
  const streetMap = useStreetMap();
  const [week, setWeek] = useState<EpidemiologicalWeek | null>(null);
  const [tappedId, setSelectedId] = useState<string | null>(null);
  const query = useDatabaseQuery(['ovitrapMap', week], database => loadOvitrapMap(database, week));
  // The tapped ovitrap leaves the map when it is deactivated or deleted.
  const selectedId = query.data?.points.find(point => point.id === tappedId)?.id ?? null;
  const selectionQuery = useDatabaseQuery(
    ['ovitrapMapSelection', selectedId, week],
    async database => (selectedId ? loadMapSelection(database, selectedId, week) : null),
  );
  return {
    query,
    week,
    setWeek,
    selectedId,
    setSelectedId,
    selection: selectionQuery.data ?? null,
    streetMap,
  };
}
