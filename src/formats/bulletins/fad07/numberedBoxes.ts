import {padToTwoDigits} from '../../padToTwoDigits';
import type {Panel} from '../html/bands';
import type {Column} from '../html/columns';
import {createSummaryTable} from '../html/tables';

/** Tall enough to be filled in by pen. */
export const BOX_HEIGHT = 22;

/** The office types the boxes into SisPNCD by their numbers. */
export function formatBoxLabel(boxNumber: number, label: string): string {
  return `[${padToTwoDigits(boxNumber)}] ${label}`;
}

export function numberColumns(firstBoxNumber: number, columns: readonly Column[]): Column[] {
  return columns.map((column, index) => ({
    ...column,
    heading: formatBoxLabel(firstBoxNumber + index, column.heading),
  }));
}

export function createBoxTable(
  title: string,
  firstBoxNumber: number,
  columns: readonly Column[],
): Panel {
  return createSummaryTable(title, numberColumns(firstBoxNumber, columns), BOX_HEIGHT);
}
