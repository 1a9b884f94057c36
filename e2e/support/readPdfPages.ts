import {execFileSync} from 'node:child_process';

/** Returns the text of each page. pdftotext ends every page with a form feed. */
export function readPdfPages(filePath: string) {
  const text = execFileSync('pdftotext', ['-layout', filePath, '-'], {encoding: 'utf8'});
  return text.split('\f').slice(0, -1);
}
