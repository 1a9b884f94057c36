import type {Cell} from 'exceljs';
import {CELL_STYLES, type CellType} from './cellStyles';

const MINUTES_PER_DAY = 24 * 60;

function convertText(text: string, type: CellType): Cell['value'] {
  switch (type) {
    case 'date':
      // exceljs converts a Date by its UTC fields, so the device's time zone must not enter it.
      return new Date(`${text}T00:00:00Z`);
    case 'time':
      return (Number(text.slice(0, 2)) * 60 + Number(text.slice(3))) / MINUTES_PER_DAY;
    default:
      return text;
  }
}

/** Text is stored as a string, so `007` keeps its zeros and `=1+1` is not a formula. */
export function writeCell(cell: Cell, value: string | number, type: CellType): void {
  cell.value = typeof value === 'number' ? value : convertText(value, type);
  cell.style = CELL_STYLES[type];
}
