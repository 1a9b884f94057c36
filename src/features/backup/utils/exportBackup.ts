import {BYTES_PER_MEGABYTE, MAX_TEXT_FILE_BYTES} from '../../../config/limits';
import {createBackupTableReader} from '../../../database/repositories/backupRepository';
import {getSettings} from '../../../database/repositories/settingsRepository';
import type {Database} from '../../../database/tables';
import {runInTransaction} from '../../../database/transactions';
import {toLocalDate, toLocalTime, type Timestamp} from '../../../domain/dates';
import {createBackupError} from '../../../formats/backup/backupErrors';
import {writeBackup} from '../../../formats/backup/writeBackup';
import {createExportPath} from '../../../services/file-system/exportFiles';
import type {FileSystem} from '../../../services/file-system/FileSystem';
import {buildFileName} from '../../../shared/utils/fileNames';
import {ignoreProgress, type ProgressReporter} from '../../../shared/utils/progress';

/** Writes a backup into the cache and resolves its path. A failure leaves no partial file. */
export async function exportBackup(
  database: Database,
  fileSystem: FileSystem,
  now: Timestamp,
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<string> {
  const {agentName} = await getSettings(database);
  const nameParts = ['Tubito-backup', toLocalDate(now), toLocalTime(now), agentName];
  const path = await createExportPath(fileSystem, buildFileName(nameParts, 'json'));

  async function appendWithinLimit(text: string): Promise<void> {
    await fileSystem.appendText(path, text);
    if ((await fileSystem.getFileSize(path)) > MAX_TEXT_FILE_BYTES) {
      throw createBackupError('tooLarge', `the file exceeds ${MAX_TEXT_FILE_BYTES} bytes`, {
        limitMb: MAX_TEXT_FILE_BYTES / BYTES_PER_MEGABYTE,
      });
    }
  }

  try {
    await runInTransaction(database, async transaction => {
      const readTable = await createBackupTableReader(transaction, reportProgress);
      await writeBackup(readTable, appendWithinLimit, now);
    });
    return path;
  } catch (error) {
    await fileSystem.deletePath(path);
    throw error;
  }
}
