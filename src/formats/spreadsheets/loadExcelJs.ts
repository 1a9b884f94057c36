const ASYNC_ITERATOR_SYMBOL = Symbol.for('Symbol.asyncIterator');

/**
 * Evaluates exceljs on first use, which keeps it out of start-up. This is the build without
 * polyfills: the package's default entry replaces the global Promise.
 */
export function loadExcelJs(): typeof import('exceljs') {
  // Hermes lacks this symbol, and without it exceljs cannot iterate the streams that it reads.
  if (!('asyncIterator' in Symbol)) {
    Object.assign(Symbol, {asyncIterator: ASYNC_ITERATOR_SYMBOL});
  }
  return require('exceljs/dist/exceljs.bare.min.js');
}
