import type {WorkDay} from '../../domain/records';
import {normalizeText} from '../../shared/utils/text';
import {selectValues} from '../expressions';
import type {Database, WorkDayRow} from '../tables';
import {toNullableBoolean, toNullableSqlBoolean} from './booleans';
import {upsertRows} from './upsertRows';

function toWorkDayRow({completedBlocks, ...workDay}: WorkDay): WorkDayRow {
  return {
    ...workDay,
    isLocalityCompleted: toNullableSqlBoolean(workDay.isLocalityCompleted),
    completedBlocksJson: JSON.stringify(completedBlocks),
    neighbourhoodKey: normalizeText(workDay.neighbourhood),
    agentKey: normalizeText(workDay.agentName),
  };
}

export function toWorkDay(row: WorkDayRow): WorkDay {
  return {
    id: row.id,
    date: row.date,
    activity: row.activity,
    cycle: row.cycle,
    cycleYear: row.cycleYear,
    neighbourhood: row.neighbourhood,
    agentName: row.agentName,
    agentCode: row.agentCode,
    municipality: row.municipality,
    localityCode: row.localityCode,
    localityCategory: row.localityCategory,
    zone: row.zone,
    localityType: row.localityType,
    isLocalityCompleted: toNullableBoolean(row.isLocalityCompleted),
    stratum: row.stratum,
    completedBlocks: JSON.parse(row.completedBlocksJson),
    updatedAt: row.updatedAt,
    deletedAt: row.deletedAt,
  };
}

export function upsertWorkDays(database: Database, workDays: readonly WorkDay[]): Promise<void> {
  return upsertRows(database, 'workDays', workDays.map(toWorkDayRow));
}

/** Includes tombstones. */
export async function findWorkDaysByIds(
  database: Database,
  ids: readonly string[],
): Promise<WorkDay[]> {
  const query = database.selectFrom('workDays').selectAll().where('id', 'in', selectValues(ids));
  return (await query.execute()).map(toWorkDay);
}
