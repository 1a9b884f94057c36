import type {SelectQueryBuilder} from 'kysely';
import {computeContentHash, type BulletinContent} from '../../domain/bulletins/bulletinContent';
import {listBulletinKinds, type BulletinState} from '../../domain/bulletins/bulletinState';
import type {Bulletin, WorkDay} from '../../domain/records';
import {getRequired, groupBy, splitIntoBatches} from '../../shared/utils/collections';
import {normalizeText} from '../../shared/utils/text';
import {selectValues} from '../expressions';
import {findWorkDayVisits} from '../records/visitRecords';
import {findWorkDaysByIds} from '../records/workDayRecords';
import type {BulletinRow, Database, Tables} from '../tables';
import {runInTransaction} from '../transactions';
import {findSettings} from './settingsRepository';

type BulletinQuery = SelectQueryBuilder<
  Tables,
  'bulletins' | 'workDays',
  BulletinRow & Pick<WorkDay, 'activity'>
>;

/** Bounds the time for which one hash refresh holds the connection. */
const BULLETINS_PER_REFRESH = 10;

/** Reads what the bulletins of the work days print, as one consistent snapshot. */
export function loadBulletinContents(
  database: Database,
  workDayIds: readonly string[],
): Promise<BulletinContent[]> {
  return runInTransaction(database, async transaction => {
    const settings = await findSettings(transaction);
    const workDays = await findWorkDaysByIds(transaction, workDayIds);
    const visits = await findWorkDayVisits(transaction, workDayIds);
    const visitsByWorkDayId = groupBy(visits, visit => visit.workDayId);
    return workDays.map(workDay => ({
      workDay,
      visits: visitsByWorkDayId.get(workDay.id) ?? [],
      stateCode: settings?.stateCode ?? null,
    }));
  });
}

/** Replaces the work day's bulletin of the same kind. The next read compares its hash. */
export async function saveBulletin(database: Database, bulletin: Bulletin): Promise<void> {
  await database
    .insertInto('bulletins')
    .orReplace()
    .values({...bulletin, currentContentHash: null})
    .execute();
}

async function computeCurrentHashes(
  database: Database,
  rows: readonly BulletinRow[],
): Promise<BulletinRow[]> {
  const workDayIds = rows.map(row => row.workDayId);
  const contents = await loadBulletinContents(database, workDayIds);
  const hashes = new Map(
    contents.map(content => [content.workDay.id, computeContentHash(content)]),
  );
  return rows.map(row => ({...row, currentContentHash: getRequired(hashes, row.workDayId)}));
}

function cacheCurrentHashes(
  database: Database,
  rows: readonly BulletinRow[],
): Promise<BulletinRow[]> {
  return runInTransaction(database, async transaction => {
    const refreshedRows = await computeCurrentHashes(transaction, rows);
    for (const {workDayId, kind, currentContentHash} of refreshedRows) {
      await transaction
        .updateTable('bulletins')
        .set({currentContentHash})
        .where('workDayId', '=', workDayId)
        .where('kind', '=', kind)
        .execute();
    }
    return refreshedRows;
  });
}

function selectBulletins(database: Database): BulletinQuery {
  // A cross join fixes the join order, so that only the matching bulletins look up a work day.
  return database
    .selectFrom('bulletins')
    .crossJoin('workDays')
    .selectAll('bulletins')
    .select('workDays.activity')
    .whereRef('workDays.id', '=', 'bulletins.workDayId')
    .where('workDays.deletedAt', 'is', null);
}

/** Computes each `currentContentHash` that a trigger has cleared, then compares the hashes. */
async function loadStates(database: Database, query: BulletinQuery): Promise<BulletinState[]> {
  // A LIRAa bulletin has no state while its work day has another activity.
  const rows = (await query.execute()).filter(row =>
    listBulletinKinds(row.activity).includes(row.kind),
  );
  const resolvedRows: BulletinRow[] = rows.filter(row => row.currentContentHash !== null);
  const staleRows = rows.filter(row => row.currentContentHash === null);
  for (const batch of splitIntoBatches(staleRows, BULLETINS_PER_REFRESH)) {
    // A full disk rejects the cache write, and must not make the read fail.
    const refreshedRows = await cacheCurrentHashes(database, batch).catch(() =>
      computeCurrentHashes(database, batch),
    );
    resolvedRows.push(...refreshedRows);
  }
  return resolvedRows.map(({workDayId, kind, generatedAt, contentHash, currentContentHash}) => ({
    workDayId,
    kind,
    generatedAt,
    isOutdated: contentHash !== currentContentHash,
  }));
}

/** Returns the state of each bulletin that was generated for the work days. */
export function findBulletinStates(
  database: Database,
  workDayIds: readonly string[],
): Promise<BulletinState[]> {
  const query = selectBulletins(database).where('workDayId', 'in', selectValues(workDayIds));
  return loadStates(database, query);
}

/** A null `agentName` selects the work days of every agent. */
export async function listOutdatedBulletins(
  database: Database,
  agentName: string | null,
): Promise<BulletinState[]> {
  let query = selectBulletins(database).whereRef('currentContentHash', 'is not', 'contentHash');
  if (agentName !== null) {
    query = query.where('workDays.agentKey', '=', normalizeText(agentName));
  }
  const states = await loadStates(database, query);
  return states.filter(state => state.isOutdated);
}

export async function countOutdatedBulletins(
  database: Database,
  agentName: string | null,
): Promise<number> {
  return (await listOutdatedBulletins(database, agentName)).length;
}
