import {useState} from 'react';
import type {OvitrapSummary} from '../../../domain/ovitraps/ovitrapSummary';
import {useHeatMap, type HeatMapState} from './useHeatMap';
import {useOvitrapList, type OvitrapListState} from './useOvitrapList';

export const OVITRAP_VIEWS = ['LIST', 'MAP'] as const;
type OvitrapView = (typeof OVITRAP_VIEWS)[number];

export interface OvitrapsScreenState {
  view: OvitrapView;
  selectView(view: OvitrapView): void;
  list: OvitrapListState;
  heatMap: HeatMapState;
  /** The ovitrap for which the reading bottom sheet is open. */
  ovitrapToRead: OvitrapSummary | null;
  setOvitrapToRead(ovitrap: OvitrapSummary | null): void;
}

export function useOvitrapsScreen(): OvitrapsScreenState {
  const [view, setView] = useState<OvitrapView>('LIST');
  const [ovitrapToRead, setOvitrapToRead] = useState<OvitrapSummary | null>(null);
  const list = useOvitrapList(view === 'LIST');
  const heatMap = useHeatMap();

  function selectView(selectedView: OvitrapView): void {
    // The header's indices follow the map's week, and the list always shows the latest counts.
    heatMap.setWeek(null);
    setView(selectedView);
  }

  return {view, selectView, list, heatMap, ovitrapToRead, setOvitrapToRead};
}
