import type {Style} from 'exceljs';

export type CellType = 'text' | 'number' | 'index' | 'date' | 'time' | 'header';

const HEADER_FILL_COLOR = 'FFE5E7EB';

/** exceljs caches a style by object identity, so cells must share these objects, not copy them. */
export const CELL_STYLES: Record<CellType, Partial<Style>> = {
  text: {},
  number: {},
  index: {numFmt: '0.0'},
  date: {numFmt: 'dd/mm/yyyy'},
  time: {numFmt: 'hh:mm'},
  header: {
    font: {name: 'Calibri', size: 11, bold: true},
    alignment: {vertical: 'middle', wrapText: true},
    fill: {type: 'pattern', pattern: 'solid', fgColor: {argb: HEADER_FILL_COLOR}},
  },
};
