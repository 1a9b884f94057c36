import {
  listDeletedVisits,
  listExportedVisits,
  loadVisitRows,
  type VisitReference,
} from '../../../database/repositories/exportRepository';
import {
  loadIndicators,
  loadIndicatorsByAgent,
  loadIndicatorsByNeighbourhood,
} from '../../../database/repositories/indicatorRepository';
import {ACTIVITY_ABBREVIATIONS} from '../../../domain/codes';
import type {VisitFilter} from '../../../domain/indicators/VisitFilter';
import {
  VISIT_COLUMNS,
  type SpreadsheetVisitRow,
} from '../../../formats/spreadsheets/columns/visitColumns';
import {createVisitCsvColumns} from '../../../formats/spreadsheets/merge-data/visitCsvColumns';
import {
  addSummaryWorksheets,
  type ExportSummary,
} from '../../../formats/spreadsheets/xlsx-writer/summaryWorksheets';
import {createTranslator} from '../../../i18n/translation';
import type {ExportContext} from './ExportContext';
import {countWorkbooks, writeCsvFile, writeXlsxFiles, type ExportTable} from './writeSpreadsheets';

/** Lets the recipient tell apart two exports of one day. buildFileName drops the empty parts. */
function listFilterNameParts(filter: VisitFilter): string[] {
  const {neighbourhood = '', startDate = '', endDate = '', activity, cycle} = filter;
  return [
    neighbourhood,
    activity ? ACTIVITY_ABBREVIATIONS[activity] : '',
    cycle ? `${cycle.cycle}-${cycle.cycleYear}` : '',
    startDate,
    endDate,
  ];
}

async function loadVisitTable(
  {database, settings, today}: ExportContext,
  filter: VisitFilter,
): Promise<ExportTable<VisitReference, SpreadsheetVisitRow>> {
  const t = createTranslator(settings.language);
  return {
    title: t('fileExport.worksheets.visits'),
    fileNameParts: [today, ...listFilterNameParts(filter), filter.agentName ?? settings.agentName],
    columns: VISIT_COLUMNS,
    items: await listExportedVisits(database, filter),
    loadRows: page => loadVisitRows(database, page),
  };
}

/** Resolves the paths to share, which are none when no visit matches `filter`. */
export async function exportCsv(context: ExportContext, filter: VisitFilter): Promise<string[]> {
  const table = await loadVisitTable(context, filter);
  const deletedRows = await table.loadRows(await listDeletedVisits(context.database, filter));
  return writeCsvFile(context, {
    ...table,
    columns: createVisitCsvColumns(table.items, deletedRows),
  });
}

/** Resolves the paths to share, which are none when no visit matches `filter`. */
export async function exportXlsx(context: ExportContext, filter: VisitFilter): Promise<string[]> {
  const {database, settings} = context;
  const t = createTranslator(settings.language);
  const table = await loadVisitTable(context, filter);
  const summary: ExportSummary = {
    municipality: settings.municipality,
    exportDate: context.today,
    workbookCount: countWorkbooks(table.items.length),
    filter,
    indicators: await loadIndicators(database, filter),
    neighbourhoods: await loadIndicatorsByNeighbourhood(database, filter),
    agents: await loadIndicatorsByAgent(database, filter),
  };
  return writeXlsxFiles(context, table, workbook => addSummaryWorksheets(workbook, summary, t));
}
