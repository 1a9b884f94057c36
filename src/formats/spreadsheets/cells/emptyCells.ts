import type {CellFormat} from '../columns/Column';
import {createCellError} from './cellErrors';

const BLANK_PATTERN = /^[-–—]*$/;

/** Whether `text` is empty or only dashes, which paper forms and accounting formats use for none. */
export function isBlankText(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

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

export function allowBlank<Value>(format: CellFormat<Value>): CellFormat<Value | null> {
  return {type: format.type, parse: text => (isBlankText(text) ? null : format.parse(text))};
}
