import {BYTES_PER_MEGABYTE, MAX_TEXT_FILE_BYTES} from '../../../config/limits';
import {createBackupTableReader} from '../../../database/repositories/backupRepository';
import {getSettings} from '../../../database/repositories/settingsRepository';
import type {Database} from '../../../database/tables';
import {runInTransaction} from '../../../database/transactions';
import {toLocalDate, toLocalTime, type Timestamp} from '../../../domain/dates';
import {createBackupError} from '../../../formats/backup/backupErrors';
import {writeBackup} from '../../../formats/backup/writeBackup';
import {writeExportFiles} from '../../../services/file-system/exportFiles';
import type {FileSystem} from '../../../services/file-system/FileSystem';
import {buildFileName} from '../../../shared/utils/fileNames';
import {ignoreProgress, type ProgressReporter} from '../../../shared/utils/progress';

async function appendWithinLimit(
  fileSystem: FileSystem,
  path: string,
  text: string,
): Promise<void> {
  await fileSystem.appendText(path, text);
  if ((await fileSystem.getFileSize(path)) > MAX_TEXT_FILE_BYTES) {
    throw createBackupError('tooLarge', `the file exceeds ${MAX_TEXT_FILE_BYTES} bytes`, {
      limitMb: MAX_TEXT_FILE_BYTES / BYTES_PER_MEGABYTE,
    });
  }
}

/** Writes a backup into the cache and resolves its path. A failure leaves no partial file. */
export async function exportBackup(
  database: Database,
  fileSystem: FileSystem,
  now: Timestamp,
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<string> {
  const {agentName} = await getSettings(database);
  const nameParts = ['Tubito-backup', toLocalDate(now), toLocalTime(now), agentName];
  const [backupPath] = await writeExportFiles(
    fileSystem,
    [buildFileName(nameParts, 'json')],
    path =>
      runInTransaction(database, async transaction => {
        const readTable = await createBackupTableReader(transaction, reportProgress);
        await writeBackup(readTable, text => appendWithinLimit(fileSystem, path, text), now);
      }),
  );
  return backupPath;
}
