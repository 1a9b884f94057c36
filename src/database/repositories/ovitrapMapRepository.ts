import type {EpidemiologicalWeek} from '../../domain/dates';
import {
  computeOvitrapIndices,
  type OvitrapIndices,
} from '../../domain/ovitraps/computeOvitrapIndices';
import type {MapPoint} from '../../domain/ovitraps/map/mapLayers';
import {sql} from '../kysely';
import type {Database} from '../tables';

export interface OvitrapMap {
  /** In descending order of count; those without one come last. */
  points: MapPoint[];
  indices: OvitrapIndices;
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
