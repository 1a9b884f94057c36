import {listReadingsWithOvitraps} from '../../../database/repositories/ovitrapReadingRepository';
import type {ReadingWithOvitrap} from '../../../domain/ovitraps/ReadingWithOvitrap';
import {
  READING_COLUMNS,
  type SpreadsheetReadingRow,
} from '../../../formats/spreadsheets/columns/readingColumns';
import {createTranslator} from '../../../i18n/translation';
import type {ExportContext, SpreadsheetFormat} from './ExportContext';
import {writeCsvFile, writeXlsxFiles, type ExportTable} from './writeSpreadsheets';

/** Resolves the paths to share, which are none when there is no reading. */
export async function exportReadings(
  context: ExportContext,
  format: SpreadsheetFormat,
): Promise<string[]> {
  const {database, settings, today} = context;
  const t = createTranslator(settings.language);
  const table: ExportTable<ReadingWithOvitrap, SpreadsheetReadingRow> = {
    title: t('fileExport.worksheets.readings'),
    fileNameParts: [today, settings.agentName],
    columns: READING_COLUMNS,
    items: await listReadingsWithOvitraps(database),
    loadRows: page => page.map(reading => ({reading, ovitrap: reading.ovitrap})),
  };
  return format === 'csv' ? writeCsvFile(context, table) : writeXlsxFiles(context, table);
}
