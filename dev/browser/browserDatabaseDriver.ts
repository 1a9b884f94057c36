import type {DatabaseDriver} from '../../src/services/database-driver/DatabaseDriver';
import type {WorkerRequest, WorkerResponse} from './sqliteWorker';

const MARKER_STORAGE_KEY = 'database-marker';

const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url));

function callWorker<Result>(request: WorkerRequest): Promise<Result> {
  const {port1, port2} = new MessageChannel();
  worker.postMessage(request, [port2]);
  return new Promise((resolve, reject) => {
    port1.onmessage = ({data}: MessageEvent<WorkerResponse>) => {
      port1.close();
      if ('errorMessage' in data) {
        reject(new Error(data.errorMessage));
      } else {
        resolve(data.result as Result);
      }
    };
  });
}

export const browserDatabaseDriver: DatabaseDriver = {
  async openConnection() {
    await callWorker({type: 'open'});
    return {
      executeSql: (statement, parameters) => callWorker({type: 'execute', statement, parameters}),
      closeConnection: () => callWorker({type: 'close'}),
    };
  },
  hasDatabaseFile: () => callWorker({type: 'hasFile'}),
  archiveDatabaseFile: archiveName => callWorker({type: 'archive', archiveName}),
  async deleteAllFiles() {
    localStorage.removeItem(MARKER_STORAGE_KEY);
    await callWorker({type: 'deleteAll'});
  },
  readMarker: async () => localStorage.getItem(MARKER_STORAGE_KEY),
  writeMarker: async content => localStorage.setItem(MARKER_STORAGE_KEY, content),
};

export async function deleteBrowserDatabase(): Promise<void> {
  await callWorker({type: 'deleteAll'});
  localStorage.clear();
}
