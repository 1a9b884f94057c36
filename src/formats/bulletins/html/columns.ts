/** A string is text, which may be cut. A number is a figure, which never is. Null prints blank. */
export type CellValue = string | number | null;

export interface Column {
  heading: string;
  /** The width relative to the other columns of the band. */
  weight: number;
  /** One value per row. */
  cells: readonly CellValue[];
  /** One value per total row. */
  totals?: readonly CellValue[];
  isRotated?: boolean;
  isLeftAligned?: boolean;
}

export interface ColumnGroup {
  heading: string;
  columns: readonly ColumnNode[];
  /** The number of header rows that the heading takes. Defaults to 1. */
  rowSpan?: number;
}

export type ColumnNode = Column | ColumnGroup;

export function listLeafColumns(nodes: readonly ColumnNode[]): Column[] {
  return nodes.flatMap(node => ('columns' in node ? listLeafColumns(node.columns) : node));
}

export function createColumn(
  heading: string,
  weight: number,
  cells: Column['cells'],
  totals?: Column['totals'],
): Column {
  return {heading, weight, cells, totals};
}

/** A narrow column whose heading reads upwards. */
export function createRotatedColumn(...parameters: Parameters<typeof createColumn>): Column {
  return {...createColumn(...parameters), isRotated: true};
}

export function createLeftAlignedColumn(...parameters: Parameters<typeof createColumn>): Column {
  return {...createColumn(...parameters), isLeftAligned: true};
}

/** Lists `items` in one cell. The heading has their count, which stays when a long list is cut. */
export function createListColumn(label: string, weight: number, items: readonly string[]): Column {
  const heading = items.length > 0 ? `${label} (${items.length})` : label;
  return createColumn(heading, weight, [items.join(', ')]);
}
