import type {Cycle} from '../../domain/indicators/VisitFilter';
import {sql} from '../kysely';
import {listNeighbourhoods} from '../repositories/propertyRepository';
import type {Database} from '../tables';

export interface FilterOptions {
  neighbourhoods: string[];
  cycles: Cycle[];
  agentNames: string[];
}

/** Returns the latest spelling of each agent's name, in alphabetical order. */
export async function listAgentNames(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('workDays')
    // SQLite reads agentName from the row that has the maximum.
    .select(['agentName', sql`max(date)`.as('lastDate')])
    .where('deletedAt', 'is', null)
    .groupBy('agentKey')
    .orderBy('agentKey')
    .execute();
  return rows.map(row => row.agentName);
}

function listCycles(database: Database): Promise<Cycle[]> {
  return database
    .selectFrom('workDays')
    .select(['cycleYear', 'cycle'])
    .distinct()
    .where('deletedAt', 'is', null)
    .orderBy('cycleYear', 'desc')
    .orderBy('cycle', 'desc')
    .execute();
}

export async function loadFilterOptions(database: Database): Promise<FilterOptions> {
  return {
    neighbourhoods: await listNeighbourhoods(database),
    cycles: await listCycles(database),
    agentNames: await listAgentNames(database),
  };
}
