import {MAX_EGG_COUNT} from '../../../config/limits';
import type {Language, ReadingStatus} from '../../../domain/codes';
import type {Ovitrap, OvitrapReading} from '../../../domain/records';
import {normalizeText} from '../../../shared/utils/text';
import {DATE} from '../cells/dateCells';
import {allowBlank} from '../cells/emptyCells';
import {createIntegerFormat} from '../cells/numberCells';
import {REQUIRED_TEXT} from '../cells/textCells';
import {defineColumn, type CellFormat, type Column} from './Column';
import {defineCoordinateColumns} from './coordinateColumns';

export interface SpreadsheetReadingRow {
  reading: OvitrapReading;
  ovitrap: Ovitrap;
}

const STATUS_NOTES: Record<ReadingStatus, string> = {
  OK: 'Sem observações',
  LOST: 'Ovitrampa ou paleta desaparecida',
  REMOVED: 'Ovitrampa ou paleta removida',
  DRY: 'Ovitrampa seca',
  CLOSED: 'Casa fechada',
};

const STATUS_PATTERNS: ReadonlyArray<{status: ReadingStatus; pattern: RegExp}> = [
  {status: 'LOST', pattern: /desaparecida|quebrada|^(perdida|lost)$/},
  {status: 'REMOVED', pattern: /removida|^removed$/},
  {status: 'DRY', pattern: /\bsecas?\b|^dry$/},
  {status: 'CLOSED', pattern: /casa fechada|^(house )?closed$/},
];

const STATUS_NOTE: CellFormat<ReadingStatus> = {
  type: 'text',
  parse(text) {
    const note = normalizeText(text);
    return STATUS_PATTERNS.find(({pattern}) => pattern.test(note))?.status ?? 'OK';
  },
};

/** Conta Ovos exists only in Portuguese, so its headers do not follow the app language. */
function getContaOvosHeaders(header: string): Record<Language, string> {
  return {en: header, 'pt-BR': header};
}

export const CONTA_OVOS_COLUMNS = {
  code: defineColumn(getContaOvosHeaders('Ovitrampa ID'), REQUIRED_TEXT, row => row.ovitrap.code, {
    width: 18,
    synonyms: ['Ovitrampa', 'Ovitrap ID', 'Ovitrap'],
  }),
  ...defineCoordinateColumns((row: SpreadsheetReadingRow) => row.ovitrap),
  installedOn: defineColumn(
    getContaOvosHeaders('Data da instalação'),
    allowBlank(DATE),
    row => row.reading.installedOn,
    {width: 20, synonyms: ['Data de instalação', 'Installation date']},
  ),
  collectedOn: defineColumn(
    getContaOvosHeaders('Data de coleta'),
    DATE,
    row => row.reading.collectedOn,
    {width: 18, synonyms: ['Data da coleta', 'Collection date']},
  ),
  eggCount: defineColumn(
    getContaOvosHeaders('Ovos'),
    createIntegerFormat(0, MAX_EGG_COUNT),
    row => row.reading.eggCount,
    {synonyms: ['Nº de ovos', 'Eggs']},
  ),
  status: defineColumn(
    getContaOvosHeaders('Observação'),
    STATUS_NOTE,
    row => STATUS_NOTES[row.reading.status],
    {width: 34, synonyms: ['Observações', 'Obs.', 'Observation', 'Note', 'Notes']},
  ),
} satisfies Record<string, Column<SpreadsheetReadingRow>>;

export const READING_COLUMNS: ReadonlyArray<Column<SpreadsheetReadingRow>> =
  Object.values(CONTA_OVOS_COLUMNS);
