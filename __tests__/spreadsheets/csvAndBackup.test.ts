import {generateDataset} from '../../dev/datasets/storeDataset';
import type {ImportSource} from '../../src/domain/merge/ImportSource';
import {readBackup} from '../../src/formats/backup/readBackup';
import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {indexById} from '../../src/shared/utils/collections';
import {TEST_NOW} from '../../test/factories';
import {createBackupText, createCsvText} from '../../test/mergeSupport';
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

  const csvSource = await readCsv(await createCsvText(database));
  const backupSource = await readBackup(await createBackupText(database));

  expect(indexVisitRows(csvSource)).toEqual(indexVisitRows(backupSource));
});
