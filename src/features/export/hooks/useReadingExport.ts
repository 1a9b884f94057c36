import type {AsyncAction} from '../../../shared/hooks/useAsyncAction';
import type {SpreadsheetFormat} from '../utils/ExportContext';
import {exportReadings} from '../utils/exportReadings';
import {useSpreadsheetExport} from './useSpreadsheetExport';

/** Shares every ovitrap reading, under the headers of Conta Ovos. */
export function useReadingExport(): AsyncAction<SpreadsheetFormat> {
  return useSpreadsheetExport('readings', exportReadings);
}
