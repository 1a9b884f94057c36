import type {LocalDate} from '../../domain/dates';
import type {MergeableRecord, Ovitrap, OvitrapReading, WorkDay} from '../../domain/records';
import {normalizeText} from '../../shared/utils/text';
import {selectValues} from '../expressions';
import {sql} from '../kysely';
import {toOvitrap} from '../records/ovitrapRecords';
import {toWorkDay} from '../records/workDayRecords';
import type {Database} from '../tables';

// Each query includes tombstones, unless its name contains "Live".

/** The order is that of insertion, which is the file order for the `s/n` properties of a list. */
export function findLivePropertyKeys(
  database: Database,
  addressKeys: readonly string[],
): Promise<Array<MergeableRecord & {addressKey: string}>> {
  return database
    .selectFrom('properties')
    .select(['id', 'updatedAt', 'deletedAt', 'addressKey'])
    .where('addressKey', 'in', selectValues(addressKeys))
    .where('deletedAt', 'is', null)
    .orderBy(sql`rowid`)
    .execute();
}

/** Returns the work days that the agents of `workDays` have on the dates of `workDays`. */
export async function findWorkDaysByAgentAndDate(
  database: Database,
  workDays: readonly WorkDay[],
): Promise<WorkDay[]> {
  const rows = await database
    .selectFrom('workDays')
    .selectAll()
    .where('date', 'in', selectValues(workDays.map(({date}) => date)))
    .where('agentKey', 'in', selectValues(workDays.map(({agentName}) => normalizeText(agentName))))
    .execute();
  return rows.map(toWorkDay);
}

export async function findVisitIdsBy(
  database: Database,
  column: 'workDayId' | 'propertyId',
  parentIds: readonly string[],
): Promise<string[]> {
  const query = database.selectFrom('visits').select('id');
  const rows = await query.where(column, 'in', selectValues(parentIds)).execute();
  return rows.map(({id}) => id);
}

export async function findOvitrapsBy(
  database: Database,
  column: 'id' | 'propertyId',
  ids: readonly string[],
): Promise<Ovitrap[]> {
  const query = database.selectFrom('ovitraps').selectAll().where(column, 'in', selectValues(ids));
  return (await query.execute()).map(toOvitrap);
}

export async function findLiveOvitrapIds(database: Database): Promise<string[]> {
  const query = database.selectFrom('ovitraps').select('id').where('deletedAt', 'is', null);
  return (await query.execute()).map(({id}) => id);
}

/** Without `collectionDates`, it returns the readings of every date. */
export async function findReadingIds(
  database: Database,
  ovitrapIds: readonly string[],
  collectionDates?: readonly LocalDate[],
): Promise<string[]> {
  let query = database
    .selectFrom('ovitrapReadings')
    .select('id')
    .where('ovitrapId', 'in', selectValues(ovitrapIds));
  if (collectionDates) {
    query = query.where('collectedOn', 'in', selectValues(collectionDates));
  }
  return (await query.execute()).map(({id}) => id);
}

export function findReadingsByIds(
  database: Database,
  ids: readonly string[],
): Promise<OvitrapReading[]> {
  const query = database.selectFrom('ovitrapReadings').selectAll();
  return query.where('id', 'in', selectValues(ids)).execute();
}
