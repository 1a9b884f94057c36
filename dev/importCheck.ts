import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {applyMergePlan} from '../src/database/merge/applyMergePlan';
import {planMerge} from '../src/database/merge/planMerge';
import {openDatabase} from '../src/database/openDatabase';
import {loadIndicators} from '../src/database/repositories/indicatorRepository';
import {listReadingsWithOvitraps} from '../src/database/repositories/ovitrapReadingRepository';
import {isInNeighbourhood} from '../src/database/repositories/propertyConditions';
import type {Database} from '../src/database/tables';
import type {ImportSource} from '../src/domain/merge/ImportSource';
import {computeOvitrapIndices} from '../src/domain/ovitraps/computeOvitrapIndices';
import {readPickedFile} from '../src/features/import/utils/readPickedFile';
import {translateMessage} from '../src/i18n/messages';
import {createTranslator} from '../src/i18n/translation';
import {UserFacingError} from '../src/shared/utils/errors';
import {createFakeFileSystem} from './fakes/fakeFileSystem';
import {createFakePickedFile} from './fakes/fakePickedFile';
import {createFakeSecureStore} from './fakes/fakeSecureStore';
import {createNodeDatabaseDriver} from './node/nodeDatabaseDriver';

const USAGE = 'Usage: npm run -s import:check -- FILE... [--neighbourhood NAME]';

/** The app asks the user for this when a property list has no block column. */
const DEFAULT_BLOCK = '1';

const t = createTranslator('en');

/** Throws an Error with the user's messages when the file is rejected or has invalid rows. */
async function readValidSource(filePath: string): Promise<ImportSource> {
  fs.accessSync(filePath);
  const fileName = path.basename(filePath);
  const fileSystem = createFakeFileSystem();
  const file = createFakePickedFile(fileSystem, fileName, await fs.openAsBlob(filePath));
  const source = await readPickedFile(fileSystem, file, {defaultBlock: DEFAULT_BLOCK}).catch(
    error => {
      throw error instanceof UserFacingError
        ? new Error(`${fileName}: ${translateMessage(t, error.userMessage)}`)
        : error;
    },
  );
  const messages = source.invalidRows.map(
    ({lineNumber, columnName, cause}) =>
      `${fileName}: Line ${lineNumber}, column ${columnName}: ${translateMessage(t, cause)}`,
  );
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
  return source;
}

async function countLiveRecords(
  database: Database,
  tableName: 'properties' | 'ovitraps',
  neighbourhood?: string,
): Promise<number> {
  const query = database
    .selectFrom(tableName)
    .select(({fn}) => fn.countAll<number>().as('recordCount'))
    .where('deletedAt', 'is', null);
  const filteredQuery = neighbourhood ? query.where(isInNeighbourhood(neighbourhood)) : query;
  return (await filteredQuery.executeTakeFirstOrThrow()).recordCount;
}

/** Ovitraps have no neighbourhood, so their figures are never filtered. */
async function loadFigures(
  database: Database,
  neighbourhood?: string,
): Promise<Record<string, string | number | null>> {
  const indicators = await loadIndicators(database, {neighbourhood});
  const readings = await listReadingsWithOvitraps(database);
  const ovitrapIndices = computeOvitrapIndices(readings);
  return {
    propertyCount: await countLiveRecords(database, 'properties', neighbourhood),
    visitCount: indicators.visitCount,
    firstVisitDate: indicators.firstVisitDate,
    inspectedPropertyCount: indicators.inspectedPropertyCount,
    positivePropertyCount: indicators.positivePropertyCount,
    closedVisitCount: indicators.closedVisitCount,
    refusedVisitCount: indicators.refusedVisitCount,
    inspectedDepositCount: indicators.inspectedDepositCount,
    positiveDepositCount: indicators.positiveDepositCount,
    larvicideGrams: indicators.larvicideGrams,
    buildingInfestationIndex: indicators.buildingInfestationIndex,
    breteauIndex: indicators.breteauIndex,
    containerIndex: indicators.containerIndex,
    ovitrapCount: await countLiveRecords(database, 'ovitraps'),
    readingCount: readings.length,
    eggCount: ovitrapIndices.eggCount,
    ovitrapPositivityIndex: ovitrapIndices.ovitrapPositivityIndex,
    eggDensityIndex: ovitrapIndices.eggDensityIndex,
  };
}

async function runImportCheck(): Promise<void> {
  const {values, positionals: filePaths} = parseArgs({
    options: {neighbourhood: {type: 'string'}},
    allowPositionals: true,
  });
  if (filePaths.length === 0) {
    throw new Error(USAGE);
  }
  const databaseDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tubito-import-check-'));
  const database = await openDatabase({
    databaseDriver: createNodeDatabaseDriver(databaseDirectory),
    secureStore: createFakeSecureStore(),
  });
  try {
    for (const filePath of filePaths) {
      const source = await readValidSource(filePath);
      await applyMergePlan(database, await planMerge(database, [source]));
    }
    console.log(JSON.stringify(await loadFigures(database, values.neighbourhood)));
  } finally {
    await database.destroy();
    fs.rmSync(databaseDirectory, {recursive: true});
  }
}

runImportCheck().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
