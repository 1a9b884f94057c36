import type {Worksheet} from 'exceljs';
import {createFakeFileSystem} from '../dev/fakes/fakeFileSystem';
import type {Faults} from '../dev/fakes/faults';
import {loadExcelJs} from '../src/formats/spreadsheets/loadExcelJs';
import {ignoreProgress} from '../src/shared/utils/progress';
import {buildSettings, TEST_TODAY} from './factories';
import {openTestDatabase, type SeedData} from './testDatabase';

export async function createExportContext(seedData: SeedData, faults: Faults = new Set()) {
  return {
    database: await openTestDatabase(seedData),
    fileSystem: createFakeFileSystem(faults),
    settings: buildSettings(seedData.settings ?? {}),
    today: TEST_TODAY,
    reportProgress: ignoreProgress,
  };
}

export function parseWorkbook(bytes: Uint8Array) {
  return new (loadExcelJs().Workbook)().xlsx.load(bytes);
}

/** Returns each row as an object whose keys are the headers. An empty cell has no key. */
export function readWorksheetRows(worksheet: Worksheet) {
  const [headers, ...rows] = worksheet.getSheetValues().slice(1) as unknown[][];
  return rows.map(row =>
    Object.fromEntries(row.flatMap((value, index) => [[headers[index], value]])),
  );
}
