import type {Workbook} from 'exceljs';
import {loadExcelJs} from '../loadExcelJs';

const AUTHOR = 'Tubito';

/** Compression runs in JavaScript, where the default level takes several times as long. */
const FASTEST_COMPRESSION_LEVEL = 1;

export function createWorkbook(): Workbook {
  const workbook = new (loadExcelJs().Workbook)();
  workbook.creator = AUTHOR;
  workbook.lastModifiedBy = AUTHOR;
  return workbook;
}

export async function serializeWorkbook(workbook: Workbook): Promise<Uint8Array> {
  const zip = {compressionOptions: {level: FASTEST_COMPRESSION_LEVEL}};
  return new Uint8Array(await workbook.xlsx.writeBuffer({zip}));
}
