import {z} from 'zod';
import {createBackupError} from './backupErrors';
import {BACKUP_FORMAT_MARKER, BACKUP_SCHEMA_VERSION, BACKUP_TABLE_NAMES} from './backupFormat';
import {isTimestamp} from './valueChecks';

const markerSchema = z.object({format: z.literal(BACKUP_FORMAT_MARKER)});
const newerVersionSchema = z.object({schemaVersion: z.int().gt(BACKUP_SCHEMA_VERSION)});

const envelopeSchema = z.object({
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: z.number().refine(isTimestamp),
  tables: z.record(
    z.enum(BACKUP_TABLE_NAMES),
    z.object({columns: z.array(z.string()), rows: z.custom<unknown[]>(Array.isArray)}),
  ),
});

/** A backup whose rows have not been checked yet. */
export type BackupEnvelope = z.output<typeof envelopeSchema>;

function parseJson(text: string): unknown {
  try {
    // trimStart also removes the byte order mark that an editor may have added.
    return JSON.parse(text.trimStart());
  } catch (error) {
    const cause = text.includes(BACKUP_FORMAT_MARKER) ? 'damaged' : 'notBackup';
    throw createBackupError(cause, String(error));
  }
}

export function parseEnvelope(text: string): BackupEnvelope {
  const content = parseJson(text);
  if (!markerSchema.safeParse(content).success) {
    throw createBackupError('notBackup', `format is not "${BACKUP_FORMAT_MARKER}"`);
  }
  if (newerVersionSchema.safeParse(content).success) {
    throw createBackupError('newerVersion', `schemaVersion is above ${BACKUP_SCHEMA_VERSION}`);
  }
  if (text.includes('\ufffd')) {
    throw createBackupError('damaged', 'the bytes are not valid UTF-8');
  }
  const result = envelopeSchema.safeParse(content);
  if (!result.success) {
    throw createBackupError('damaged', result.error.message);
  }
  return result.data;
}
