import {isBackupOverdue} from '../../src/features/backup/utils/isBackupOverdue';
import {buildProperty, TEST_NOW} from '../../test/factories';
import {openTestDatabase} from '../../test/testDatabase';

const subtractDays = dayCount => TEST_NOW - dayCount * 24 * 60 * 60 * 1000;

it.each([
  ['work of 8 days ago and no backup', subtractDays(8), null, true],
  ['work of 6 days ago and no backup', subtractDays(6), null, false],
  ['old work that an old backup holds', subtractDays(30), subtractDays(20), false],
  ['old work after the last backup', subtractDays(8), subtractDays(20), true],
  ['a backup made with the clock a year ahead', subtractDays(8), subtractDays(-365), true],
  ['only imported spreadsheet rows', 0, null, false],
])('isBackupOverdue with %s', async (_title, updatedAt, lastBackupAt, isOverdue) => {
  const database = await openTestDatabase({properties: [buildProperty({updatedAt})]});

  expect(await isBackupOverdue(database, lastBackupAt, TEST_NOW)).toBe(isOverdue);
});
