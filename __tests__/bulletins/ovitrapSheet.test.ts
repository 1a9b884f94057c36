import {getEpidemiologicalWeek} from '../../src/domain/dates';
import type {OvitrapReading} from '../../src/domain/records';
import {preparePdf} from '../../src/features/bulletins/utils/preparePdf';
import {createPrintContext} from '../../test/bulletinFixtures';
import {buildOvitrap, buildOvitrapReading, buildProperty, TEST_TODAY} from '../../test/factories';
import {readFormSheets} from '../../test/readFormSheets';
import {openTestDatabase} from '../../test/testDatabase';

/** Each reading belongs to an ovitrap of its own. */
async function printSheets(readings: Array<Partial<OvitrapReading>>) {
  const property = buildProperty();
  const ovitraps = readings.map((_reading, index) =>
    buildOvitrap({code: `OV-${index + 1}`, propertyId: property.id}),
  );
  const ovitrapReadings = readings.map((reading, index) =>
    buildOvitrapReading({...reading, ovitrapId: ovitraps[index].id}),
  );
  const database = await openTestDatabase({properties: [property], ovitraps, ovitrapReadings});
  const request = {kind: 'OVITRAPS', week: getEpidemiologicalWeek(TEST_TODAY)} as const;
  const {pdfDocument} = await preparePdf(database, request, createPrintContext());
  return readFormSheets(pdfDocument.html);
}

it('prints a reading with its address and coordinates', async () => {
  const [{rows}] = await printSheets([{installedOn: '2027-03-04', eggCount: 0}]);

  expect(rows[0].join('|')).toBe(
    '12|Rua das Acácias, 148|OV-1|04/03/2027|09/03/2027|0||-19.9185|-43.9387',
  );
});

it.each([
  ['LOST', '2'],
  ['REMOVED', '4'],
  ['DRY', '5'],
  ['CLOSED', '6'],
] as const)('prints a %s trap with no count and note %s', async (status, expectedCode) => {
  const [{rows}] = await printSheets([{status, eggCount: null}]);

  expect(rows[0].slice(5, 7)).toEqual(['', expectedCode]);
});

it('prints the indices of the whole week on a later sheet', async () => {
  const readings = [...Array(20).fill({eggCount: 5}), {eggCount: 0}, {eggCount: null}];

  const [, {fields}] = await printSheets(readings);

  expect(fields).toEqual({
    Municipality: 'Vila Serena',
    Agent: 'Ana Souza · 4471',
    'Epidemiological week': '10/2027',
    'Traps examined': '21',
    'Traps positive': '20',
    'No. of eggs': '100',
    'Ovitrap positivity index (IPO)': '95.2%',
    'Egg density index (IDO)': '5.0',
  });
});

it('refuses a week that has no reading', async () => {
  const printing = printSheets([{collectedOn: '2027-03-06'}]);

  await expect(printing).rejects.toMatchObject({
    userMessage: {key: 'bulletins.errors.noReadings', values: {weekNumber: 10}},
  });
});
