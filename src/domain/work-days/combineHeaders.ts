import type {WorkDay} from '../records';
import {listDistinctBlocks} from './completedBlocks';

/** Returns the optional fields of `primary`, with those of `fallback` where it has no value. */
export function combineHeaders(primary: WorkDay, fallback: WorkDay): Partial<WorkDay> {
  return {
    localityCode: primary.localityCode ?? fallback.localityCode,
    localityCategory: primary.localityCategory ?? fallback.localityCategory,
    zone: primary.zone ?? fallback.zone,
    stratum: primary.stratum ?? fallback.stratum,
    localityType: primary.localityType ?? fallback.localityType,
    isLocalityCompleted: primary.isLocalityCompleted ?? fallback.isLocalityCompleted,
    completedBlocks: listDistinctBlocks([...primary.completedBlocks, ...fallback.completedBlocks]),
  };
}
