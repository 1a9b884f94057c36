import {deriveId} from '../../shared/utils/ids';
import {normalizeText} from '../../shared/utils/text';
import {getAddressKey, isUnnumbered} from '../addresses';
import type {Address, MergeableRecord, Visit} from '../records';
import {getWorkDayKey, type WorkDayIdentity} from '../work-days/workDayKey';

// The keys below are part of the file formats: devices that import one row must derive one id.

const UUID_VERSION_INDEX = 14;

/** A derived record starts at `updatedAt` 0, and each import that fills in a value adds 1. */
export const MAX_UNEDITED_UPDATED_AT = 1_000;

/**
 * Returns a function that derives the property id of each row of one file, called in file order.
 * Repeated `s/n` addresses are numbered within `workDayId`, or within the file when it is omitted.
 */
export function createPropertyIdDeriver(): (address: Address, workDayId?: string) => string {
  const occurrenceCounts = new Map<string, number>();
  const idsByKey = new Map<string, string>();

  function takeOccurrenceIndex(scopedKey: string): number {
    const occurrenceIndex = occurrenceCounts.get(scopedKey) ?? 0;
    occurrenceCounts.set(scopedKey, occurrenceIndex + 1);
    return occurrenceIndex;
  }

  return (address, workDayId = '') => {
    const addressKey = getAddressKey(address);
    const occurrenceIndex = isUnnumbered(address.number)
      ? takeOccurrenceIndex(workDayId + addressKey)
      : 0;
    const key = `property:${addressKey}:${occurrenceIndex}`;
    const id = idsByKey.get(key) ?? deriveId(key);
    idsByKey.set(key, id);
    return id;
  };
}

export function deriveWorkDayId(workDay: WorkDayIdentity): string {
  return deriveId(`workDay:${getWorkDayKey(workDay)}`);
}

/**
 * Returns the work day's part of the key by which visits match. It has no neighbourhood, because a
 * spreadsheet states the neighbourhood of the property, which can differ from that of the work day.
 */
export function getVisitDayKey(workDay: WorkDayIdentity): string {
  return getWorkDayKey({...workDay, neighbourhood: ''});
}

/** `workDayId` and `propertyId` are the derived ids of the row's work day and property. */
export function deriveVisitId(
  visit: Pick<Visit, 'workDayId' | 'propertyId' | 'entryTime'>,
): string {
  return deriveId(`visit:${visit.workDayId}:${visit.propertyId}:${visit.entryTime}`);
}

export function deriveSampleId(visitId: string, tubeNumber: number): string {
  return deriveId(`sample:${visitId}:${tubeNumber}`);
}

export function deriveOvitrapId(code: string): string {
  return deriveId(`ovitrap:${normalizeText(code)}`);
}

/** Whether `id` is a UUID v5, which means that it comes from a natural key. */
export function isDerivedId(id: string): boolean {
  return id[UUID_VERSION_INDEX] === '5';
}

/** Whether `record` was derived from a spreadsheet row, and no user has edited it since. */
export function isUneditedDerivedRecord(record: MergeableRecord): boolean {
  return record.updatedAt <= MAX_UNEDITED_UPDATED_AT && isDerivedId(record.id);
}
