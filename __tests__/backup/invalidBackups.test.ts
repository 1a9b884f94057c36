import fc from 'fast-check';
import {saveBulletin} from '../../src/database/repositories/bulletinRepository';
import {BACKUP_TABLE_NAMES} from '../../src/formats/backup/backupFormat';
import {readBackup} from '../../src/formats/backup/readBackup';
import {UserFacingError} from '../../src/shared/utils/errors';
import {
  buildDepositCount,
  buildOvitrap,
  buildOvitrapReading,
  buildSample,
  buildTreatment,
  TEST_NOW,
} from '../../test/factories';
import {buildVisitWithParents, createBackupText, importBackupText} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

let validText;

beforeAll(async () => {
  const {property, workDay, records} = buildVisitWithParents({
    depositCounts: [buildDepositCount()],
    samples: [buildSample({isPositive: true})],
    treatment: buildTreatment(),
  });
  const ovitrap = buildOvitrap({propertyId: property.id});
  const ovitrapReadings = [buildOvitrapReading({ovitrapId: ovitrap.id})];
  const database = await openTestDatabase({...records, ovitraps: [ovitrap], ovitrapReadings});
  const bulletin = {workDayId: workDay.id, kind: 'FAD01', generatedAt: TEST_NOW, contentHash: 'a'};
  await saveBulletin(database, bulletin);
  validText = await createBackupText(database);
});

function editBackup(applyEdit) {
  const backup = JSON.parse(validText);
  applyEdit(backup);
  return JSON.stringify(backup);
}

function readErrorKey(text) {
  return readBackup(text).catch(error => error.userMessage.key);
}

describe('readBackup', () => {
  it('accepts a byte order mark', async () => {
    expect(await readBackup(`\ufeff${validText}`)).toEqual(await readBackup(validText));
  });

  it.each([
    ['a truncated file', () => validText.slice(0, -40), 'damaged'],
    ['damaged bytes', () => validText.replace('á', '\ufffd'), 'damaged'],
    ['a missing table', () => editBackup(({tables}) => delete tables.samples), 'damaged'],
    ['no settings', () => editBackup(({tables}) => tables.settings.rows.pop()), 'damaged'],
    ["another app's JSON", () => '{"version": 1, "visits": []}', 'notBackup'],
    ['text that is not JSON', () => 'hello', 'notBackup'],
    ['a newer version', () => '{"format": "tubito-backup", "schemaVersion": 2}', 'newerVersion'],
    [
      'a repeated id',
      () => editBackup(({tables: {visits}}) => visits.rows.push(visits.rows[0])),
      'invalidRecord',
    ],
  ])('names the cause for %s', async (_title, buildText, cause) => {
    expect(await readErrorKey(buildText())).toBe(`backup.errors.${cause}`);
  });

  it.each([
    ['workDays', 'date', '2027-02-30', 'invalidRecord'],
    ['visits', 'entryTime', '25:00', 'invalidRecord'],
    ['visits', 'latitude', -19.9, 'invalidRecord'],
    ['depositCounts', 'inspectedCount', 10_000, 'invalidRecord'],
    ['depositCounts', 'eliminatedCount', 2, 'invalidRecord'],
    ['visits', 'propertyId', 'missing', 'brokenReference'],
    ['visits', 'workDayId', 'missing', 'brokenReference'],
    ['samples', 'visitId', 'missing', 'brokenReference'],
    ['ovitraps', 'propertyId', 'missing', 'brokenReference'],
    ['ovitrapReadings', 'ovitrapId', 'missing', 'brokenReference'],
    ['bulletins', 'workDayId', 'missing', 'brokenReference'],
  ])('refuses %s.%s = %j as %s', async (tableName, columnName, value, cause) => {
    const text = editBackup(({tables: {[tableName]: table}}) => {
      table.rows[0][table.columns.indexOf(columnName)] = value;
    });

    expect(await readErrorKey(text)).toBe(`backup.errors.${cause}`);
  });
});

describe('a mutated backup is imported or rejected with a message', () => {
  const valueArbitrary = fc.oneof(
    fc.jsonValue({maxDepth: 1}),
    fc.constantFrom(-1, 0, 0.5, 1e21, '', '0000-01-01', '__proto__', null, true),
  );
  const cellMutation = fc
    .tuple(fc.constantFrom(...BACKUP_TABLE_NAMES), fc.nat(), valueArbitrary)
    .map(([tableName, cellIndex, value]) =>
      editBackup(({tables: {[tableName]: table}}) => {
        table.rows[0][cellIndex % table.columns.length] = value;
      }),
    );
  const textMutation = fc
    .tuple(fc.noBias(fc.nat()), fc.nat(3), fc.constantFrom('', '0', '9', '-', 'e', ',', '"', ']'))
    .map(([position, removedCount, insertedText]) => {
      const index = position % validText.length;
      return validText.slice(0, index) + insertedText + validText.slice(index + removedCount);
    });

  it.each([
    ['with one value replaced', cellMutation],
    ['with a few characters replaced', textMutation],
  ])('%s', async (_title, textArbitrary) => {
    const database = await openTestDatabase({settings: null});

    await fc.assert(
      fc.asyncProperty(textArbitrary, async text => {
        const transaction = await database.startTransaction().execute();
        const unexpectedError = await importBackupText(transaction, text).then(
          () => null,
          error => (error instanceof UserFacingError ? null : error),
        );
        await transaction.rollback().execute();

        expect(unexpectedError).toBeNull();
      }),
      {seed: 4471, numRuns: 1000},
    );
  });
});
