import {MAX_RESIDENT_COUNT} from '../../../config/limits';
import {splitSequence} from '../../../domain/addresses';
import type {Property} from '../../../domain/records';
import {PROPERTY_TYPE} from '../cells/codeCells';
import {allowBlank} from '../cells/emptyCells';
import {createIntegerFormat} from '../cells/numberCells';
import {OPTIONAL_TEXT, REQUIRED_TEXT} from '../cells/textCells';
import {defineColumn, type Column} from './Column';
import {defineCoordinateColumns} from './coordinateColumns';

export interface SpreadsheetPropertyRow {
  property: Property;
}

type PropertyColumns = Record<string, Column<SpreadsheetPropertyRow>>;

/** Returns `12/1` for 12 and sequence 1. Sequences start at 1, so other systems write 0 for none. */
export function joinSequence(base: string, sequence: string | null): string {
  return sequence === null || Number(sequence) === 0 ? base : `${base}/${sequence}`;
}

/** Splits `12/1` over two cells. Text that joinSequence would not restore stays whole. */
function splitIntoCells(text: string): {base: string; sequence: string | null} {
  if (!text.includes('/')) {
    return {base: text, sequence: null};
  }
  const parts = splitSequence(text);
  return joinSequence(parts.base, parts.sequence) === text ? parts : {base: text, sequence: null};
}

/** The columns that open the grid of the bulletin. */
export const ADDRESS_COLUMNS = {
  block: defineColumn('block', REQUIRED_TEXT, row => splitIntoCells(row.property.block).base, {
    synonyms: [
      'Quadra',
      'Quart.',
      'Qd.',
      'Nº do quarteirão',
      'Nº quarteirão',
      'Nº do quart.',
      'Nº quart.',
      'Nº da quadra',
    ],
  }),
  blockSequence: defineColumn(
    'blockSequence',
    OPTIONAL_TEXT,
    row => splitIntoCells(row.property.block).sequence,
  ),
  side: defineColumn('side', OPTIONAL_TEXT, row => row.property.side),
  street: defineColumn('street', REQUIRED_TEXT, row => row.property.street, {
    width: 36,
    synonyms: ['Rua', 'Endereço', 'Nome do logradouro', 'Address'],
  }),
  number: defineColumn('number', REQUIRED_TEXT, row => splitIntoCells(row.property.number).base, {
    synonyms: ['Nº', 'No.', 'Nr.', 'Nro.', 'Núm.', 'Nº do imóvel', 'Número do imóvel'],
  }),
  numberSequence: defineColumn(
    'numberSequence',
    OPTIONAL_TEXT,
    row => splitIntoCells(row.property.number).sequence,
  ),
  complement: defineColumn('complement', OPTIONAL_TEXT, row => row.property.complement, {
    width: 18,
    synonyms: ['Compl.'],
  }),
  propertyType: defineColumn('propertyType', PROPERTY_TYPE, row => row.property.type, {
    synonyms: ['Tipo', 'Tipo de imóvel', 'Tipo imóvel', 'Type'],
  }),
} satisfies PropertyColumns;

export const PROPERTY_COLUMNS = {
  neighbourhood: defineColumn('neighbourhood', REQUIRED_TEXT, row => row.property.neighbourhood, {
    width: 24,
    synonyms: ['Bairro', 'Bairro/Localidade', 'Localidade/Bairro', 'Neighborhood', 'Locality'],
  }),
  ...ADDRESS_COLUMNS,
  residentCount: defineColumn(
    'residentCount',
    allowBlank(createIntegerFormat(0, MAX_RESIDENT_COUNT)),
    row => row.property.residentCount,
    {synonyms: ['Nº de moradores', 'Habitantes', 'Nº de habitantes']},
  ),
  ...defineCoordinateColumns((row: SpreadsheetPropertyRow) => row.property),
} satisfies PropertyColumns;
