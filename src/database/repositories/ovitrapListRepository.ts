import type {RawBuilder} from 'kysely';
import {getEpidemiologicalWeek, type LocalDate} from '../../domain/dates';
import type {
  OvitrapListItem,
  OvitrapSummary,
  ReadingResult,
} from '../../domain/ovitraps/ovitrapSummary';
import {sortByCode} from '../../domain/ovitraps/sortByCode';
import type {Address} from '../../domain/records';
import {sql} from '../kysely';
import type {Database, OvitrapRow} from '../tables';

/** The columns of a left join, which are all null when no row matches. */
type JoinedColumns<Columns> = Columns | Record<keyof Columns, null>;

type SummaryRow = Pick<
  OvitrapRow,
  'id' | 'code' | 'propertyId' | 'latitude' | 'longitude' | 'isActive'
> &
  JoinedColumns<Address> &
  JoinedColumns<ReadingResult> & {searchText: string};

async function selectSummaryRows(
  database: Database,
  condition: RawBuilder<unknown>,
): Promise<SummaryRow[]> {
  const {rows} = await sql<SummaryRow>`
    select ovitraps.id, code, propertyId, ovitraps.latitude, ovitraps.longitude, ovitraps.isActive,
      neighbourhood, block, street, number, complement, collectedOn, eggCount, status,
      codeKey || ' ' || coalesce(searchText, '') as searchText
    from ovitraps
    left join properties on properties.id = propertyId
    left join ovitrapReadings on ovitrapReadings.rowid = (
      select rowid from ovitrapReadings
      where ovitrapId = ovitraps.id and deletedAt is null
      order by collectedOn desc limit 1
    )
    where ovitraps.deletedAt is null and ${condition}`.execute(database);
  return rows;
}

function toAddress(row: JoinedColumns<Address>): Address | null {
  const {neighbourhood, block, street, number, complement} = row;
  return street === null ? null : {neighbourhood, block, street, number, complement};
}

function toReadingResult(row: JoinedColumns<ReadingResult>): ReadingResult | null {
  const {collectedOn, eggCount, status} = row;
  return status === null ? null : {collectedOn, eggCount, status};
}

function toSummary(row: SummaryRow): OvitrapSummary {
  return {
    id: row.id,
    code: row.code,
    propertyId: row.propertyId,
    latitude: row.latitude,
    longitude: row.longitude,
    isActive: row.isActive === 1,
    address: toAddress(row),
    latestReading: toReadingResult(row),
  };
}

/** Matches the active ovitraps that have no reading in the epidemiological week of `date`. */
function matchUnreadOvitraps(date: LocalDate): RawBuilder<boolean> {
  const {startDate, endDate} = getEpidemiologicalWeek(date);
  // A correlated subquery would decrypt the index pages of every week, not of this one alone.
  return sql<boolean>`ovitraps.deletedAt is null and ovitraps.isActive and ovitraps.id not in (
    select ovitrapId from ovitrapReadings
    where deletedAt is null and collectedOn between ${startDate} and ${endDate}
  )`;
}

function listUnreadOvitraps(
  database: Database,
  date: LocalDate,
): Promise<Array<{id: string; code: string}>> {
  return database
    .selectFrom('ovitraps')
    .select(['id', 'code'])
    .where(matchUnreadOvitraps(date))
    .execute();
}

export async function countUnreadOvitraps(database: Database, today: LocalDate): Promise<number> {
  const {unreadCount} = await database
    .selectFrom('ovitraps')
    .select(({fn}) => fn.countAll<number>().as('unreadCount'))
    .where(matchUnreadOvitraps(today))
    .executeTakeFirstOrThrow();
  return unreadCount;
}

/** Lists every live ovitrap in natural order of code. */
export async function listOvitraps(
  database: Database,
  today: LocalDate,
): Promise<OvitrapListItem[]> {
  const rows = await selectSummaryRows(database, sql`true`);
  const unreadIds = new Set((await listUnreadOvitraps(database, today)).map(({id}) => id));
  return sortByCode(rows).map(row => ({
    ...toSummary(row),
    isUnread: unreadIds.has(row.id),
    searchText: row.searchText,
  }));
}

export async function findOvitrapSummary(
  database: Database,
  ovitrapId: string,
): Promise<OvitrapSummary | null> {
  const [row] = await selectSummaryRows(database, sql`ovitraps.id = ${ovitrapId}`);
  return row ? toSummary(row) : null;
}

/** Finds the next ovitrap by code with no reading in the week of `date`, wrapping around. */
export async function findNextUnreadOvitrap(
  database: Database,
  currentOvitrap: Pick<OvitrapSummary, 'id' | 'code'>,
  date: LocalDate,
): Promise<OvitrapSummary | null> {
  const unreadOvitraps = await listUnreadOvitraps(database, date);
  const candidates = sortByCode([
    currentOvitrap,
    ...unreadOvitraps.filter(({id}) => id !== currentOvitrap.id),
  ]);
  const nextOvitrap = candidates[(candidates.indexOf(currentOvitrap) + 1) % candidates.length];
  return nextOvitrap === currentOvitrap ? null : findOvitrapSummary(database, nextOvitrap.id);
}
