import type {Language} from '../../domain/codes';
import type {Settings} from '../../domain/records';
import {
  createInitialSettings,
  identificationSchema,
  type IdentificationFormValues,
} from '../../domain/settings';
import {toSqlBoolean} from '../records/booleans';
import {upsertRows} from '../records/upsertRows';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';

/** Resolves null before first-run setup. */
export async function findSettings(database: Database): Promise<Settings | null> {
  const row = await database.selectFrom('settings').selectAll().executeTakeFirst();
  if (!row) {
    return null;
  }
  const {id: _id, ...settings} = row;
  return {
    ...settings,
    isBaseMapEnabled: row.isBaseMapEnabled === 1,
    hasSeenLocationReason: row.hasSeenLocationReason === 1,
  };
}

export async function getSettings(database: Database): Promise<Settings> {
  const settings = await findSettings(database);
  if (!settings) {
    throw new Error('The settings row does not exist before first-run setup');
  }
  return settings;
}

export function saveSettings(database: Database, settings: Settings): Promise<void> {
  return upsertRows(database, 'settings', [
    {
      ...settings,
      id: 1,
      isBaseMapEnabled: toSqlBoolean(settings.isBaseMapEnabled),
      hasSeenLocationReason: toSqlBoolean(settings.hasSeenLocationReason),
    },
  ]);
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return runInTransaction(database, async transaction =>
    saveSettings(transaction, {...(await getSettings(transaction)), ...changes}),
  );
}

export async function completeSetup(
  database: Database,
  values: IdentificationFormValues,
  language: Language,
): Promise<void> {
  await saveSettings(database, createInitialSettings(identificationSchema.parse(values), language));
}
