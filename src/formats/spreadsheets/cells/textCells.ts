import {optionalTextSchema, requiredTextSchema} from '../../../domain/fieldSchemas';
import {normalizeText} from '../../../shared/utils/text';
import type {CellFormat} from '../columns/Column';
import {parseWithSchema} from './cellErrors';
import {rejectEmpty} from './emptyCells';

/** Includes text that already starts with apostrophes, so that escaping is reversible. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Adds the apostrophe that stops a spreadsheet program from evaluating `text` as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Removes the apostrophe of escapeFormula, and the decimals of a house number saved as `120.0`. */
function decodeText(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text.replace(/^(\d+)[.,]00?$/, '$1');
}

/** Returns the form in which headers and codes are compared: lower-case letters and digits. */
export function getLookupKey(text: string): string {
  return normalizeText(text).replace(/[^a-z0-9]/g, '');
}

export const OPTIONAL_TEXT: CellFormat<string | null> = {
  type: 'text',
  parse: text => parseWithSchema(optionalTextSchema, decodeText(text)),
};

export const REQUIRED_TEXT = rejectEmpty({
  type: 'text',
  parse: text => parseWithSchema(requiredTextSchema, decodeText(text)),
});
