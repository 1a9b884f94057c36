import {upsertRecordSet} from '../../src/database/records/upsertRecordSet';
import {saveSettings} from '../../src/database/repositories/settingsRepository';
import type {Database} from '../../src/database/tables';
import type {Language} from '../../src/domain/codes';
import {toLocalDate, type Timestamp} from '../../src/domain/dates';
import type {RecordSet} from '../../src/domain/records';
import {createInitialSettings} from '../../src/domain/settings';
import {generateDemoDataset} from './generateDemoDataset';
import {DATASET_SIZES, generateScaledDataset} from './generateScaledDataset';
import {lengthenNames} from './lengthenNames';
import {createRandom} from './random';

export const DATASET_NAMES = ['empty', 'demo', 'long-names', 'agent', 'team', 'city'] as const;
export type DatasetName = (typeof DATASET_NAMES)[number];

/** In every dataset, the phone belongs to the agent with this code. */
const OWN_AGENT_CODE = '4471';
const LAST_BACKUP_AGE_MS = 2 * 24 * 60 * 60 * 1000;

interface DatasetOptions {
  name: DatasetName;
  seed: number;
  now: Timestamp;
  language: Language;
}

export function generateDataset(
  name: Exclude<DatasetName, 'empty'>,
  seed: number,
  now: Timestamp,
): RecordSet {
  const random = createRandom(seed);
  switch (name) {
    case 'demo':
      return generateDemoDataset(random, now);
    case 'long-names':
      return lengthenNames(generateDemoDataset(random, now));
    default:
      return generateScaledDataset(random, DATASET_SIZES[name], now);
  }
}

/** Fills an empty database with a dataset's records and settings. */
export async function storeDataset(
  database: Database,
  {name, seed, now, language}: DatasetOptions,
): Promise<void> {
  if (name === 'empty') {
    return;
  }
  const recordSet = generateDataset(name, seed, now);
  const today = toLocalDate(now);
  const {id, municipality, agentName, agentCode, cycle} = recordSet.workDays.find(
    workDay => workDay.agentCode === OWN_AGENT_CODE && workDay.date === today,
  )!;
  await upsertRecordSet(database, recordSet);
  await saveSettings(database, {
    ...createInitialSettings({municipality, agentName, agentCode, defaultCycle: cycle}, language),
    stateCode: 'MG',
    lastOpenedWorkDayId: id,
    lastBackupAt: now - LAST_BACKUP_AGE_MS,
  });
}
