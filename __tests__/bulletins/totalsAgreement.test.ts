import Papa from 'papaparse';
import {createFakeFileSystem} from '../../dev/fakes/fakeFileSystem';
import {loadIndicators} from '../../src/database/repositories/indicatorRepository';
import type {Database} from '../../src/database/tables';
import {DEPOSIT_CATEGORIES} from '../../src/domain/codes';
import {getEpidemiologicalWeek} from '../../src/domain/dates';
import {sumQuantities} from '../../src/domain/totals/computeProductTotals';
import {preparePdf, type PdfRequest} from '../../src/features/bulletins/utils/preparePdf';
import {exportCsv} from '../../src/features/export/utils/exportVisits';
import {ignoreProgress} from '../../src/shared/utils/progress';
import {
  buildBulletinContent,
  buildLarvicideVisit,
  createPrintContext,
  repeatVisit,
  toSeedData,
} from '../../test/bulletinFixtures';
import {
  buildDepositCount,
  buildSample,
  buildSettings,
  buildTreatment,
  TEST_NOW,
  TEST_TODAY,
} from '../../test/factories';
import {readFormSheets} from '../../test/readFormSheets';
import {openTestDatabase} from '../../test/testDatabase';

function buildFindings(tubeStart: number, larvicideGrams: number) {
  return {
    depositCounts: [
      buildDepositCount({category: 'A2', inspectedCount: 4}),
      buildDepositCount({category: 'D1', inspectedCount: 70, eliminatedCount: 11}),
    ],
    samples: [buildSample({tubeStart, tubeEnd: tubeStart + 2, isPositive: true})],
    treatment: buildTreatment({
      larvicideProduct: 'Bti',
      larvicideGrams,
      treatedDepositCount: 4,
      adulticideProduct: 'Fludora',
      adulticideLoads: 0.25,
    }),
  };
}

const CONTENT = buildBulletinContent([
  buildFindings(1, 0.1),
  ...repeatVisit(20, buildLarvicideVisit('Natular', 0)),
  ...repeatVisit(3, {pendingStatus: 'CLOSED'}),
  {pendingStatus: 'REFUSED'},
  buildFindings(4, 0.2),
  {...buildFindings(7, 5), deletedAt: TEST_NOW},
]);

const EXPECTED_TOTALS = {
  inspectedPropertyCount: 22,
  closedVisitCount: 3,
  refusedVisitCount: 1,
  inspectedDepositCount: 148,
  eliminatedDepositCount: 22,
  tubeCount: 6,
  treatedDepositCount: 8,
  larvicideGrams: 0.3,
  adulticideLoads: 0.5,
};

async function printTables(database: Database, request: PdfRequest) {
  const {pdfDocument} = await preparePdf(database, request, createPrintContext());
  return readFormSheets(pdfDocument.html)[0].tables;
}

async function readBulletinTotals(database: Database) {
  const tables = await printTables(database, {kind: 'FAD01', workDayId: CONTENT.workDay.id});
  return {
    inspectedPropertyCount: Number(tables['No. of properties']['Insp.']),
    closedVisitCount: Number(tables['Pending and samples'].Closed),
    refusedVisitCount: Number(tables['Pending and samples'].Refused),
    inspectedDepositCount: Number(tables['Deposits inspected'].Total),
    eliminatedDepositCount: Number(tables.Deposits['Elim.']),
    tubeCount: Number(tables['Pending and samples'].Tubes),
    treatedDepositCount: Number(tables.Deposits['Treat.']),
    larvicideGrams: Number(tables['Larvicide (g)'].Bti),
    adulticideLoads: Number(tables['Adulticide (loads)'].Fludora),
  };
}

async function readWeeklySummaryTotals(database: Database) {
  const week = getEpidemiologicalWeek(TEST_TODAY);
  const tables = await printTables(database, {kind: 'FAD07', week, agentName: null});
  const boxes = Object.assign({}, ...Object.values(tables));
  return {
    inspectedPropertyCount: Number(boxes['[22] Inspected']),
    closedVisitCount: Number(boxes['[25] Closed']),
    refusedVisitCount: Number(boxes['[24] Refused']),
    inspectedDepositCount: Number(boxes['[34] Total']),
    eliminatedDepositCount: Number(boxes['[35] Deposits eliminated']),
    tubeCount: Number(boxes['[23] Samples collected']),
    treatedDepositCount: Number(boxes['[38] Deposits treated']),
    larvicideGrams: Number(boxes['[37] Quantity (grams)']),
    adulticideLoads: Number(boxes['[43] Quantity (loads)']),
  };
}

async function readExportTotals(database: Database) {
  const fileSystem = createFakeFileSystem();
  const context = {database, fileSystem, settings: buildSettings(), today: TEST_TODAY};
  const [path] = await exportCsv({...context, reportProgress: ignoreProgress}, {});
  const {data: rows} = Papa.parse<Record<string, string>>(await fileSystem.readText(path), {
    header: true,
    skipEmptyLines: true,
  });

  function sumColumns(...headers: string[]) {
    const cells = rows.flatMap(row => headers.map(header => row[header]));
    return sumQuantities(cells, Number);
  }

  return {
    inspectedPropertyCount: rows.filter(row => row['Property inspected'] === 'X').length,
    closedVisitCount: rows.filter(row => row.Pending === 'F').length,
    refusedVisitCount: rows.filter(row => row.Pending === 'R').length,
    inspectedDepositCount: sumColumns(...DEPOSIT_CATEGORIES),
    eliminatedDepositCount: sumColumns('Deposits eliminated'),
    tubeCount: sumColumns('Tubes'),
    treatedDepositCount: sumColumns('Deposits treated'),
    larvicideGrams: sumColumns('Larvicide (g)'),
    adulticideLoads: sumColumns('Adulticide (loads)'),
  };
}

it.each([
  ['bulletin', readBulletinTotals],
  ['weekly summary', readWeeklySummaryTotals],
  ['dashboard', (database: Database) => loadIndicators(database, {})],
  ['export', readExportTotals],
])('reports the same totals of a work day in the %s', async (_outputName, readTotals) => {
  const database = await openTestDatabase(toSeedData(CONTENT));

  expect(await readTotals(database)).toMatchObject(EXPECTED_TOTALS);
});
