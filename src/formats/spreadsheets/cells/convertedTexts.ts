import {MONTH_PREFIXES} from './dateCells';

// A spreadsheet program converts text that looks like a value: it saves block `007` as `7`, and
// house number `10-12` as a date.

const MONTH = `(${MONTH_PREFIXES.flat().join('|')})`;

const BOOLEAN = /true|false|verdadeiro|falso/;
const CURRENCY = /r?\$.*/;
const SCIENTIFIC_NUMBER = /\d([.,]\d+)?e\+\d+/;
const DAY_AND_MONTH_NAME = new RegExp(`\\d\\d?[-/]${MONTH}\\.?`);
const MONTH_NAME_AND_NUMBER = new RegExp(`${MONTH}\\S*[-/ ]\\d+`);
const DATE_WITH_FULL_YEAR = /\d{4}-\d\d-\d\d|\d\d?\/\d\d?\/20\d\d/;
const TIME = /\d+:\d\d.*/;
const PERCENTAGE = /[\d.,]+%/;
/** `(2)` is accounting notation for -2. */
const NEGATIVE_INTEGER = /-\d+/;
const FORMULA_ERROR = /#[a-z/0]+[!?]|#n\/[ad]/;
const NUMERIC_START = /[\d(.,].*/;

const NUMERIC_DATE_PATTERN = /^\d+[-/]\d+([-/]\d+)?$/;
const PLAIN_INTEGER_PATTERN = /^(0|[1-9]\d{0,8})$/;

function combinePatterns(...alternatives: RegExp[]): RegExp {
  return new RegExp(`^(${alternatives.map(pattern => pattern.source).join('|')})$`, 'i');
}

const CONVERTIBLE_PATTERN = combinePatterns(
  NUMERIC_START,
  CURRENCY,
  BOOLEAN,
  MONTH_NAME_AND_NUMBER,
);

const POSSIBLY_CONVERTED_PATTERN = combinePatterns(
  DAY_AND_MONTH_NAME,
  MONTH_NAME_AND_NUMBER,
  TIME,
  BOOLEAN,
  CURRENCY,
  PERCENTAGE,
  SCIENTIFIC_NUMBER,
  NEGATIVE_INTEGER,
);

const CONVERTED_ADDRESS_PATTERN = combinePatterns(
  DATE_WITH_FULL_YEAR,
  DAY_AND_MONTH_NAME,
  SCIENTIFIC_NUMBER,
  FORMULA_ERROR,
);

/** Whether a spreadsheet program could save `text` as another text. */
export function isConvertibleText(text: string): boolean {
  return CONVERTIBLE_PATTERN.test(text) && !PLAIN_INTEGER_PATTERN.test(text);
}

function parseNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Returns each integer in `text` without its century, so that 45 equals the year 1945. */
function listDateParts(text: string): number[] {
  return (text.match(/\d+/g) ?? []).map(digits => Number(digits) % 100);
}

/** Whether a spreadsheet program, not a person, changed `originalText` into `cellText`. */
export function isConversionOf(cellText: string, originalText: string): boolean {
  if (NUMERIC_DATE_PATTERN.test(cellText)) {
    const dateParts = listDateParts(cellText);
    return listDateParts(originalText).every(part => dateParts.includes(part));
  }
  if (!/^[\d.,]+$/.test(cellText)) {
    return POSSIBLY_CONVERTED_PATTERN.test(cellText);
  }
  const ungroupedText = originalText.replace(/[.,](?=\d{3}\b)/g, '');
  return cellText === ungroupedText || parseNumber(cellText) === parseNumber(originalText);
}

/** Whether `text` is a conversion that nobody would type as part of an address. */
export function isConvertedAddressText(text: string): boolean {
  return CONVERTED_ADDRESS_PATTERN.test(text);
}
