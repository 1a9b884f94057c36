import {createStore, type StoreApi} from 'zustand/vanilla';
import type {VisitFilter} from '../../../domain/indicators/VisitFilter';

export interface FilterState {
  filter: VisitFilter;
  /** A field set to undefined removes that restriction. */
  updateFilter(changes: VisitFilter): void;
  clearFilter(): void;
}

export function createFilterStore(): StoreApi<FilterState> {
  return createStore<FilterState>(set => ({
    filter: {},
    updateFilter: changes => set(({filter}) => ({filter: {...filter, ...changes}})),
    clearFilter: () => set({filter: {}}),
  }));
}
