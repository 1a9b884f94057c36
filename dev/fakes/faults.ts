import type {
  DatabaseDriver,
  SqliteConnection,
} from '../../src/services/database-driver/DatabaseDriver';

export const FAULT_LABELS = {
  PDF_FAILURE: 'PDF rendering fails',
  PDF_STALL: 'PDF rendering never finishes',
  KEY_LOSS: 'Database key is lost (after a restart)',
  FULL_DISK: 'Disk is full',
  READ_FAILURE: 'Database reads fail',
  READ_STALL: 'Database reads wait',
  WRITE_STALL: 'Database and file writes wait',
} as const;

export type Fault = keyof typeof FAULT_LABELS;

/** The active faults. The fakes check the set on each call, so it can change at any time. */
export type Faults = Set<Fault>;

const STALL_POLL_INTERVAL_MS = 20;

export async function waitWhileActive(faults: Faults, fault: Fault): Promise<void> {
  while (faults.has(fault)) {
    await new Promise(resolve => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
  }
}

function injectConnectionFaults(connection: SqliteConnection, faults: Faults): SqliteConnection {
  return {
    ...connection,
    async executeSql(statement, parameters) {
      if (/^\s*(insert|update|delete)/i.test(statement)) {
        await waitWhileActive(faults, 'WRITE_STALL');
        if (faults.has('FULL_DISK')) {
          throw new Error('database or disk is full');
        }
      } else if (/^\s*(select|with)/i.test(statement)) {
        await waitWhileActive(faults, 'READ_STALL');
        if (faults.has('READ_FAILURE')) {
          throw new Error('disk I/O error');
        }
      }
      return connection.executeSql(statement, parameters);
    },
  };
}

export function injectDatabaseFaults(driver: DatabaseDriver, faults: Faults): DatabaseDriver {
  return {
    ...driver,
    openConnection: async options =>
      injectConnectionFaults(await driver.openConnection(options), faults),
  };
}
