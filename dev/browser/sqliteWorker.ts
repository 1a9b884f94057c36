import initializeSqlite, {type Database} from '@sqlite.org/sqlite-wasm';
import type {SqlValue} from '../../src/services/database-driver/DatabaseDriver';

// Plain SQLite in the browser's private file system: the preview does not encrypt.

export type WorkerRequest =
  | {type: 'execute'; statement: string; parameters: SqlValue[]}
  | {type: 'archive'; archiveName: string}
  | {type: 'open' | 'close' | 'hasFile' | 'deleteAll'};

export type WorkerResponse = {result: unknown} | {errorMessage: string};

const DATABASE_PATH = '/tubito.db';
const ARCHIVE_PREFIX = '/archive-';

// SQLite warns that its other, unused OPFS driver needs cross-origin isolation.
Object.assign(globalThis, {sqlite3ApiConfig: {warn: console.debug}});

const poolPromise = initializeSqlite().then(sqlite => sqlite.installOpfsSAHPoolVfs({}));
let database: Database;

async function handleRequest(request: WorkerRequest): Promise<unknown> {
  const pool = await poolPromise;
  switch (request.type) {
    case 'execute':
      return database.selectObjects(
        request.statement,
        request.parameters.length > 0 ? request.parameters : undefined,
      );
    case 'open':
      database = new pool.OpfsSAHPoolDb(DATABASE_PATH);
      return undefined;
    case 'close':
      return database.close();
    case 'hasFile':
      return pool.getFileNames().includes(DATABASE_PATH);
    case 'archive':
      if (pool.getFileNames().includes(DATABASE_PATH)) {
        await pool.addCapacity(1);
        await pool.importDb(
          ARCHIVE_PREFIX + request.archiveName,
          await pool.exportFile(DATABASE_PATH),
        );
      }
      return pool.unlink(DATABASE_PATH);
    case 'deleteAll':
      return pool.wipeFiles();
  }
}

self.addEventListener('message', ({data, ports: [replyPort]}: MessageEvent<WorkerRequest>) => {
  handleRequest(data).then(
    result => replyPort.postMessage({result}),
    error => replyPort.postMessage({errorMessage: String(error)}),
  );
});
