import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {CancellationError} from '../../src/shared/utils/errors';
import {
  buildPropertyCsv,
  buildVisitCsv,
  getRejectionMessage,
  readInvalidRows,
  readValidRecords,
} from '../../test/spreadsheetSupport';

const HEADER = 'Localidade;Quarteirão;Logradouro;Número;Complemento';
const FIRST_ROW = 'Centro;007;Rua São João;10;"Fundos; casa ""B"""';
const SECOND_ROW = 'Centro;007;Rua São João;12;';
const CLEAN_FILE = `${HEADER}\r\n${FIRST_ROW}\r\n${SECOND_ROW}\r\n`;

function buildLongList(cells = {}) {
  return buildPropertyCsv(
    ...Array.from({length: 2000}, (_, index) => ({Nº: String(index), ...cells})),
  );
}

describe('a file as people save it', () => {
  it('reads a quoted cell that holds the delimiter and quotes', async () => {
    const {properties} = await readValidRecords(CLEAN_FILE);

    expect(properties).toMatchObject([
      {block: '007', street: 'Rua São João', number: '10', complement: 'Fundos; casa "B"'},
      {block: '007', street: 'Rua São João', number: '12', complement: null},
    ]);
  });

  it.each([
    ['commas', CLEAN_FILE.replace(/;(?! )/g, ',')],
    ['tabs', CLEAN_FILE.replace(/;(?! )/g, '\t')],
    ['LF line endings', CLEAN_FILE.replace(/\r/g, '')],
    ['CR line endings', CLEAN_FILE.replace(/\n/g, '')],
    ['mixed line endings', `${HEADER}\n${FIRST_ROW}\r${SECOND_ROW}\r\n`],
    ['no final line ending', CLEAN_FILE.trimEnd()],
    ['a byte order mark', `\ufeff${CLEAN_FILE}`],
    ['a byte order mark before a quote', CLEAN_FILE.replace('Localidade', '\ufeff"Localidade"')],
    ['title rows', `Prefeitura, Saúde\n\nBairro;Centro;Rua;Todas\n${CLEAN_FILE}`],
    ['a separator hint', `sep=;\r\n${CLEAN_FILE}`],
    ['empty rows', `\n${HEADER}\n\n${FIRST_ROW}\n;;;;\n \n${SECOND_ROW}\n;;;;;;;;\n\n`],
    ['padded cells', CLEAN_FILE.replace(/;(?! )/g, '  ; ')],
    ['a delimiter after each data row', `${HEADER}\n${FIRST_ROW};\n${SECOND_ROW};\n`],
    ['no trailing empty cells', CLEAN_FILE.replace('12;', '12')],
    ['an empty first column', `;${HEADER}\n;${FIRST_ROW}\n;${SECOND_ROW}\n`],
    ['a row of totals', `${CLEAN_FILE}TOTAL;;;2;\r\n`],
    ['house numbers saved with decimals', CLEAN_FILE.replace(/;(1\d);/g, ';$1.0;')],
    ['a dash in an empty cell', CLEAN_FILE.replace('12;', '12;-')],
    ['text written as a formula', CLEAN_FILE.replace(/007/g, '="007"')],
    ['a repeated header', `${HEADER}\n${FIRST_ROW}\n\ufeff${HEADER}\n${SECOND_ROW}\n`],
    ['English headers', CLEAN_FILE.replace(HEADER, 'Neighbourhood;Block;Street;Number;Complement')],
    ['synonyms', CLEAN_FILE.replace(HEADER, 'Bairro;Quadra;Endereço;Nº;Compl.')],
    ['headers in any case, without accents', CLEAN_FILE.replace('Quarteirão', ' QUARTEIRAO ')],
    [
      'columns in another order',
      'Complemento;Nº;Rua;Quadra;Bairro\n"Fundos; casa ""B""";10;Rua São João;007;Centro\n;12;Rua São João;007;Centro\n',
    ],
  ])('gives the same records with %s', async (_form, text) => {
    expect(await readValidRecords(text)).toEqual(await readValidRecords(CLEAN_FILE));
  });

  it('names the columns that it ignores', async () => {
    const source = await readCsv(buildPropertyCsv({CEP: '83501-000', Data: 'ontem'}));

    expect(source).toMatchObject({kind: 'PROPERTIES', ignoredColumns: ['CEP', 'Data']});
  });

  it('ignores a synonym when the column is also there under its own name', async () => {
    const source = await readCsv(buildPropertyCsv({Nº: '1', Número: '250'}));

    expect(source.ignoredColumns).toEqual(['Nº']);
    expect(source.derivedRecords.properties).toMatchObject([{number: '250'}]);
  });

  it('numbers lines as a spreadsheet program does', async () => {
    const text = `Title\n\n${HEADER}\nCentro;1;"Rua\nA";1;\n\nCentro;1;;2;\n`;

    expect(await readInvalidRows(text)).toEqual(['6 | Logradouro | This cell is empty.']);
  });
});

describe('a malformed file', () => {
  it.each([
    ['no known header', 'name,price\nsoap,3\n', /not a backup or a spreadsheet of visits/],
    ['no rows', `${HEADER}\n\n`, /has column names but no rows/],
    ['a repeated column', 'Bairro;Rua;Nº;Endereço\n', /Line 1 .* twice: "Rua" and "Endereço"/],
    ['a missing column', 'Bairro;Rua\nCentro;Rua A\n', /property list needs these columns: Número/],
    ['an open quote', `${HEADER}\n${SECOND_ROW}\nCentro;1;"Rua`, /on line 3 is never closed/],
    ['a misplaced quote', `${HEADER}\nCentro;1;"Rua" A;1;\n`, /Line 2 has a misplaced quotation/],
    [
      'thousands of invalid rows',
      HEADER + '\nx'.repeat(20_001),
      /20,000 rows .* line 2, column Quart/,
    ],
  ])('is rejected for %s', async (_cause, text, expectedMessage) => {
    expect(await getRejectionMessage(readCsv(text))).toMatch(expectedMessage);
  });

  it('is not taken for a property list when it has visits without their time', async () => {
    const text = buildVisitCsv({}).replace('Hora de entrada', 'Chegada');

    expect(await getRejectionMessage(readCsv(text))).toBe(
      'This spreadsheet of visits needs these columns: Hora de entrada.',
    );
  });

  it('has its last row listed when the file ends in the middle of it', async () => {
    const invalidRows = await readInvalidRows(`${HEADER}\n${FIRST_ROW}\nCentro;007;Rua São João;1`);

    expect(invalidRows).toEqual([expect.stringMatching(/^3 \| Número \| The file ends here/)]);
  });

  it('has a row listed when an unquoted delimiter shifts its cells', async () => {
    const invalidRows = await readInvalidRows(`${HEADER}\nCentro;7;Rua A; B;10;\n${SECOND_ROW}\n`);

    expect(invalidRows).toEqual([
      expect.stringMatching(/^2 \| .* more cells than there are columns/),
    ]);
  });
});

describe('a long file', () => {
  it('is read across line breaks in quoted cells', async () => {
    const {properties} = await readValidRecords(buildLongList({Complemento: 'a\r\nb\nc\rd'}));

    expect(properties).toHaveLength(2000);
    expect(new Set(properties.map(property => property.complement))).toEqual(new Set(['a b c d']));
  });

  it('keeps counting lines to its end', async () => {
    const invalidRows = await readInvalidRows(`${buildLongList()}Centro;3;;1\r\n`);

    expect(invalidRows).toEqual(['2002 | Rua | This cell is empty.']);
  });

  it('reports progress up to 1', async () => {
    const reportProgress = jest.fn().mockResolvedValue(undefined);

    await readCsv(buildLongList(), reportProgress);

    expect(reportProgress.mock.calls.length).toBeGreaterThan(3);
    expect(reportProgress).toHaveBeenLastCalledWith(1);
  });

  it('stops at the first report after Cancel', async () => {
    const reportProgress = jest.fn().mockRejectedValue(new CancellationError());

    await expect(readCsv(buildLongList(), reportProgress)).rejects.toThrow(CancellationError);

    expect(reportProgress).toHaveBeenCalledTimes(1);
  });
});
