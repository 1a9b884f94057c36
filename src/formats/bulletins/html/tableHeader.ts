import {groupBy} from '../../../shared/utils/collections';
import {listLeafColumns, type Column, type ColumnNode} from './columns';
import {wrapText} from './fitText';
import {buildMarkup, type Markup} from './markup';
import {BORDER_WIDTH, MIN_FONT_SIZE} from './stylesheet';

const GROUP_ROW_HEIGHT = 11;

interface HeaderCell {
  node: ColumnNode;
  rowIndex: number;
}

function listHeaderCells(nodes: readonly ColumnNode[], rowIndex: number): HeaderCell[] {
  return nodes.flatMap(node =>
    'columns' in node
      ? [{node, rowIndex}, ...listHeaderCells(node.columns, rowIndex + (node.rowSpan ?? 1))]
      : {node, rowIndex},
  );
}

function renderColumnHeading({heading, isRotated}: Column, height: number): Markup {
  if (isRotated) {
    return buildMarkup`<div class="anchor"><div class="rotated" style="width:${height}px">${heading}</div></div>`;
  }
  return wrapText(heading, height, MIN_FONT_SIZE);
}

/** Each group takes a row above its columns, and each column's heading extends to the last row. */
export function renderTableHeader(nodes: readonly ColumnNode[], lastRowHeight: number): Markup {
  const cellsByRowIndex = groupBy(listHeaderCells(nodes, 0), cell => cell.rowIndex);
  const lastRowIndex = Math.max(...cellsByRowIndex.keys());

  function renderCell({node, rowIndex}: HeaderCell): Markup {
    if ('columns' in node) {
      const columnCount = listLeafColumns(node.columns).length;
      return buildMarkup`<th colspan="${columnCount}" rowspan="${node.rowSpan ?? 1}">${node.heading}</th>`;
    }
    const groupRowCount = lastRowIndex - rowIndex;
    const height = groupRowCount * GROUP_ROW_HEIGHT + lastRowHeight - BORDER_WIDTH;
    return buildMarkup`<th rowspan="${groupRowCount + 1}">${renderColumnHeading(node, height)}</th>`;
  }

  const rows = Array.from({length: lastRowIndex + 1}, (_item, rowIndex) => {
    const height = rowIndex === lastRowIndex ? lastRowHeight : GROUP_ROW_HEIGHT;
    const cells = cellsByRowIndex.get(rowIndex) ?? [];
    return buildMarkup`<tr style="height:${height}px">${cells.map(renderCell)}</tr>`;
  });
  return buildMarkup`<thead>${rows}</thead>`;
}
