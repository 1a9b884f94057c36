import type {
  Bulletin,
  DepositCount,
  Ovitrap,
  OvitrapReading,
  Property,
  Sample,
  Settings,
  Treatment,
  Visit,
  WorkDay,
} from '../records';

/** The settings that a backup holds. It excludes the PIN and the consents. */
export type PortableSettings = Pick<
  Settings,
  | 'municipality'
  | 'stateCode'
  | 'agentName'
  | 'agentCode'
  | 'defaultCycle'
  | 'language'
  | 'lastOpenedWorkDayId'
>;

/** One row of each table of a backup. */
export interface BackupRows {
  settings: PortableSettings;
  properties: Property;
  workDays: WorkDay;
  visits: Omit<Visit, 'depositCounts' | 'samples' | 'treatment'>;
  depositCounts: DepositCount & {visitId: string};
  samples: Sample & {visitId: string};
  treatments: Treatment & {visitId: string};
  ovitraps: Ovitrap;
  ovitrapReadings: OvitrapReading;
  bulletins: Bulletin;
}

export type BackupTableName = keyof BackupRows;

/** Passes each non-empty page of a table to `consumePage`, one page at a time. */
export type BackupTableReader = <Name extends BackupTableName>(
  tableName: Name,
  consumePage: (rows: Array<BackupRows[Name]>) => Promise<void>,
) => Promise<void>;
