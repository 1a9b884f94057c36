import {splitIntoBatches} from '../../shared/utils/collections';
import {CompiledQuery} from '../kysely';
import type {Database, Tables} from '../tables';

/** SQLite binds at most 32,766 parameters, and no table has more than 25 columns. */
const ROWS_PER_STATEMENT = 500;

/**
 * Inserts `rows`, and overwrites each row whose `id` exists. The statement is built here because
 * Kysely's insert builder allocates a syntax node per value, which dominates a bulk import.
 */
export async function upsertRows<Name extends keyof Tables>(
  database: Database,
  tableName: Name,
  rows: ReadonlyArray<Tables[Name]>,
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]) as Array<keyof Tables[Name] & string>;
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  const conflictClause = 'id' in rows[0] ? `on conflict (id) do update set ${assignments}` : '';

  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    const parameters: unknown[] = [];
    for (const row of batch) {
      for (const column of columns) {
        parameters.push(row[column]);
      }
    }
    const values = batch.map(() => rowPlaceholder).join(',');
    const statement = `insert into ${tableName} (${columns}) values ${values} ${conflictClause}`;
    await database.executeQuery(CompiledQuery.raw(statement, parameters));
  }
}
