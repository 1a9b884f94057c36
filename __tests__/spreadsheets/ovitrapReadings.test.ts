import {LANGUAGES} from '../../src/domain/codes';
import {READING_COLUMNS} from '../../src/formats/spreadsheets/columns/readingColumns';
import {formatCsvHeader, formatCsvRows} from '../../src/formats/spreadsheets/csv/formatCsv';
import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {buildOvitrap, buildOvitrapReading} from '../../test/factories';
import {buildReadingCsv, readInvalidRows, readValidRecords} from '../../test/spreadsheetSupport';

describe('a Conta Ovos file', () => {
  it('is told from a property list even when it has addresses', async () => {
    const source = await readCsv(buildReadingCsv({Bairro: 'Centro', Rua: 'Rua A', Número: '1'}));

    expect(source).toMatchObject({
      kind: 'OVITRAP_READINGS',
      ignoredColumns: ['Bairro', 'Rua', 'Número'],
    });
  });

  it.each([
    ['Ovitrampa ou paleta desaparecida', 'LOST'],
    ['Ovitrampa ou paleta QUEBRADA', 'LOST'],
    ['Ovitrampa ou paleta removida', 'REMOVED'],
    ['Ovitrampa seca', 'DRY'],
    ['Casa fechada', 'CLOSED'],
    ['Na seção de hortifrúti', 'OK'],
    ['Sem observações', 'OK'],
    ['', 'OK'],
  ])('maps the note "%s" to %s', async (note, expected) => {
    const {ovitrapReadings} = await readValidRecords(buildReadingCsv({Ovos: '', Observação: note}));

    expect(ovitrapReadings).toMatchObject([{status: expected}]);
  });

  it.each([
    [{Ovos: '0'}, 0],
    [{Ovos: ''}, null],
    [{Ovos: '0', Observação: 'Casa fechada'}, null],
    [{Ovos: '7', Observação: 'Ovitrampa seca'}, 7],
  ])('reads %j as an egg count of %s', async (cells, expected) => {
    const {ovitrapReadings} = await readValidRecords(buildReadingCsv(cells));

    expect(ovitrapReadings).toMatchObject([{eggCount: expected}]);
  });

  it('reads a dash as no installation date', async () => {
    const {ovitrapReadings} = await readValidRecords(buildReadingCsv({'Data da instalação': '-'}));

    expect(ovitrapReadings).toMatchObject([{installedOn: null}]);
  });

  it('has one ovitrap for each code, where its latest reading was collected', async () => {
    const text = buildReadingCsv(
      {'Data de coleta': '2027-03-15', Latitude: '-8.06'},
      {'Data de coleta': '2027-03-08', 'Ovitrampa ID': 'ov-1'},
    );

    const {ovitraps, ovitrapReadings} = await readValidRecords(text);

    expect(ovitraps).toMatchObject([{code: 'OV-1', latitude: -8.06}]);
    expect(ovitrapReadings).toHaveLength(2);
  });

  it.each([
    [{Latitude: '', Longitude: ''}, 'Latitude | A location needs both a latitude and a longitude.'],
    [{Ovos: '100000'}, 'Ovos | Enter a number from 0 to 99999.'],
    [{Ovos: '-'}, 'Ovos | "-" is not a number.'],
    [{Observação: 'Casa fechada'}, 'Ovos | A lost ovitrap or a closed house cannot have eggs.'],
    [
      {'Data da instalação': '2027-03-09'},
      'Data da instalação | Installation cannot be after collection.',
    ],
  ])('lists a row with %j', async (cells, expected) => {
    expect(await readInvalidRows(buildReadingCsv(cells))).toEqual([`2 | ${expected}`]);
  });

  it('lists a second count for one ovitrap and date', async () => {
    expect(
      await readInvalidRows(buildReadingCsv({Ovos: '12'}, {Ovos: '12'}, {Ovos: '21'})),
    ).toEqual(['4 | Ovos | Line 3 has the same ovitrap and date with another value here.']);
  });
});

describe.each(LANGUAGES)('readings exported in %s', language => {
  it('have the Conta Ovos headers', () => {
    expect(formatCsvHeader(READING_COLUMNS, language)).toBe(
      '\ufeffOvitrampa ID;Latitude;Longitude;Data da instalação;Data de coleta;Ovos;Observação\r\n',
    );
  });

  it.each([
    {status: 'OK', eggCount: 0, installedOn: '2027-03-02'},
    {status: 'DRY', eggCount: 1200, installedOn: null},
    {status: 'REMOVED', eggCount: null, installedOn: null},
    {status: 'LOST', eggCount: null, installedOn: null},
    {status: 'CLOSED', eggCount: null, installedOn: null},
  ] as const)('import back with the status $status', async values => {
    const ovitrapValues = {code: '=OV; "1"', latitude: -19.918, longitude: -43.938};
    const rows = [{ovitrap: buildOvitrap(ovitrapValues), reading: buildOvitrapReading(values)}];
    const text =
      formatCsvHeader(READING_COLUMNS, language) + formatCsvRows(READING_COLUMNS, rows, language);

    expect(await readValidRecords(text)).toMatchObject({
      ovitraps: [ovitrapValues],
      ovitrapReadings: [{...values, collectedOn: '2027-03-09'}],
    });
  });
});
