import type {WorkbookModel, Worksheet} from 'exceljs';
import {BYTES_PER_MEGABYTE} from '../../../config/limits';
import {UserFacingError} from '../../../shared/utils/errors';
import {createFileError} from '../fileErrors';
import {loadExcelJs} from '../loadExcelJs';
import {getUncompressedSize} from './getUncompressedSize';

/** An item of WorkbookModel's `worksheets`, which exceljs wrongly types as Worksheet. */
interface ParsedWorksheet {
  rows?: unknown[];
  mergeCells?: string[] | null;
}

/** exceljs holds a whole workbook in memory, at about 20 times the size of its XML. */
const MAX_UNCOMPRESSED_BYTES = 16 * BYTES_PER_MEGABYTE;

const RANGE_PATTERN = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/;

/** Parses the XML of a workbook. Ranges stay text such as `A1:D9` until a Workbook takes it. */
async function parseModel(bytes: Uint8Array): Promise<WorkbookModel> {
  const workbook = new (loadExcelJs().Workbook)();
  // `load` ends by assigning `model`. A data property keeps that value and bypasses the setter.
  Object.defineProperty(workbook, 'model', {writable: true});
  await workbook.xlsx.load(new Uint8Array(bytes).buffer, {ignoreNodes: ['dataValidations']});
  return workbook.model;
}

/** Returns the first column of each merged range that spans several existing rows. */
function listVerticalMerges({rows = [], mergeCells}: ParsedWorksheet): string[] {
  return (mergeCells ?? []).flatMap(range => {
    const [, column, firstRow, lastRow] = RANGE_PATTERN.exec(range) ?? [];
    const rowCount = Number(lastRow) - Number(firstRow) + 1;
    return rowCount > 1 && rowCount <= rows.length
      ? `${column}${firstRow}:${column}${lastRow}`
      : [];
  });
}

/** Rejects with a UserFacingError when `bytes` is not a workbook, or is too large for a phone. */
export async function loadWorksheets(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    if (getUncompressedSize(bytes) > MAX_UNCOMPRESSED_BYTES) {
      throw createFileError('workbookTooLarge');
    }
    const model = await parseModel(bytes);
    // exceljs creates an object for each cell of a validated, named or merged range, and a range
    // of whole columns has millions.
    for (const worksheet of model.worksheets as unknown as ParsedWorksheet[]) {
      worksheet.mergeCells = listVerticalMerges(worksheet);
    }
    const workbook = new (loadExcelJs().Workbook)();
    workbook.model = {...model, definedNames: []};
    return workbook.worksheets;
  } catch (error) {
    throw error instanceof UserFacingError ? error : createFileError('unreadableWorkbook');
  }
}
