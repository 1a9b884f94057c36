import type {Workbook} from 'exceljs';
import type {TFunction} from 'i18next';
import {ACTIVITY_ABBREVIATIONS} from '../../../domain/codes';
import type {LocalDate} from '../../../domain/dates';
import type {NamedIndicators} from '../../../domain/indicators/breakdowns';
import type {Indicators} from '../../../domain/indicators/computeIndicators';
import type {VisitFilter} from '../../../domain/indicators/VisitFilter';
import type {CellValue} from '../columns/Column';
import type {CellType} from './cellStyles';
import {createIndicatorColumns} from './indicatorColumns';
import {addTableWorksheet, appendTableRows, type WorksheetColumn} from './tableWorksheet';
import {writeCell} from './writeCell';

const LABEL_WIDTH = 42;
const NAME_WIDTH = 30;

/** The figures cover the whole export, also when its visits fill several workbooks. */
export interface ExportSummary {
  municipality: string;
  exportDate: LocalDate;
  workbookCount: number;
  filter: VisitFilter;
  indicators: Indicators;
  neighbourhoods: NamedIndicators[];
  agents: NamedIndicators[];
}

type SummaryLine = [label: string, value: CellValue, type?: CellType];

function listFilterLines(filter: VisitFilter, t: TFunction): SummaryLine[] {
  const {startDate, endDate, neighbourhood, cycle, activity, agentName} = filter;
  const noLimit = t('fileExport.summary.noLimit');
  return [
    [t('dashboard.period.startDate'), startDate ?? noLimit, startDate ? 'date' : 'text'],
    [t('dashboard.period.endDate'), endDate ?? noLimit, endDate ? 'date' : 'text'],
    [t('terms.neighbourhood'), neighbourhood ?? t('dashboard.filters.all.neighbourhood')],
    [t('terms.cycle'), cycle ? t('terms.cycleOfYear', cycle) : t('dashboard.filters.all.cycle')],
    [
      t('terms.activity'),
      activity ? ACTIVITY_ABBREVIATIONS[activity] : t('dashboard.filters.all.activity'),
    ],
    [t('terms.agent'), agentName ?? t('dashboard.filters.all.agent')],
  ];
}

function listSections(
  summary: ExportSummary,
  t: TFunction,
): Array<{title: string; lines: SummaryLine[]}> {
  const {indicators} = summary;
  return [
    {
      title: t('fileExport.summary.export'),
      lines: [
        [t('terms.municipality'), summary.municipality],
        [t('fileExport.summary.exportDate'), summary.exportDate, 'date'],
        [t('fileExport.summary.firstVisitDate'), indicators.firstVisitDate, 'date'],
        [t('fileExport.summary.lastVisitDate'), indicators.lastVisitDate, 'date'],
        [t('fileExport.summary.workbookCount'), summary.workbookCount, 'number'],
      ],
    },
    {title: t('fileExport.summary.filters'), lines: listFilterLines(summary.filter, t)},
    {
      title: t('fileExport.summary.indicators'),
      lines: createIndicatorColumns(t).map(({header, getValue, type}) => [
        header,
        getValue(indicators),
        type,
      ]),
    },
  ];
}

function addOverviewWorksheet(workbook: Workbook, summary: ExportSummary, t: TFunction): void {
  const worksheet = workbook.addWorksheet(t('fileExport.worksheets.summary'));
  worksheet.columns = [{width: LABEL_WIDTH}, {width: NAME_WIDTH}];
  for (const {title, lines} of listSections(summary, t)) {
    const titleRow = worksheet.addRow([]);
    writeCell(titleRow.getCell(1), title, 'header');
    worksheet.mergeCells(titleRow.number, 1, titleRow.number, 2);
    for (const [label, value, type = 'text'] of lines) {
      const cell = worksheet.addRow([label]).getCell(2);
      if (value !== null) {
        writeCell(cell, value, type);
        cell.style = {...cell.style, alignment: {horizontal: 'right', wrapText: true}};
      }
    }
    worksheet.addRow([]);
  }
}

function addGroupWorksheet(
  workbook: Workbook,
  grouping: 'neighbourhood' | 'agent',
  groups: readonly NamedIndicators[],
  t: TFunction,
): void {
  const columns: Array<WorksheetColumn<NamedIndicators>> = [
    {header: t(`terms.${grouping}`), type: 'text', width: NAME_WIDTH, getValue: row => row.name},
    ...createIndicatorColumns(t),
  ];
  const worksheet = addTableWorksheet(workbook, t(`fileExport.worksheets.${grouping}`), columns);
  appendTableRows(worksheet, columns, groups);
}

export function addSummaryWorksheets(
  workbook: Workbook,
  summary: ExportSummary,
  t: TFunction,
): void {
  addOverviewWorksheet(workbook, summary, t);
  addGroupWorksheet(workbook, 'neighbourhood', summary.neighbourhoods, t);
  addGroupWorksheet(workbook, 'agent', summary.agents, t);
}
