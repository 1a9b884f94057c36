import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {
  buildVisitCsv,
  getRejectionMessage,
  readInvalidRows,
  readValidRecords,
} from '../../test/spreadsheetSupport';

async function readVisitRow(cells: Record<string, string>) {
  const {workDays, properties, visits} = await readValidRecords(buildVisitCsv(cells));
  return {workDay: workDays[0], property: properties[0], visit: visits[0]};
}

describe('dates', () => {
  it.each([
    '8/3/2027',
    '08/03/27',
    '08-03-2027',
    '08.03.2027',
    '2027-03-08',
    '2027/03/08',
    '08/03/2027 00:00:00',
    '2027-03-08T00:00:00',
    '8-mar-27',
    '8 de março de 2027',
    'March 8, 2027',
  ])('reads %s as 8 March', async text => {
    const {workDay} = await readVisitRow({Data: text});

    expect(workDay.date).toBe('2027-03-08');
  });

  it.each(['31/02/2027', '2027-13-45', '08/03', '46454', '2027-03-08T01:00:00Z', 'ontem'])(
    'lists %s as not a date',
    async text => {
      expect(await readInvalidRows(buildVisitCsv({Data: text}))).toEqual([
        `2 | Data | "${text}" is not a date. Write it as day/month/year.`,
      ]);
    },
  );

  it('lists a year that the app cannot store', async () => {
    expect(await readInvalidRows(buildVisitCsv({Data: '08/03/1927'}))).toEqual([
      '2 | Data | "08/03/1927" is not between the years 2000 and 2099.',
    ]);
  });

  it('rejects a file that fits only month first', async () => {
    const text = buildVisitCsv({Data: '03/08/2027'}, {Data: '03/15/2027'});

    expect(await getRejectionMessage(readCsv(text))).toBe(
      'The dates in this file have the month first, as "03/15/2027" on line 3, column Data. Write them as day/month/year.',
    );
  });

  it('lists only the month-first row of a day-first file', async () => {
    const text = buildVisitCsv({Data: '15/03/2027'}, {Data: '03/16/2027'});

    expect(await readInvalidRows(text)).toEqual([expect.stringMatching(/^3 \| Data/)]);
  });
});

describe('times', () => {
  it.each([
    ['9:05', '09:05'],
    ['09:05:00', '09:05'],
    ['9h05', '09:05'],
    ['14h', '14:00'],
    ['1:05:00 PM', '13:05'],
    ['12:05 AM', '00:05'],
    ['12:05 PM', '12:05'],
  ])('reads %s as %s', async (text, expected) => {
    const {visit} = await readVisitRow({'Hora de entrada': text});

    expect(visit.entryTime).toBe(expected);
  });

  it.each(['24:00', '9:60', '9', '9,05', '13:05 PM'])('lists %s as not a time', async text => {
    expect(await readInvalidRows(buildVisitCsv({'Hora de entrada': text}))).toEqual([
      `2 | Hora de entrada | "${text}" is not a time. Write it as 09:05.`,
    ]);
  });
});

describe('numbers', () => {
  it.each([
    ['1,35', 1.35],
    ['1.35', 1.35],
    [',5', 0.5],
    ['0,100', 0.1],
    ['1.350,5', 1350.5],
    ['1,350.5', 1350.5],
  ])('reads %s grams as %d', async (text, expected) => {
    const {visit} = await readVisitRow({'Larvicida (g)': text});

    expect(visit.treatment?.larvicideGrams).toBe(expected);
  });

  it.each([
    ['03', 3],
    ['3,0', 3],
    ['1.200', 1200],
    ['1 000', 1000],
  ])('reads %s deposits as %d', async (text, expected) => {
    const {visit} = await readVisitRow({D1: text});

    expect(visit.depositCounts).toMatchObject([{inspectedCount: expected}]);
  });

  it('reads a dash as no deposits', async () => {
    const {visit} = await readVisitRow({D1: '-'});

    expect(visit.depositCounts).toEqual([]);
  });

  it('reads dashes as no samples and no treatment', async () => {
    const {visit} = await readVisitRow({'Amostra inicial': '-', Tubitos: '-', Larvicida: '--'});

    expect(visit).toMatchObject({samples: [], treatment: null});
  });

  it.each([
    ['Larvicida (g)', '1.350', '"1.350" could have a decimal mark or a thousands separator'],
    ['D1', '1,000', '"1,000" could have a decimal mark or a thousands separator'],
    ['Larvicida (g)', '1.2,3', '"1.2,3" is not a number'],
    ['Larvicida (g)', '0,125', 'Enter a number with up to 2 decimals'],
    ['D1', '2,5', 'Enter a whole number'],
    ['D1', '-1', '"-1" cannot be negative'],
    ['D1', '10000', 'Enter a number from 0 to 9999'],
    ['D1', '0x10', '"0x10" is not a number'],
    ['Latitude', '-25.313.404', '"-25.313.404" is not a number'],
    ['Latitude', '-25313404', 'Enter a number from -90 to 90'],
  ])('lists %s of %s', async (header, text, expectedCause) => {
    expect(await readInvalidRows(buildVisitCsv({[header]: text}))).toEqual([
      expect.stringContaining(`2 | ${header} | ${expectedCause}`),
    ]);
  });
});

describe('codes and words', () => {
  it.each([
    ['Atividade', '2', {workDay: {activity: 'LI_T'}}],
    ['Atividade', 'li + t', {workDay: {activity: 'LI_T'}}],
    ['Atividade', '4 - T', {workDay: {activity: 'T'}}],
    ['Atividade', 'LIRAA', {workDay: {activity: 'LIRAA'}}],
    ['Atividade', 'Delimitacao de foco', {workDay: {activity: 'DF'}}],
    ['Ciclo', '6º', {workDay: {cycle: 6, cycleYear: 2027}}],
    ['Ciclo', '06/2026', {workDay: {cycle: 6, cycleYear: 2026}}],
    ['Tipo do imóvel', 'tb', {property: {type: 'TB'}}],
    ['Tipo do imóvel', 'COMÉRCIO', {property: {type: 'C'}}],
    ['Tipo do imóvel', 'Outros', {property: {type: 'O'}}],
    ['Pendência', 'f', {visit: {pendingStatus: 'CLOSED'}}],
    ['Pendência', 'fechado', {visit: {pendingStatus: 'CLOSED'}}],
    ['Pendência', 'Closed', {visit: {pendingStatus: 'CLOSED'}}],
    ['Pendência', 'Recusa', {visit: {pendingStatus: 'REFUSED'}}],
    ['Visita', 'recuperação', {visit: {visitType: 'RECOVERY'}}],
  ])('reads %s of %s', async (header, text, expected) => {
    expect(await readVisitRow({[header]: text})).toMatchObject(expected);
  });

  it('lists an unknown code with the known ones', async () => {
    expect(await readInvalidRows(buildVisitCsv({'Tipo do imóvel': 'Igreja'}))).toEqual([
      '2 | Tipo do imóvel | "Igreja" is not one of R, C, TB, PE, O.',
    ]);
  });
});

describe('text', () => {
  it('lists text past the limit', async () => {
    expect(await readInvalidRows(buildVisitCsv({Logradouro: 'a'.repeat(201)}))).toEqual([
      '2 | Logradouro | Use at most 200 characters.',
    ]);
  });

  it.each([
    ['Quarteirão', '12/jan'],
    ['Número', '10/12/2027'],
    ['Número', '1,00E+02'],
    ['Número', '1E+02'],
    ['Logradouro', '#NOME?'],
  ])('lists %s that a spreadsheet program turned into %s', async (header, text) => {
    expect(await readInvalidRows(buildVisitCsv({[header]: text}))).toEqual([
      expect.stringContaining(`2 | ${header} | The spreadsheet program turned this value into`),
    ]);
  });
});
