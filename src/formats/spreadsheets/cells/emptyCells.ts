import type {CellFormat} from '../columns/Column';
import {createCellError} from './cellErrors';

export function rejectEmpty<Value>(format: CellFormat<Value>): CellFormat<Value> {
  return {
    type: format.type,
    parse(text) {
      if (text === '') {
        throw createCellError('required', text);
      }
      return format.parse(text);
    },
  };
}

export function allowEmpty<Value>(format: CellFormat<Value>): CellFormat<Value | null> {
  return {type: format.type, parse: text => (text === '' ? null : format.parse(text))};
}
