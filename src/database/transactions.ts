import type {Database} from './tables';

/** Runs `operation` in a new transaction, or in the caller's when `database` is already one. */
export function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction ? operation(database) : database.transaction().execute(operation);
}
