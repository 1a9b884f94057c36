import type {ImportSource} from '../../domain/merge/ImportSource';
import {ignoreProgress, type ProgressReporter} from '../../shared/utils/progress';
import {markMisalignedRows} from './csv/markMisalignedRows';
import {parseBatches, parseLeadingRows} from './csv/parseCsv';
import {createFileError} from './fileErrors';
import {findHeader, type TableHeader} from './table/findHeader';
import {readTable} from './table/readTable';
import type {ReadOptions} from './table/TableFormat';
import type {RawRow} from './table/TableRow';

interface CsvDialect {
  delimiter: string;
  header: TableHeader;
  leadingRows: RawRow[];
}

const DELIMITERS = [';', ',', '\t'];

/** Selects the delimiter under which a leading row names the most columns. */
function detectDialect(text: string): CsvDialect {
  let dialect: CsvDialect | undefined;
  for (const delimiter of DELIMITERS) {
    const leadingRows = parseLeadingRows(text, delimiter);
    const header = findHeader(leadingRows);
    if (header && header.presentColumns.size > (dialect?.header.presentColumns.size ?? 0)) {
      dialect = {delimiter, header, leadingRows};
    }
  }
  if (!dialect) {
    throw createFileError('unknownHeaders');
  }
  return dialect;
}

/** Reads visits, a property list or ovitrap readings. Rejects with a UserFacingError. */
export async function readCsv(
  text: string,
  reportProgress: ProgressReporter = ignoreProgress,
  options: ReadOptions = {},
): Promise<ImportSource> {
  const {delimiter, header, leadingRows} = detectDialect(text);
  const batches = markMisalignedRows(parseBatches(text, delimiter), {
    header,
    leadingRows,
    hasFinalLineBreak: text.endsWith('\n') || text.endsWith('\r'),
  });
  return readTable(header, batches, reportProgress, options);
}
