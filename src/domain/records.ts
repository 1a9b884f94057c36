import type {
  Activity,
  BulletinKind,
  DepositCategory,
  Language,
  LocalityType,
  PendingStatus,
  PropertyType,
  ReadingStatus,
  VisitType,
} from './codes';
import type {LocalDate, LocalTime, Timestamp} from './dates';

/** A record that takes part in the merge. One with `deletedAt` set is a tombstone. */
export interface MergeableRecord {
  id: string;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface RecordLocation {
  latitude: number | null;
  longitude: number | null;
  gpsAccuracyM: number | null;
  isLowAccuracy: boolean;
}

export interface Address {
  neighbourhood: string;
  block: string;
  street: string;
  number: string;
  complement: string | null;
}

export interface Property extends MergeableRecord, Address, RecordLocation {
  side: string | null;
  type: PropertyType;
  residentCount: number | null;
  isActive: boolean;
  createdAt: Timestamp;
}

export interface WorkDay extends MergeableRecord {
  date: LocalDate;
  activity: Activity;
  cycle: number;
  cycleYear: number;
  neighbourhood: string;
  agentName: string;
  agentCode: string | null;
  municipality: string;
  localityCode: string | null;
  localityCategory: string | null;
  zone: string | null;
  localityType: LocalityType | null;
  isLocalityCompleted: boolean | null;
  stratum: string | null;
  completedBlocks: string[];
}

export interface DepositCount {
  category: DepositCategory;
  inspectedCount: number;
  eliminatedCount: number;
}

export interface Sample {
  id: string;
  sampleNumber: string;
  tubeStart: number;
  tubeEnd: number;
  depositCategory: DepositCategory | null;
  /** Whether the lab confirmed Aedes aegypti; null until there is a result. */
  isPositive: boolean | null;
  hasAlbopictus: boolean | null;
  resultUpdatedAt: Timestamp | null;
}

export interface Treatment {
  larvicideProduct: string | null;
  larvicideGrams: number;
  treatedDepositCount: number;
  adulticideProduct: string | null;
  adulticideLoads: number;
}

export interface Visit extends MergeableRecord, RecordLocation {
  workDayId: string;
  propertyId: string;
  entryTime: LocalTime;
  visitType: VisitType;
  pendingStatus: PendingStatus;
  createdAt: Timestamp;
  /** Only the categories with an inspected count above zero, in category order. */
  depositCounts: DepositCount[];
  /** In tube order. */
  samples: Sample[];
  treatment: Treatment | null;
}

export interface VisitWithProperty extends Visit {
  property: Property;
}

export interface Ovitrap extends MergeableRecord, Coordinates {
  code: string;
  propertyId: string | null;
  isActive: boolean;
}

export interface OvitrapReading extends MergeableRecord {
  ovitrapId: string;
  installedOn: LocalDate | null;
  collectedOn: LocalDate;
  /** Null when nothing could be counted, which is not the same as zero eggs. */
  eggCount: number | null;
  status: ReadingStatus;
}

export interface Bulletin {
  workDayId: string;
  kind: BulletinKind;
  generatedAt: Timestamp;
  contentHash: string;
}

export interface Settings {
  municipality: string;
  stateCode: string | null;
  agentName: string;
  agentCode: string | null;
  defaultCycle: number;
  language: Language;
  isBaseMapEnabled: boolean;
  hasSeenLocationReason: boolean;
  lastBackupAt: Timestamp | null;
  lastOpenedWorkDayId: string | null;
  pinHash: string | null;
  failedPinAttemptCount: number;
  /** The delay that must still run before the next PIN attempt. */
  pendingPinDelayMs: number;
}

export interface RecordSet {
  properties: Property[];
  workDays: WorkDay[];
  visits: Visit[];
  ovitraps: Ovitrap[];
  ovitrapReadings: OvitrapReading[];
}

export function createEmptyRecordSet(): RecordSet {
  return {properties: [], workDays: [], visits: [], ovitraps: [], ovitrapReadings: []};
}
