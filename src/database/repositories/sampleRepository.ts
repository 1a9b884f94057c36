import type {RawBuilder} from 'kysely';
import type {LocalDate, Timestamp} from '../../domain/dates';
import type {Address, Sample} from '../../domain/records';
import {splitSearchWords} from '../../domain/splitSearchWords';
import {getResultUpdatedAt, type LabResult} from '../../domain/visits/labResults';
import {selectValues} from '../expressions';
import {sql} from '../kysely';
import type {PageRange} from '../PageRange';
import {toNullableSqlBoolean} from '../records/booleans';
import {toSample} from '../records/visitRecords';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';

const NUMBER_PATTERN = /^\d+$/;

export type SampleStatus = 'AWAITING' | 'EXAMINED';

export interface SampleFilter {
  status: SampleStatus;
  searchText: string;
  /** Samples that are listed whatever their status. */
  retainedSampleIds: readonly string[];
}

export interface ListedSample extends Sample {
  visitId: string;
  date: LocalDate;
  agentName: string;
  address: Pick<Address, 'street' | 'number' | 'complement'>;
}

export async function countSamplesAwaitingResult(database: Database): Promise<number> {
  const {sampleCount} = await database
    .selectFrom('samples')
    .innerJoin('visits', 'visits.id', 'samples.visitId')
    .select(({fn}) => fn.countAll<number>().as('sampleCount'))
    .where('isPositive', 'is', null)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return sampleCount;
}

/** A number matches only whole, so that tube 5 does not list each address that contains a 5. */
function matchesWord(word: string): RawBuilder<boolean> {
  return NUMBER_PATTERN.test(word)
    ? sql`(${Number(word)} between tubeStart and tubeEnd
        or ltrim(sampleNumber, '0') = ltrim(${word}, '0')
        or instr(' ' || street || ' ' || number || ' ' || ifnull(complement, '') || ' ', ${` ${word} `}))`
    : sql`instr(searchText || ' ' || agentKey || ' ' || lower(sampleNumber), ${word})`;
}

/** Refers to no outer row, so SQLite evaluates it once and skips the scan for an unknown `word`. */
function isKnownWord(word: string): RawBuilder<boolean> {
  const tubeNumber = NUMBER_PATTERN.test(word) ? Number(word) : null;
  return sql`(exists (
      select 1 from samples
      where ${tubeNumber} between tubeStart and tubeEnd or instr(lower(sampleNumber), ltrim(${word}, '0'))
    ) or exists (select 1 from workDays where instr(agentKey, ${word}))
    or exists (select 1 from properties where deletedAt is null and instr(searchText, ${word})))`;
}

/** Lists the samples that await a result oldest first, and the examined ones newest first. */
export async function listSamples(
  database: Database,
  {status, searchText, retainedSampleIds}: SampleFilter,
  {offset, limit}: PageRange,
): Promise<ListedSample[]> {
  const isAwaiting = status === 'AWAITING';
  const searchWords = splitSearchWords(searchText);
  // SQLite keeps the order of cross joins. Most samples are examined, so their list
  // starts from the newest work days and stops at the end of the page instead of sorting them all.
  const tables = isAwaiting
    ? database.selectFrom('samples').crossJoin('visits').crossJoin('workDays')
    : database.selectFrom('workDays').crossJoin('visits').crossJoin('samples');
  const rows = await tables
    .whereRef('visits.id', '=', 'samples.visitId')
    .whereRef('workDays.id', '=', 'visits.workDayId')
    .innerJoin('properties', 'properties.id', 'visits.propertyId')
    .selectAll('samples')
    .select(['date', 'agentName', 'street', 'number', 'complement'])
    .where('visits.deletedAt', 'is', null)
    .where(({eb, or}) =>
      or([
        eb('isPositive', isAwaiting ? 'is' : 'is not', null),
        eb('samples.id', 'in', selectValues(retainedSampleIds)),
      ]),
    )
    .where(({and}) => and([...searchWords.map(isKnownWord), ...searchWords.map(matchesWord)]))
    .orderBy('date', isAwaiting ? 'asc' : 'desc')
    .orderBy('agentKey')
    .orderBy('tubeStart')
    .orderBy('samples.id')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(row => ({
    ...toSample(row),
    visitId: row.visitId,
    date: row.date,
    agentName: row.agentName,
    address: {street: row.street, number: row.number, complement: row.complement},
  }));
}

/** Leaves the visit's `updatedAt` as it is, because a result merges by its own timestamp. */
export function saveLabResult(
  database: Database,
  {sampleId, result}: {sampleId: string; result: LabResult},
  now: Timestamp,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const row = await transaction
      .selectFrom('samples')
      .selectAll()
      .where('id', '=', sampleId)
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('samples')
      .set({
        isPositive: toNullableSqlBoolean(result.isPositive),
        hasAlbopictus: toNullableSqlBoolean(result.hasAlbopictus),
        resultUpdatedAt: getResultUpdatedAt(result, toSample(row), now),
      })
      .where('id', '=', sampleId)
      .execute();
  });
}
