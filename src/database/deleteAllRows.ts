import {sql} from './kysely';
import type {Database} from './tables';

/** Empties every table in one transaction, and overwrites the freed pages with zeros. */
export function deleteAllRows(database: Database): Promise<void> {
  // Holding the connection keeps other writes from running while foreign keys are off.
  return database.connection().execute(async connection => {
    const {rows: tables} = await sql<{name: string}>`
      select name from sqlite_schema where type = 'table'
    `.execute(connection);
    await sql`pragma secure_delete = on`.execute(connection);
    // Without foreign keys, SQLite truncates a table instead of deleting row by row.
    await sql`pragma foreign_keys = off`.execute(connection);
    try {
      await connection.transaction().execute(async transaction => {
        for (const {name} of tables) {
          await sql`delete from ${sql.table(name)}`.execute(transaction);
        }
      });
    } finally {
      await sql`pragma foreign_keys = on`.execute(connection);
    }
  });
}

/** Releases the free pages, and truncates the write-ahead log, which holds earlier page versions. */
export async function compactDatabase(database: Database): Promise<void> {
  await sql`vacuum`.execute(database);
  await sql`pragma wal_checkpoint(truncate)`.execute(database);
}
