import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {buildReadingCsv, buildVisitCsv} from '../../test/spreadsheetSupport';
import {createTemporaryDirectory} from '../../test/testDatabase';

function writeTemporaryFile(name: string, text: string) {
  const filePath = path.join(createTemporaryDirectory(), name);
  fs.writeFileSync(filePath, text);
  return filePath;
}

function runImportCheck(...commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/importCheck.ts', ...commandArguments],
    {encoding: 'utf8'},
  );
}

it('prints the figures of several files for one neighbourhood', () => {
  const visits = buildVisitCsv(
    {B: '4', 'Amostra inicial': '1', 'Amostras positivas': '1'},
    {Número: '12'},
    {Localidade: 'Cachoeira'},
  );
  const filePaths = [
    writeTemporaryFile('visits.csv', visits),
    writeTemporaryFile('readings.csv', buildReadingCsv({Ovos: '0'})),
  ];

  const {stdout} = runImportCheck(...filePaths, '--neighbourhood', 'centro');

  expect(JSON.parse(stdout)).toMatchObject({
    propertyCount: 2,
    visitCount: 2,
    firstVisitDate: '2027-03-08',
    buildingInfestationIndex: 50,
    containerIndex: 25,
    readingCount: 1,
    eggDensityIndex: null,
  });
});

it('prints an invalid row to standard error and exits with 1', () => {
  const result = runImportCheck(writeTemporaryFile('visits.csv', buildVisitCsv({B: 'dois'})));

  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('visits.csv: Line 2, column B: "dois" is not a number.'),
  });
});
