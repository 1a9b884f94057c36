import {optionalTextSchema, requiredTextSchema} from '../../../domain/fieldSchemas';
import {normalizeText} from '../../../shared/utils/text';
import {parseWithSchema} from './cellErrors';
import {allowBlank, rejectEmpty} from './emptyCells';

/** Includes text that already starts with apostrophes, so that escaping is reversible. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Other systems export `="007"`, so that a spreadsheet program keeps the leading zeros. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
const ZERO_DECIMALS_PATTERN = /^(\d+)[.,]00?$/;

/** Adds the apostrophe that stops a spreadsheet program from evaluating `text` as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Reverses escapeFormula, and reads `="007"` as `007` and `120.0` as `120`. */
function decodeText(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text.replace(ZERO_DECIMALS_PATTERN, '$1').replace(TEXT_FORMULA_PATTERN, '$1');
}

/** Returns the form in which headers and codes are compared: lower-case letters and digits. */
export function getLookupKey(text: string): string {
  return normalizeText(text).replace(/[^a-z0-9]/g, '');
}

/** A stored `-` is not read as blank, because escapeFormula exports it as `'-`. */
export const OPTIONAL_TEXT = allowBlank({
  type: 'text',
  parse: text => parseWithSchema(optionalTextSchema, decodeText(text)),
});

export const REQUIRED_TEXT = rejectEmpty({
  type: 'text',
  parse: text => parseWithSchema(requiredTextSchema, decodeText(text)),
});
