import {
  getEpidemiologicalWeek,
  getNextUpdatedAt,
  toLocalDate,
  type EpidemiologicalWeek,
  type LocalDate,
  type Timestamp,
} from '../../domain/dates';
import {deriveReadingId} from '../../domain/ovitraps/readingId';
import {createReadingSchema, type ReadingFormValues} from '../../domain/ovitraps/readingSchema';
import type {ReadingWithOvitrap} from '../../domain/ovitraps/ReadingWithOvitrap';
import {sortByCode} from '../../domain/ovitraps/sortByCode';
import type {OvitrapReading} from '../../domain/records';
import {getRequired, groupBy, indexById} from '../../shared/utils/collections';
import {UserFacingError} from '../../shared/utils/errors';
import {toOvitrap, upsertOvitrapReadings} from '../records/ovitrapRecords';
import {findPropertiesByIds} from '../records/propertyRecords';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';

export interface ReadingWeek extends EpidemiologicalWeek {
  readingCount: number;
}

export interface ReadingInput {
  ovitrapId: string;
  /** The reading that is being edited. */
  readingId?: string;
  values: ReadingFormValues;
  /** Allows overwriting another reading of this ovitrap with the same collection date. */
  canReplace?: boolean;
}

/** Lists live readings by collection date, then code. Both dates of `dateRange` are inclusive. */
export async function listReadingsWithOvitraps(
  database: Database,
  dateRange?: {startDate: LocalDate; endDate: LocalDate},
): Promise<ReadingWithOvitrap[]> {
  let query = database.selectFrom('ovitrapReadings').selectAll().where('deletedAt', 'is', null);
  if (dateRange) {
    query = query.where(({between}) =>
      between('collectedOn', dateRange.startDate, dateRange.endDate),
    );
  }
  const readingsByOvitrapId = groupBy(await query.execute(), reading => reading.ovitrapId);
  const rows = await database
    .selectFrom('ovitraps')
    .selectAll()
    .where('deletedAt', 'is', null)
    .execute();
  const propertyIds = rows.flatMap(row => row.propertyId ?? []);
  const propertiesById = indexById(await findPropertiesByIds(database, propertyIds));
  const readings = sortByCode(rows.map(toOvitrap)).flatMap(ovitrap => {
    const property = ovitrap.propertyId ? getRequired(propertiesById, ovitrap.propertyId) : null;
    return (readingsByOvitrapId.get(ovitrap.id) ?? []).map(reading => ({
      ...reading,
      ovitrap,
      property,
    }));
  });
  const readingsByDate = groupBy(readings, reading => reading.collectedOn);
  return [...readingsByDate.keys()].sort().flatMap(date => getRequired(readingsByDate, date));
}

/** Lists one ovitrap's live readings, newest first. */
export function listOvitrapReadings(
  database: Database,
  ovitrapId: string,
): Promise<OvitrapReading[]> {
  return database
    .selectFrom('ovitrapReadings')
    .selectAll()
    .where('ovitrapId', '=', ovitrapId)
    .where('deletedAt', 'is', null)
    .orderBy('collectedOn', 'desc')
    .execute();
}

/** Lists the weeks that have a reading, newest first. */
export async function listReadingWeeks(database: Database): Promise<ReadingWeek[]> {
  const dates = await database
    .selectFrom('ovitrapReadings')
    .select(({fn}) => ['collectedOn', fn.countAll<number>().as('readingCount')])
    .where('deletedAt', 'is', null)
    .groupBy('collectedOn')
    .orderBy('collectedOn', 'desc')
    .execute();
  const weeks: ReadingWeek[] = [];
  for (const {collectedOn, readingCount} of dates) {
    const week = weeks.at(-1);
    if (week && collectedOn >= week.startDate) {
      week.readingCount += readingCount;
    } else {
      weeks.push({...getEpidemiologicalWeek(collectedOn), readingCount});
    }
  }
  return weeks;
}

/** Includes a tombstone, whose `updatedAt` a new reading with the same id must exceed. */
function findStoredReading(
  database: Database,
  readingId: string,
): Promise<OvitrapReading | undefined> {
  return database
    .selectFrom('ovitrapReadings')
    .selectAll()
    .where('id', '=', readingId)
    .executeTakeFirst();
}

/** Finds the live reading, other than the edited one, that saving `input` would overwrite. */
export async function findConflictingReading(
  database: Database,
  {ovitrapId, readingId, values}: ReadingInput,
): Promise<OvitrapReading | null> {
  const reading = await findStoredReading(database, deriveReadingId(ovitrapId, values.collectedOn));
  return reading?.deletedAt === null && reading.id !== readingId ? reading : null;
}

export function deleteReading(
  database: Database,
  readingId: string,
  now: Timestamp,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const reading = await findStoredReading(transaction, readingId);
    if (reading) {
      const updatedAt = getNextUpdatedAt(now, reading.updatedAt);
      await upsertOvitrapReadings(transaction, [{...reading, updatedAt, deletedAt: updatedAt}]);
    }
  });
}

/** A reading's id derives from its date, so a new date leaves a tombstone under the old id. */
export function saveReading(
  database: Database,
  input: ReadingInput,
  now: Timestamp,
): Promise<OvitrapReading> {
  const {ovitrapId, readingId, values, canReplace = false} = input;
  return runInTransaction(database, async transaction => {
    const editedReading = readingId ? await findStoredReading(transaction, readingId) : undefined;
    const fields = createReadingSchema(toLocalDate(now), editedReading?.collectedOn).parse(values);
    if (!canReplace && (await findConflictingReading(transaction, input))) {
      throw new UserFacingError(
        `ovitrapId "${ovitrapId}" already has a reading with collectedOn ${fields.collectedOn}`,
        {key: 'ovitraps.validation.duplicateDate'},
      );
    }
    const id = deriveReadingId(ovitrapId, fields.collectedOn);
    if (editedReading && editedReading.id !== id) {
      await deleteReading(transaction, editedReading.id, now);
    }
    const storedReading = await findStoredReading(transaction, id);
    const updatedAt = getNextUpdatedAt(now, storedReading?.updatedAt);
    const reading = {...fields, id, ovitrapId, updatedAt, deletedAt: null};
    await upsertOvitrapReadings(transaction, [reading]);
    return reading;
  });
}
