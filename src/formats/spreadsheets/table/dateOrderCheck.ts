import type {Message} from '../../../i18n/messages';
import {memoizeByKey} from '../../../shared/utils/memoizeByKey';
import {detectDateOrder} from '../cells/dateCells';
import {createFileError} from '../fileErrors';
import {getColumnName, type TableHeader} from './findHeader';
import type {TableRow} from './TableRow';

interface DateOrderCheck {
  addRow(row: TableRow): void;
  /** Throws when a column has only month-first dates, since `03/08` would parse as 3 August. */
  assertDayFirst(): void;
}

export function createDateOrderCheck(header: TableHeader): DateOrderCheck {
  const getDateOrder = memoizeByKey(detectDateOrder);
  const columnStates = header.format.columns
    .filter(column => column.type === 'date')
    .map(column => ({column, isDayFirst: false, monthFirstCell: undefined as Message['values']}));
  return {
    addRow(row) {
      for (const state of columnStates) {
        const text = row.getText(state.column);
        const dateOrder = getDateOrder(text);
        if (dateOrder === 'DAY_FIRST') {
          state.isDayFirst = true;
        } else if (dateOrder === 'MONTH_FIRST' && !state.monthFirstCell) {
          const columnName = getColumnName(header, state.column);
          state.monthFirstCell = {text, lineNumber: row.lineNumber, columnName};
        }
      }
    },
    assertDayFirst() {
      for (const {isDayFirst, monthFirstCell} of columnStates) {
        if (monthFirstCell && !isDayFirst) {
          throw createFileError('monthFirstDates', monthFirstCell);
        }
      }
    },
  };
}
