import path from 'node:path';
import {createFakeFileSystem} from '../dev/fakes/fakeFileSystem';
import {createFakeLocationProvider} from '../dev/fakes/fakeLocationProvider';
import {createFakePdfRenderer} from '../dev/fakes/fakePdfRenderer';
import {createFakePickedFile} from '../dev/fakes/fakePickedFile';
import {createFakeSecureStore} from '../dev/fakes/fakeSecureStore';
import {injectDatabaseFaults, type Faults} from '../dev/fakes/faults';
import {createFakeNetworkMonitor} from '../dev/fakes/fakeNetworkMonitor';
import {createNodeDatabaseDriver} from '../dev/node/nodeDatabaseDriver';
import type {PickedFile} from '../src/services/file-picker/FilePicker';
import type {FileSystem} from '../src/services/file-system/FileSystem';
import type {Services} from '../src/services/Services';
import {registerCleanup} from './cleanup';
import {TEST_NOW} from './factories';
import {FakeDateTimePicker} from './FakeDateTimePicker';
import {createTemporaryDirectory} from './testDatabase';

interface OutputFile {
  name: string;
  mimeType: string;
  text: string;
  bytes: Uint8Array;
}

async function readOutputFile(
  fileSystem: FileSystem,
  filePath: string,
  mimeType: string,
): Promise<OutputFile> {
  const [text, bytes] = await Promise.all([
    fileSystem.readText(filePath),
    fileSystem.readBytes(filePath),
  ]);
  return {name: path.basename(filePath), mimeType, text, bytes};
}

function createFakeClock() {
  let timestamp = TEST_NOW;
  let monotonicMs = 0;
  return {
    getTimestamp: () => timestamp,
    getMonotonicMs: () => monotonicMs,
    elapseTime(durationMs: number) {
      timestamp += durationMs;
      monotonicMs += durationMs;
    },
    /** Changes `getTimestamp` but not `getMonotonicMs`, as setting the phone's clock does. */
    shiftWallClock(durationMs: number) {
      timestamp += durationMs;
    },
  };
}

function createFakeShareSheet(fileSystem: FileSystem) {
  const sharedFiles: OutputFile[] = [];
  return {
    sharedFiles,
    shareFiles: jest.fn(async (paths: readonly string[], mimeType: string) => {
      sharedFiles.push(
        ...(await Promise.all(
          paths.map(filePath => readOutputFile(fileSystem, filePath, mimeType)),
        )),
      );
      return true;
    }),
  };
}

function createFakeFilePicker(fileSystem: FileSystem) {
  const queuedFiles: PickedFile[] = [];
  const savedFiles: OutputFile[] = [];
  return {
    savedFiles,
    /** Adds a file to the next pick. With none queued, the pick is cancelled. */
    queueFile(name: string, content: string | Uint8Array) {
      queuedFiles.push(createFakePickedFile(fileSystem, name, new Blob([content])));
    },
    pickFiles: jest.fn(async () => queuedFiles.splice(0)),
    saveFile: jest.fn(async (filePath: string, mimeType: string) => {
      savedFiles.push(await readOutputFile(fileSystem, filePath, mimeType));
      return true;
    }),
  };
}

/** The "PDF" is the HTML itself, with one page per element of class `sheet`. */
async function printAsHtml(html: string) {
  return {
    bytes: new TextEncoder().encode(html),
    pageCount: html.match(/class="sheet[ "]/g)?.length ?? 0,
  };
}

export function createTestServices() {
  const faults: Faults = new Set();
  const clock = createFakeClock();
  const fileSystem = createFakeFileSystem(faults);
  const databaseDriver = createNodeDatabaseDriver(createTemporaryDirectory());
  registerCleanup(() => faults.clear());
  return {
    faults,
    clock,
    fileSystem,
    databaseDriver: injectDatabaseFaults(databaseDriver, faults),
    secureStore: createFakeSecureStore(faults),
    locationProvider: createFakeLocationProvider(clock, 'precise'),
    filePicker: createFakeFilePicker(fileSystem),
    shareSheet: createFakeShareSheet(fileSystem),
    pdfRenderer: createFakePdfRenderer(fileSystem, faults, printAsHtml),
    networkMonitor: createFakeNetworkMonitor(),
    deviceLocale: 'en-GB',
    MapView: null as Services['MapView'],
    DateTimePicker: FakeDateTimePicker,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
