import {computeContentHash, type BulletinContent} from '../../domain/bulletins/bulletinContent';
import type {BulletinState} from '../../domain/bulletins/bulletinState';
import type {Bulletin} from '../../domain/records';
import {getRequired, groupBy, splitIntoBatches} from '../../shared/utils/collections';
import {normalizeText} from '../../shared/utils/text';
import {selectValues} from '../expressions';
import {findWorkDayVisits} from '../records/visitRecords';
import {findWorkDaysByIds} from '../records/workDayRecords';
import type {BulletinRow, Database} from '../tables';
import {runInTransaction} from '../transactions';
import {findSettings} from './settingsRepository';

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
  const contentsByWorkDayId = new Map(contents.map(content => [content.workDay.id, content]));
  return rows.map(row => {
    const content = getRequired(contentsByWorkDayId, row.workDayId);
    return {...row, currentContentHash: computeContentHash(content, row.kind)};
  });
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

/** Computes each `currentContentHash` that a trigger has cleared, then compares the hashes. */
async function resolveStates(
  database: Database,
  rows: readonly BulletinRow[],
): Promise<BulletinState[]> {
  const resolvedRows = rows.filter(row => row.currentContentHash !== null);
  const staleRows = rows.filter(row => row.currentContentHash === null);
  for (const batch of splitIntoBatches(staleRows, BULLETINS_PER_REFRESH)) {
    // A full disk rejects the cache write, and must not make the read fail.
    const refreshedRows = await cacheCurrentHashes(database, batch).catch(() =>
      computeCurrentHashes(database, batch),
    );
    resolvedRows.push(...refreshedRows);
  }
  return resolvedRows.map(({contentHash, currentContentHash, ...bulletin}) => ({
    ...bulletin,
    isOutdated: contentHash !== currentContentHash,
  }));
}

/** Returns the state of each bulletin that was generated for the work days. */
export async function findBulletinStates(
  database: Database,
  workDayIds: readonly string[],
): Promise<BulletinState[]> {
  const rows = await database
    .selectFrom('bulletins')
    .selectAll()
    .where('workDayId', 'in', selectValues(workDayIds))
    .execute();
  return resolveStates(database, rows);
}

/** Counts over the work days of `agentName`. */
export async function countOutdatedBulletins(
  database: Database,
  agentName: string,
): Promise<number> {
  const candidateRows = await database
    .selectFrom('bulletins')
    // A cross join fixes the join order, so that only the candidates look up their work day.
    .crossJoin('workDays')
    .selectAll('bulletins')
    .whereRef('currentContentHash', 'is not', 'contentHash')
    .whereRef('workDays.id', '=', 'bulletins.workDayId')
    .where('workDays.agentKey', '=', normalizeText(agentName))
    .where('workDays.deletedAt', 'is', null)
    .execute();
  const states = await resolveStates(database, candidateRows);
  return states.filter(state => state.isOutdated).length;
}
