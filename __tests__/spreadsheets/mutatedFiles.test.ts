import fc from 'fast-check';
import {readBackup} from '../../src/formats/backup/readBackup';
import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {UserFacingError} from '../../src/shared/utils/errors';
import {buildDepositCount, buildSample, TEST_NOW} from '../../test/factories';
import {createBackupText, importSources} from '../../test/mergeSupport';
import {
  buildPropertyCsv,
  buildReadingCsv,
  buildVisitCsv,
  buildVisitRow,
  describeInvalidRows,
  formatVisitCsv,
} from '../../test/spreadsheetSupport';
import {openTestDatabase} from '../../test/testDatabase';

const FRAGMENTS = [
  '',
  ';',
  ',',
  '"',
  '\n',
  '\r',
  '-',
  '0',
  '7',
  '99999999',
  'null',
  '[',
  '🦟',
  "'=",
];
const INVALID_ROW_PATTERN = /^\d+ \| .+ \| [^{]+\.$/s;

const EXPORTED_FILE = formatVisitCsv(
  [
    buildVisitRow({
      property: {block: '007'},
      visit: {depositCounts: [buildDepositCount()], samples: [buildSample({isPositive: true})]},
    }),
    buildVisitRow({visit: {pendingStatus: 'CLOSED'}}),
  ],
  'pt-BR',
  [buildVisitRow({visit: {deletedAt: TEST_NOW}})],
);

/** Replaces up to three short ranges of `text` with fragments that have a meaning in a CSV. */
function generateMutations(text: string) {
  const edit = fc.tuple(fc.noBias(fc.nat(text.length)), fc.nat(3), fc.constantFrom(...FRAGMENTS));
  return fc
    .array(edit, {minLength: 1, maxLength: 3})
    .map(edits =>
      edits.reduce(
        (result, [index, length, fragment]) =>
          result.slice(0, index) + fragment + result.slice(index + length),
        text,
      ),
    );
}

/** Resolves no source when the file is rejected with a message. */
function readSources(text: string) {
  return readCsv(text).then(
    source => [source],
    error => {
      expect(error).toBeInstanceOf(UserFacingError);
      return [];
    },
  );
}

it.each([
  ['an export', EXPORTED_FILE],
  [
    'typed visits',
    buildVisitCsv(
      {B: '3', 'Depósitos eliminados': '1', 'Amostra inicial': '1', 'Amostra final': '2'},
      {Número: 's/n', 'Larvicida (g)': '0,5', Latitude: '-25,3', Longitude: '-49,2'},
    ),
  ],
  ['a property list', buildPropertyCsv({Moradores: '4'}, {Nº: 's/n', Tipo: 'TB'}, {Nº: '17'})],
  ['readings', buildReadingCsv({}, {'Data de coleta': '15/03/2027', Observação: 'Seca'})],
])('imports valid records from a mutation of %s, or gives a message', async (_kind, text) => {
  const database = await openTestDatabase();

  await fc.assert(
    fc.asyncProperty(generateMutations(text), async mutatedText => {
      const sources = await readSources(mutatedText);
      const messages = sources.flatMap(describeInvalidRows);

      await importSources(database, ...sources);

      expect(messages.filter(message => !INVALID_ROW_PATTERN.test(message))).toEqual([]);
    }),
    {seed: 7, numRuns: 60},
  );

  await expect(readBackup(await createBackupText(database))).resolves.toMatchObject({
    kind: 'BACKUP',
  });
});

it('takes no altered visit from an export that is cut at any point', async () => {
  const {visits} = (await readCsv(EXPORTED_FILE)).exportedRecords;

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(EXPORTED_FILE.length)), async length => {
      const sources = await readSources(EXPORTED_FILE.slice(0, length));

      const importedVisits = sources.flatMap(source => [
        ...source.exportedRecords.visits,
        ...source.derivedRecords.visits,
      ]);
      expect(visits).toEqual(expect.arrayContaining(importedVisits));
    }),
    {seed: 7, numRuns: 150},
  );
});
