import type {Timestamp} from '../../domain/dates';
import type {BackupRows, BackupTableName, BackupTableReader} from '../../domain/merge/BackupRows';
import {createBackupError} from './backupErrors';
import {
  BACKUP_FORMAT_MARKER,
  BACKUP_SCHEMA_VERSION,
  BACKUP_TABLE_NAMES,
  BACKUP_TABLES,
} from './backupFormat';

type TextAppender = (text: string) => Promise<void>;

/** Import takes a literal U+FFFD as the sign of damaged bytes, so one in a user's text is escaped. */
function serializeRows(rows: unknown[][]): string {
  return JSON.stringify(rows)
    .slice(1, -1)
    .replace(/\ufffd/g, '\\ufffd');
}

async function writeTable<Name extends BackupTableName>(
  tableName: Name,
  readTable: BackupTableReader,
  appendText: TextAppender,
): Promise<void> {
  const {columns} = BACKUP_TABLES[tableName];
  const columnNames = Object.keys(columns) as Array<keyof BackupRows[Name] & string>;

  function listValues(row: BackupRows[Name]): unknown[] {
    return columnNames.map(columnName => {
      const value = row[columnName];
      if (!columns[columnName](value)) {
        throw createBackupError('notRestorable', `${tableName}.${columnName} is ${value}`);
      }
      return value;
    });
  }

  await appendText(`\n"${tableName}":{"columns":${JSON.stringify(columnNames)},"rows":[`);
  let separator = '';
  await readTable(tableName, async rows => {
    await appendText(`${separator}\n${serializeRows(rows.map(listValues))}`);
    separator = ',';
  });
}

/** Writes a backup in chunks of one page. Rejects at a value that readBackup would refuse. */
export async function writeBackup(
  readTable: BackupTableReader,
  appendText: TextAppender,
  exportedAt: Timestamp,
): Promise<void> {
  await appendText(
    `{"format":"${BACKUP_FORMAT_MARKER}","schemaVersion":${BACKUP_SCHEMA_VERSION},` +
      `"exportedAt":${exportedAt},"tables":{`,
  );
  for (const [tableIndex, tableName] of BACKUP_TABLE_NAMES.entries()) {
    await writeTable(tableName, readTable, appendText);
    await appendText(tableIndex < BACKUP_TABLE_NAMES.length - 1 ? ']},' : ']}}}\n');
  }
}
