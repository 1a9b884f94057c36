import {Workbook} from 'exceljs';
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {before, it} from 'node:test';
import {findHermesExecutable} from '../../dev/hermesExecutables';
import {runMetroBundler} from '../../dev/runMetroBundler';
import {indexById} from '../../src/shared/utils/collections';
import {runScenario} from './scenario';

const BUNDLE_PATH = 'build/hermes/scenario.bundle';

let results: Awaited<ReturnType<typeof runScenario>>;

before(() => {
  runMetroBundler({
    platform: 'android',
    entryPath: 'test/hermes/index.js',
    bundlePath: BUNDLE_PATH,
  });
  const hermesPath = findHermesExecutable('hermes-engine-cli', 'hermes');
  const output = JSON.parse(
    execFileSync(hermesPath, ['-w', BUNDLE_PATH], {encoding: 'utf8', maxBuffer: Infinity}),
  );
  assert.equal(output.failure, undefined);
  results = output;
});

it('reads a CSV as a person typed it', () => {
  const {workDays, properties, visits} = results.typedCsvRecords;

  assert.deepEqual(
    [
      workDays[0].date,
      properties[0].block,
      properties[0].type,
      visits[0].entryTime,
      visits[0].treatment.larvicideGrams,
    ],
    ['2027-03-08', '007', 'R', '09:05', 0.5],
  );
});

it('reads back every visit of an exported CSV', () => {
  assert.deepEqual(indexById(results.exportedCsvRecords.visits), indexById(results.records.visits));
});

it('reads back every record of a backup', () => {
  assert.deepEqual(results.backupRecords, results.records);
});

it('writes a workbook with a header and one row per visit', async () => {
  const workbook = await new Workbook().xlsx.load(Buffer.from(results.xlsxBase64, 'base64'));

  assert.equal(workbook.getWorksheet('Visitas').rowCount, 101);
});

it('reads accented text from an XLSX property list', () => {
  assert.equal(results.xlsxProperties[0].street, 'Rua dos Ipês');
});

it('numbers the sheets of a FAD-01', () => {
  assert.deepEqual(results.forms.fad01.html.match(/Folha \d \/ \d/g), [
    'Folha 1 / 2',
    'Folha 2 / 2',
  ]);
});

it('builds the same four forms and content hash as Node', async () => {
  assert.deepEqual(results.forms, (await runScenario()).forms);
});
