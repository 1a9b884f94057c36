import type {Kysely} from 'kysely';
import type {Timestamp} from '../domain/dates';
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
} from '../domain/records';

export type SqlBoolean = 0 | 1;

type StoredValue<Value> = Value extends boolean ? SqlBoolean : Value;
type Stored<Fields> = {[Name in keyof Fields]: StoredValue<Fields[Name]>};

// Columns named `…Key` and `searchText` are derived on write, because SQLite folds only ASCII.

export interface PropertyRow extends Stored<Property> {
  neighbourhoodKey: string;
  blockKey: string;
  orderInBlockKey: string;
  addressKey: string;
  searchText: string;
}

export interface WorkDayRow extends Stored<Omit<WorkDay, 'completedBlocks'>> {
  completedBlocksJson: string;
  neighbourhoodKey: string;
  agentKey: string;
}

export interface VisitRow extends Stored<Omit<Visit, 'depositCounts' | 'samples' | 'treatment'>> {
  // Derived on write, so that the indicators need not look up the details of every visit.
  inspectedDepositCount: number;
  eliminatedDepositCount: number;
  hasSamples: SqlBoolean;
  hasTreatment: SqlBoolean;
}

export interface SampleRow extends Stored<Sample> {
  visitId: string;
}

export interface OvitrapRow extends Stored<Ovitrap> {
  codeKey: string;
}

export interface BulletinRow extends Bulletin {
  /** Cached hash of the work day's present content; null when it must be computed again. */
  currentContentHash: string | null;
}

export interface DraftRow {
  kind: 'VISIT' | 'PROPERTY';
  draftKey: string;
  contentJson: string;
  updatedAt: Timestamp;
}

interface SettingsRow extends Stored<Settings> {
  id: 1;
}

export interface Tables {
  properties: PropertyRow;
  workDays: WorkDayRow;
  visits: VisitRow;
  depositCounts: DepositCount & {visitId: string};
  samples: SampleRow;
  treatments: Treatment & {visitId: string};
  ovitraps: OvitrapRow;
  ovitrapReadings: OvitrapReading;
  bulletins: BulletinRow;
  drafts: DraftRow;
  settings: SettingsRow;
}

/** The database or an open transaction. Inside a transaction, the outer handle deadlocks. */
export type Database = Kysely<Tables>;
