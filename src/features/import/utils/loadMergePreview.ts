import {BYTES_PER_MEGABYTE, MAX_TEXT_FILE_BYTES} from '../../../config/limits';
import {planMerge} from '../../../database/merge/planMerge';
import type {Database} from '../../../database/tables';
import type {ImportSource} from '../../../domain/merge/ImportSource';
import type {MergePlan} from '../../../domain/merge/MergePlan';
import {MissingBlockError} from '../../../formats/spreadsheets/MissingBlockError';
import type {Message} from '../../../i18n/messages';
import type {PickedFile} from '../../../services/file-picker/FilePicker';
import type {FileSystem} from '../../../services/file-system/FileSystem';
import {sumBy} from '../../../shared/utils/collections';
import {CancellationError, getUserMessage} from '../../../shared/utils/errors';
import {ignoreProgress, scaleProgress, type ProgressReporter} from '../../../shared/utils/progress';
import {readPickedFile} from './readPickedFile';

const READ_FRACTION = 0.7;

const BATCH_LIMIT_MESSAGE: Message = {
  key: 'fileImport.errors.batchTooLarge',
  values: {limitMb: MAX_TEXT_FILE_BYTES / BYTES_PER_MEGABYTE},
};

/** With neither `source` nor `rejection`, the file is unread or needs `defaultBlock`. */
export interface PreviewFile extends PickedFile {
  defaultBlock?: string;
  source?: ImportSource;
  rejection?: Message;
}

export interface MergePreview {
  files: PreviewFile[];
  /** Null while no file is readable, or one still needs its default block. */
  plan: MergePlan | null;
}

export function isAwaitingBlock({source, rejection}: PreviewFile): boolean {
  return !source && !rejection;
}

/** The files of one merge are in memory together, so the limit on one file also bounds their sum. */
function isOverBatchLimit({sizeBytes}: PreviewFile, earlierFiles: readonly PreviewFile[]): boolean {
  const usedBytes = sumBy(earlierFiles, file => (file.source ? (file.sizeBytes ?? 0) : 0));
  const fileBytes = sizeBytes ?? 0;
  return fileBytes <= MAX_TEXT_FILE_BYTES && usedBytes + fileBytes > MAX_TEXT_FILE_BYTES;
}

async function readPreviewFile(
  fileSystem: FileSystem,
  file: PreviewFile,
  reportProgress: ProgressReporter,
): Promise<PreviewFile> {
  try {
    await reportProgress(0);
    const {defaultBlock} = file;
    return {
      ...file,
      source: await readPickedFile(fileSystem, file, {defaultBlock, reportProgress}),
    };
  } catch (error) {
    if (error instanceof CancellationError) {
      throw error;
    }
    return error instanceof MissingBlockError ? file : {...file, rejection: getUserMessage(error)};
  }
}

/** Reads each of `inputFiles` that is still unread, and plans one merge of the readable ones. */
export async function loadMergePreview(
  database: Database,
  fileSystem: FileSystem,
  inputFiles: readonly PreviewFile[],
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<MergePreview> {
  const fileFraction = READ_FRACTION / inputFiles.length;
  const files: PreviewFile[] = [];
  for (const file of inputFiles) {
    if (file.source || file.rejection) {
      files.push(file);
    } else if (isOverBatchLimit(file, files)) {
      files.push({...file, rejection: BATCH_LIMIT_MESSAGE});
    } else {
      const start = files.length * fileFraction;
      const reportFileProgress = scaleProgress(reportProgress, start, start + fileFraction);
      files.push(await readPreviewFile(fileSystem, file, reportFileProgress));
    }
  }

  const sources = files.flatMap(({source}) => source ?? []);
  if (sources.length === 0 || files.some(isAwaitingBlock)) {
    return {files, plan: null};
  }
  const reportPlanProgress = scaleProgress(reportProgress, READ_FRACTION, 1);
  return {files, plan: await planMerge(database, sources, reportPlanProgress)};
}
