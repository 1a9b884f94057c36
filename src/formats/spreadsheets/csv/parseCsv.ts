import Papa from 'papaparse';
import {createFileError} from '../fileErrors';
import {MAX_HEADER_LINE_NUMBER} from '../table/findHeader';
import type {RowBatch} from '../table/readTable';
import type {RawRow} from '../table/TableRow';

const BATCH_CHARACTER_COUNT = 8 * 1024;
const LEADING_CHARACTER_COUNT = 32 * 1024;

/** papaparse sees a quoted cell only when its quote directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) {
    return text;
  }
  return text.replace(new RegExp(`(^|[${delimiter}\n]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
}

function parseLines(text: string, delimiter: string): Papa.ParseResult<string[]> {
  const lines = removeSpacesBeforeQuotes(text.replace(/\r\n?/g, '\n'), delimiter);
  const terminatedLines = lines.endsWith('\n') ? lines : `${lines}\n`;
  // Without `newline`, papaparse detects it with a pattern that is very slow on Hermes.
  const result = Papa.parse<string[]>(terminatedLines, {delimiter, newline: '\n'});
  // The last row is the empty text after the final line break.
  result.data.pop();
  return result;
}

function numberRows(rows: string[][], firstLineNumber: number): RawRow[] {
  return rows.map((cells, index) => ({lineNumber: firstLineNumber + index, cells}));
}

/** Returns the index after the first line break at or after `startIndex`. */
function findLineEnd(text: string, startIndex: number): number {
  const lineBreakPattern = /\r\n?|\n/g;
  lineBreakPattern.lastIndex = startIndex;
  return lineBreakPattern.test(text) ? lineBreakPattern.lastIndex : text.length;
}

/** Returns the rows in which the header can be. Ignores quote errors: `delimiter` is a guess. */
export function parseLeadingRows(text: string, delimiter: string): RawRow[] {
  const {data} = parseLines(text.slice(0, LEADING_CHARACTER_COUNT), delimiter);
  return numberRows(data.slice(0, MAX_HEADER_LINE_NUMBER), 1);
}

/** Parses whole lines at a time. papaparse's own chunking recurses, and overflows a small stack. */
export function* parseBatches(text: string, delimiter: string): Generator<RowBatch> {
  let startIndex = 0;
  let firstLineNumber = 1;
  let characterCount = BATCH_CHARACTER_COUNT;
  while (startIndex < text.length) {
    const endIndex = findLineEnd(text, startIndex + characterCount);
    const {data, errors} = parseLines(text.slice(startIndex, endIndex), delimiter);
    const isQuoteOpen = errors[0]?.code === 'MissingQuotes';
    if (isQuoteOpen && endIndex < text.length) {
      // The batch ends at a line break inside a quoted cell.
      characterCount *= 2;
      continue;
    }
    if (errors.length > 0) {
      const lineNumber = firstLineNumber + (errors[0].row ?? 0);
      throw createFileError(isQuoteOpen ? 'unclosedQuote' : 'misplacedQuote', {lineNumber});
    }
    yield {rows: numberRows(data, firstLineNumber), completedFraction: endIndex / text.length};
    startIndex = endIndex;
    firstLineNumber += data.length;
    characterCount = BATCH_CHARACTER_COUNT;
  }
}
