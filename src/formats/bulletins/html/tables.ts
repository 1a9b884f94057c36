import {ROWS_PER_SHEET} from '../../../domain/bulletins/bulletinSheets';
import type {Language} from '../../../domain/codes';
import {formatDecimal} from '../../../i18n/numberFormats';
import {sumBy} from '../../../shared/utils/collections';
import {renderColumnWidths, type Panel} from './bands';
import {listLeafColumns, type CellValue, type Column, type ColumnNode} from './columns';
import {fitFigure, fitText} from './fitText';
import {buildMarkup, type Markup} from './markup';
import {BORDER_WIDTH} from './stylesheet';
import {renderTableHeader} from './tableHeader';

/** Holds two lines of the smallest text, and a border. */
export const MIN_ROW_HEIGHT = 17;

/** The borders and horizontal padding of a cell. */
const CELL_INSET = 3;

const BLANK_CELL = buildMarkup`<td></td>`;

interface Table {
  className: string;
  columns: readonly ColumnNode[];
  rowCount: number;
  rowHeight: number;
  /** The height of the last header row. */
  headingHeight: number;
  /** One label per total row. It spans the columns before the first one that has totals. */
  totalLabels: readonly string[];
}

function renderTable(table: Table, width: number, language: Language): Markup {
  const columns = listLeafColumns(table.columns);
  const widthPerWeight = width / sumBy(columns, column => column.weight);

  function renderCell(column: Column, value: CellValue = null): Markup {
    if (value === null || value === '') {
      return BLANK_CELL;
    }
    const cellWidth = column.weight * widthPerWeight - CELL_INSET;
    if (typeof value === 'number') {
      return buildMarkup`<td>${fitFigure(formatDecimal(value, language), cellWidth)}</td>`;
    }
    const text = fitText(value, {width: cellWidth, height: table.rowHeight - BORDER_WIDTH});
    return column.isLeftAligned
      ? buildMarkup`<td class="left">${text}</td>`
      : buildMarkup`<td>${text}</td>`;
  }

  const rows = Array.from({length: table.rowCount}, (_item, rowIndex) => {
    const cells = columns.map(column => renderCell(column, column.cells[rowIndex]));
    return buildMarkup`<tr style="height:${table.rowHeight}px">${cells}</tr>`;
  });
  const totalRows = table.totalLabels.map((label, rowIndex) => {
    const labelSpan = columns.findIndex(column => column.totals);
    const labelCell = buildMarkup`<td class="total-label" colspan="${labelSpan}">${label}</td>`;
    const cells = columns
      .slice(labelSpan)
      .map(column => renderCell(column, column.totals?.[rowIndex]));
    return buildMarkup`<tr class="totals" style="height:${table.rowHeight}px">${labelCell}${cells}</tr>`;
  });
  return buildMarkup`<table class="${table.className}">${renderColumnWidths(columns)}
${renderTableHeader(table.columns, table.headingHeight)}
<tbody>${rows}${totalRows}</tbody></table>`;
}

function createTablePanel(table: Table): Panel {
  return {
    weight: sumBy(listLeafColumns(table.columns), column => column.weight),
    renderContent: (width, language) => renderTable(table, width, language),
  };
}

/** The main table of a sheet. Unused rows print empty. */
export function createSheetGrid(
  columns: readonly ColumnNode[],
  layout: Pick<Table, 'rowHeight' | 'headingHeight' | 'totalLabels'>,
): Panel {
  return createTablePanel({...layout, className: 'grid', columns, rowCount: ROWS_PER_SHEET});
}

/** A titled table of totals, with as many rows as its longest column and at least one. */
export function createSummaryTable(
  title: string,
  columns: readonly Column[],
  rowHeight = MIN_ROW_HEIGHT,
): Panel {
  return createTablePanel({
    className: 'grid summary',
    columns: [{heading: title, columns}],
    rowCount: Math.max(1, ...columns.map(column => column.cells.length)),
    rowHeight,
    headingHeight: MIN_ROW_HEIGHT,
    totalLabels: [],
  });
}
