import type {EpidemiologicalWeek} from '../../domain/dates';
import {
  computeOvitrapIndices,
  type OvitrapIndices,
} from '../../domain/ovitraps/computeOvitrapIndices';
import type {MapPoint} from '../../domain/ovitraps/map/mapLayers';
import type {OvitrapSummary, ReadingResult} from '../../domain/ovitraps/ovitrapSummary';
import {sql} from '../kysely';
import type {Database} from '../tables';
import {findOvitrapSummary} from './ovitrapListRepository';
import {listOvitrapReadings} from './ovitrapReadingRepository';

export interface OvitrapMap {
  /** In descending order of count; those without one come last. */
  points: MapPoint[];
  indices: OvitrapIndices;
}

export interface MapSelection {
  ovitrap: OvitrapSummary;
  /** The reading that gives the point its count or, when there is none, the period's latest. */
  reading: ReadingResult | null;
}

/**
 * Loads each active ovitrap with its latest count. With a `week`, the counts are that week's, the
 * ovitraps read then and deactivated since are included, and the indices cover all its readings.
 */
export async function loadOvitrapMap(
  database: Database,
  week: EpidemiologicalWeek | null = null,
): Promise<OvitrapMap> {
  const isInPeriod = week
    ? sql<boolean>`deletedAt is null and collectedOn between ${week.startDate} and ${week.endDate}`
    : sql<boolean>`deletedAt is null`;
  const ownReadings = sql`from ovitrapReadings where ovitrapId = ovitraps.id and ${isInPeriod}`;
  const isShown = week ? sql`isActive or exists (select 1 ${ownReadings})` : sql`isActive`;
  const {rows: points} = await sql<MapPoint>`
    select id, code, latitude, longitude, (
      select eggCount ${ownReadings} and eggCount is not null order by collectedOn desc limit 1
    ) as eggCount
    from ovitraps
    where deletedAt is null and (${isShown})
    order by eggCount desc, codeKey`.execute(database);
  const readings = week
    ? await database.selectFrom('ovitrapReadings').select('eggCount').where(isInPeriod).execute()
    : points;
  return {points, indices: computeOvitrapIndices(readings)};
}

export async function loadMapSelection(
  database: Database,
  ovitrapId: string,
  week: EpidemiologicalWeek | null,
): Promise<MapSelection | null> {
  const ovitrap = await findOvitrapSummary(database, ovitrapId);
  const readings = (await listOvitrapReadings(database, ovitrapId)).filter(
    ({collectedOn}) => !week || (collectedOn >= week.startDate && collectedOn <= week.endDate),
  );
  const reading = readings.find(({eggCount}) => eggCount !== null) ?? readings[0] ?? null;
  return ovitrap && {ovitrap, reading};
}
