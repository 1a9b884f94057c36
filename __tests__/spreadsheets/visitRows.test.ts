import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {buildVisitCsv, readInvalidRows, readValidRecords} from '../../test/spreadsheetSupport';

describe('a visit row without merge data', () => {
  it('needs only the ten required columns', async () => {
    const {workDays, properties, visits} = await readValidRecords(buildVisitCsv({}));

    expect(workDays).toMatchObject([
      {date: '2027-03-08', activity: 'LI_T', cycle: 2, cycleYear: 2027, neighbourhood: 'Centro'},
    ]);
    expect(properties).toMatchObject([{block: '007', street: 'Rua São João', number: '10'}]);
    expect(visits).toMatchObject([
      {
        workDayId: workDays[0].id,
        propertyId: properties[0].id,
        visitType: 'NORMAL',
        pendingStatus: 'NONE',
        treatment: null,
      },
    ]);
  });

  it('is dated at the epoch, so that any edit wins over it', async () => {
    const {workDays, properties, visits} = await readValidRecords(buildVisitCsv({}));

    expect([workDays[0].updatedAt, properties[0].updatedAt, visits[0].updatedAt]).toEqual([
      0, 0, 0,
    ]);
  });

  it('joins a block and a number with their sequences', async () => {
    const text = buildVisitCsv({'Seq. quarteirão': '1', 'Seq. imóvel': '2'});

    const {properties} = await readValidRecords(text);

    expect(properties).toMatchObject([{block: '007/1', number: '10/2'}]);
  });

  it('has one sample for each tube, the positive ones first', async () => {
    const cells = {'Amostra inicial': '4', 'Amostra final': '6', 'Amostras positivas': '2'};

    const {visits} = await readValidRecords(buildVisitCsv(cells));

    expect(visits[0].samples).toMatchObject([
      {tubeStart: 4, tubeEnd: 4, isPositive: true},
      {tubeStart: 5, tubeEnd: 5, isPositive: true},
      {tubeStart: 6, tubeEnd: 6, isPositive: false},
    ]);
  });

  it('has no lab result when the positive samples are blank', async () => {
    const {visits} = await readValidRecords(buildVisitCsv({'Amostra inicial': '4'}));

    expect(visits[0].samples).toMatchObject([{isPositive: null, resultUpdatedAt: null}]);
  });

  it('gives its samples and its eliminated total to its only category', async () => {
    const cells = {B: '3', 'Depósitos eliminados': '2', 'Amostra inicial': '1'};

    const {visits} = await readValidRecords(buildVisitCsv(cells));

    expect(visits[0]).toMatchObject({
      depositCounts: [{category: 'B', inspectedCount: 3, eliminatedCount: 2}],
      samples: [{depositCategory: 'B'}],
    });
  });

  it('leaves the category of a sample open when it counts several', async () => {
    const cells = {Atividade: 'LIRAa', B: '1', C: '1', 'Amostra inicial': '1'};

    const {visits} = await readValidRecords(buildVisitCsv(cells));

    expect(visits[0].samples).toMatchObject([{depositCategory: null}]);
  });

  it('has no sample when every empty cell was filled with 0', async () => {
    const cells = {'Amostra inicial': '0', 'Amostra final': '0', Tubitos: '0'};

    const {visits} = await readValidRecords(buildVisitCsv(cells));

    expect(visits[0].samples).toEqual([]);
  });

  it('is marked as low accuracy past 50 m', async () => {
    const cells = {Latitude: '-25,313', Longitude: '-49.299', 'Precisão (m)': '51'};

    const {visits} = await readValidRecords(buildVisitCsv(cells));

    expect(visits).toMatchObject([{latitude: -25.313, longitude: -49.299, isLowAccuracy: true}]);
  });

  it.each([
    [{A2: '2', 'Eliminados A2': '3'}, 'Eliminados A2 | A2: more eliminated than inspected'],
    [{A2: '2', 'Depósitos eliminados': '3'}, 'Depósitos eliminados | A2: more eliminated than'],
    [
      {B: '1', C: '1', 'Depósitos eliminados': '1'},
      'Depósitos eliminados | This total does not say',
    ],
    [
      {B: '3', 'Eliminados B': '1', 'Depósitos eliminados': '2'},
      'Depósitos eliminados | The eliminated deposits of each category add up to 1',
    ],
    [{B: '1', 'Depósitos tratados': '2'}, 'Depósitos tratados | Deposits treated cannot exceed 1'],
    [{Pendência: 'F', B: '1'}, 'Pendência | A closed or refused visit cannot have deposits'],
    [
      {'Amostra inicial': '5', 'Amostra final': '4'},
      'Amostra final | The final tube cannot be lower',
    ],
    [
      {'Amostra inicial': '1', 'Amostra final': '9999999'},
      'Amostra final | A row can have at most 200',
    ],
    [
      {'Amostra inicial': '1', 'Amostra final': '3', Tubitos: '2'},
      'Tubitos | From the first sample',
    ],
    [{Tubitos: '2'}, 'Amostra inicial | This row has samples'],
    [{'Amostras positivas': '1'}, 'Amostra inicial | This row has samples'],
    [
      {'Amostra inicial': '1', 'Amostras positivas': '2'},
      'Amostras positivas | There are more positive',
    ],
    [{Latitude: '-25,3'}, 'Longitude | A location needs both'],
  ])('is listed as invalid with %j', async (cells, expected) => {
    expect(await readInvalidRows(buildVisitCsv(cells))).toEqual([
      expect.stringContaining(`2 | ${expected}`),
    ]);
  });
});

describe('several visit rows', () => {
  it('share a work day and a property whatever their case and accents', async () => {
    const text = buildVisitCsv(
      {},
      {
        Agente: 'ANA SOUZA',
        Quarteirão: '7',
        Logradouro: 'rua sao joao',
        'Hora de entrada': '15:00',
      },
    );

    const {workDays, properties, visits} = await readValidRecords(text);

    expect([workDays.length, properties.length, visits.length]).toEqual([1, 1, 2]);
  });

  it('are one visit when they are equal', async () => {
    const cells = {B: '1', 'Amostra inicial': '1'};

    const {visits} = await readValidRecords(buildVisitCsv(cells, cells));

    expect(visits).toHaveLength(1);
  });

  it('tell the s/n addresses of a work day apart by their order', async () => {
    const firstDay = {Número: 's/n'};
    const secondDay = {Número: 'S/N', Data: '09/03/2027'};

    const {properties, visits} = await readValidRecords(
      buildVisitCsv(firstDay, firstDay, secondDay),
    );

    expect(properties).toHaveLength(2);
    expect(visits[2].propertyId).toBe(visits[0].propertyId);
  });

  it('give a property the type of its latest visit', async () => {
    const text = buildVisitCsv(
      {'Tipo do imóvel': 'TB', Data: '08/01/2027'},
      {'Tipo do imóvel': 'R', Data: '08/05/2027'},
      {'Tipo do imóvel': 'TB', Data: '08/03/2027'},
    );

    expect((await readValidRecords(text)).properties).toMatchObject([{type: 'R'}]);
  });

  it.each([
    [{B: '1'}, {B: '2'}, 'B | Line 2 has the same visit with another value here.'],
    [
      {Município: 'Recife'},
      {Município: 'Olinda', Número: '12'},
      'Município | Line 2 has the same work day with another value here.',
    ],
    [
      {'Amostra inicial': '1', 'Amostra final': '3'},
      {'Amostra inicial': '3', Número: '12'},
      'Amostra inicial | Tube 3 is already used on this work day.',
    ],
  ])('conflict with %j and %j', async (firstCells, secondCells, expected) => {
    expect(await readInvalidRows(buildVisitCsv(firstCells, secondCells))).toEqual([
      `3 | ${expected}`,
    ]);
  });

  it('keep no work day or property of an invalid row', async () => {
    const text = buildVisitCsv({}, {Data: '09/03/2027', Número: '12', B: 'x'});

    const {workDays, properties, visits} = (await readCsv(text)).derivedRecords;

    expect([workDays.length, properties.length, visits.length]).toEqual([1, 1, 1]);
  });

  it.each([
    ['ana souza', 'Ana Souza'],
    ['Bruno Lima', null],
  ])('of Ana Souza and %s have the agent %s', async (secondAgent, expected) => {
    const source = await readCsv(buildVisitCsv({}, {Agente: secondAgent, Data: '09/03/2027'}));

    expect(source.agentName).toBe(expected);
  });
});
