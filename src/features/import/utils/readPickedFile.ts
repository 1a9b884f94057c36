import {BYTES_PER_MEGABYTE, MAX_TEXT_FILE_BYTES, MAX_XLSX_FILE_BYTES} from '../../../config/limits';
import type {ImportSource} from '../../../domain/merge/ImportSource';
import {readBackup} from '../../../formats/backup/readBackup';
import {readCsv} from '../../../formats/spreadsheets/readCsv';
import {readXlsx} from '../../../formats/spreadsheets/readXlsx';
import type {ReadOptions} from '../../../formats/spreadsheets/table/TableFormat';
import type {PickedFile} from '../../../services/file-picker/FilePicker';
import type {FileSystem} from '../../../services/file-system/FileSystem';
import {getUserMessage, UserFacingError} from '../../../shared/utils/errors';
import {ignoreProgress, type ProgressReporter} from '../../../shared/utils/progress';

const XLSX_NAME_PATTERN = /\.xlsx$/i;
const CSV_NAME_PATTERN = /\.(csv|tsv|txt)$/i;
const JSON_NAME_PATTERN = /\.json$/i;
/** A messaging app can drop a file's extension, so the content also identifies a backup. */
const JSON_TEXT_PATTERN = /^\s*\{/;

interface PickedFileOptions extends ReadOptions {
  reportProgress?: ProgressReporter;
}

function assertFileSize(sizeBytes: number | null, limitBytes: number): void {
  if (sizeBytes !== null && sizeBytes > limitBytes) {
    throw new UserFacingError(`sizeBytes ${sizeBytes} is above limitBytes ${limitBytes}`, {
      key: 'fileImport.errors.tooLarge',
      values: {limitMb: limitBytes / BYTES_PER_MEGABYTE},
    });
  }
}

/** Rethrows an `error` with a known cause, such as a full disk, and reports any other as unreadable. */
function throwReadError(error: unknown): never {
  if (getUserMessage(error).key === 'common.errors.unexpected') {
    throw new UserFacingError(String(error), {key: 'fileImport.errors.unreadable'});
  }
  throw error;
}

async function readCachedCopy<Content>(
  fileSystem: FileSystem,
  file: PickedFile,
  limitBytes: number,
  readContent: (path: string) => Promise<Content>,
): Promise<Content> {
  assertFileSize(file.sizeBytes, limitBytes);
  const path = await file.copyToCache().catch(throwReadError);
  try {
    const sizeBytes = await fileSystem.getFileSize(path);
    assertFileSize(sizeBytes, limitBytes);
    if (sizeBytes === 0) {
      throw new UserFacingError('sizeBytes is 0', {key: 'fileImport.errors.empty'});
    }
    return await readContent(path).catch(throwReadError);
  } finally {
    await fileSystem.deletePath(path);
  }
}

/** Checks the size limit before it reads, and deletes its copy of the file. */
export function readPickedText(fileSystem: FileSystem, file: PickedFile): Promise<string> {
  return readCachedCopy(fileSystem, file, MAX_TEXT_FILE_BYTES, fileSystem.readText);
}

/** Reads a backup, a CSV or an XLSX file. Throws UserFacingError for a rejected file. */
export async function readPickedFile(
  fileSystem: FileSystem,
  file: PickedFile,
  {reportProgress = ignoreProgress, defaultBlock}: PickedFileOptions = {},
): Promise<ImportSource> {
  if (XLSX_NAME_PATTERN.test(file.name)) {
    const bytes = await readCachedCopy(fileSystem, file, MAX_XLSX_FILE_BYTES, fileSystem.readBytes);
    return readXlsx(bytes, reportProgress, {defaultBlock});
  }
  const text = await readPickedText(fileSystem, file);
  if (JSON_NAME_PATTERN.test(file.name) || JSON_TEXT_PATTERN.test(text)) {
    return readBackup(text, reportProgress);
  }
  // UTF-16 with no byte order mark decodes without errors, but with null characters.
  if (text.includes('\ufffd') || text.includes('\0')) {
    const cause = CSV_NAME_PATTERN.test(file.name) ? 'notUtf8' : 'unsupported';
    throw new UserFacingError('The bytes are not valid UTF-8', {key: `fileImport.errors.${cause}`});
  }
  return readCsv(text, reportProgress, {defaultBlock});
}
