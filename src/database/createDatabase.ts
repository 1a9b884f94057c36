import type {CompiledQuery, DatabaseConnection, Driver, QueryResult} from 'kysely';
import type {SqliteConnection, SqlValue} from '../services/database-driver/DatabaseDriver';
import {Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler} from './kysely';
import type {Database, Tables} from './tables';

function createKyselyConnection(connection: SqliteConnection): DatabaseConnection {
  return {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await connection.executeSql(query.sql, query.parameters as SqlValue[]);
      return {rows: rows as Row[]};
    },
    streamQuery(): never {
      throw new Error('streamQuery is not supported; page the query with a limit');
    },
  };
}

/** Serialises access to the one connection, so that no query joins another caller's transaction. */
function createSerialDriver(connection: SqliteConnection): Driver {
  const kyselyConnection = createKyselyConnection(connection);
  const waitQueue: Array<() => void> = [];
  let isLocked = false;

  async function acquireConnection(): Promise<DatabaseConnection> {
    if (isLocked) {
      await new Promise<void>(resolve => waitQueue.push(resolve));
    }
    isLocked = true;
    return kyselyConnection;
  }

  async function releaseConnection(): Promise<void> {
    const resumeNextCaller = waitQueue.shift();
    isLocked = resumeNextCaller !== undefined;
    resumeNextCaller?.();
  }

  async function executeStatement(statement: string): Promise<void> {
    await connection.executeSql(statement, []);
  }

  async function rollbackTransaction(): Promise<void> {
    try {
      await executeStatement('rollback');
    } catch (error) {
      // After a full disk SQLite has already rolled back. This error would hide that cause.
      if (!String(error).includes('no transaction is active')) {
        throw error;
      }
    }
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection,
    releaseConnection,
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    rollbackTransaction,
    async destroy(): Promise<void> {
      await acquireConnection();
      await connection.closeConnection().finally(releaseConnection);
    },
  };
}

export function createDatabase(connection: SqliteConnection): Database {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createSerialDriver(connection),
      createIntrospector: database => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
