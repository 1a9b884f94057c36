import {generateDataset} from '../../dev/datasets/storeDataset';
import {createFakeFileSystem} from '../../dev/fakes/fakeFileSystem';
import type {ImportSource} from '../../src/domain/merge/ImportSource';
import {exportCsv} from '../../src/features/export/utils/exportVisits';
import {readBackup} from '../../src/formats/backup/readBackup';
import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {indexById} from '../../src/shared/utils/collections';
import {ignoreProgress} from '../../src/shared/utils/progress';
import {buildSettings, TEST_NOW, TEST_TODAY} from '../../test/factories';
import {createBackupText} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

function indexVisitRows({exportedRecords}: ImportSource) {
  const properties = indexById(exportedRecords.properties);
  const workDays = indexById(exportedRecords.workDays);
  return Object.fromEntries(
    exportedRecords.visits.map(visit => [
      visit.id,
      {visit, property: properties.get(visit.propertyId), workDay: workDays.get(visit.workDayId)},
    ]),
  );
}

it('reads the same visits, properties and work days from the CSV as from the backup', async () => {
  const database = await openTestDatabase(generateDataset('demo', 3, TEST_NOW));
  const fileSystem = createFakeFileSystem();
  const context = {database, fileSystem, settings: buildSettings(), today: TEST_TODAY};
  const [csvPath] = await exportCsv({...context, reportProgress: ignoreProgress}, {});

  const csvSource = await readCsv(await fileSystem.readText(csvPath));
  const backupSource = await readBackup(await createBackupText(database));

  expect(indexVisitRows(csvSource)).toEqual(indexVisitRows(backupSource));
});
