/**
 * Evaluates exceljs on first use, which keeps it out of start-up. This is the build without
 * polyfills: the package's default entry replaces the global Promise.
 */
export function loadExcelJs(): typeof import('exceljs') {
  return require('exceljs/dist/exceljs.bare.min.js');
}
