import {
  MAX_CYCLE,
  MAX_DEPOSIT_COUNT,
  MAX_EGG_COUNT,
  MAX_PRODUCT_QUANTITY,
  MAX_RESIDENT_COUNT,
  MAX_TUBE_NUMBER,
} from '../../config/limits';
import {
  ACTIVITIES,
  BULLETIN_KINDS,
  DEPOSIT_CATEGORIES,
  LANGUAGES,
  LOCALITY_TYPES,
  PENDING_STATUSES,
  PROPERTY_TYPES,
  READING_STATUSES,
  VISIT_TYPES,
} from '../../domain/codes';
import type {BackupRows, BackupTableName} from '../../domain/merge/BackupRows';
import type {RecordLocation} from '../../domain/records';
import {
  allowNull,
  createCodeCheck,
  createIntegerCheck,
  createListCheck,
  createRangeCheck,
  isBoolean,
  isDate,
  isId,
  isRequiredText,
  isText,
  isTime,
  isTimestamp,
  type ValueCheck,
} from './valueChecks';

export const BACKUP_FORMAT_MARKER = 'tubito-backup';
export const BACKUP_SCHEMA_VERSION = 1;

interface BackupTable<Row> {
  /** The columns that the file holds, in the order in which they are written. */
  columns: Record<keyof Row, ValueCheck>;
  /** Returns a value that no other row of the table has. */
  getKey(row: Row): string;
  /** Checks the rules that involve several columns. */
  isConsistent?(row: Row): boolean;
}

const isOptionalText = allowNull(isText);
const isLatitude = createRangeCheck(-90, 90);
const isLongitude = createRangeCheck(-180, 180);
const isCycle = createIntegerCheck(1, MAX_CYCLE);
const isDepositCount = createIntegerCheck(0, MAX_DEPOSIT_COUNT);
const isTubeNumber = createIntegerCheck(0, MAX_TUBE_NUMBER);
const isQuantity = createRangeCheck(0, MAX_PRODUCT_QUANTITY);

const MERGE_FIELD_CHECKS = {id: isId, updatedAt: isTimestamp, deletedAt: allowNull(isTimestamp)};

const LOCATION_FIELD_CHECKS = {
  latitude: allowNull(isLatitude),
  longitude: allowNull(isLongitude),
  gpsAccuracyM: allowNull(createRangeCheck(0, Number.MAX_VALUE)),
  isLowAccuracy: isBoolean,
};

function hasCoordinatePair({latitude, longitude}: RecordLocation): boolean {
  return (latitude === null) === (longitude === null);
}

export const BACKUP_TABLES: {[Name in BackupTableName]: BackupTable<BackupRows[Name]>} = {
  settings: {
    columns: {
      municipality: isRequiredText,
      stateCode: isOptionalText,
      agentName: isRequiredText,
      agentCode: isOptionalText,
      defaultCycle: isCycle,
      language: createCodeCheck(LANGUAGES),
      lastOpenedWorkDayId: allowNull(isId),
    },
    getKey: () => 'settings',
  },
  properties: {
    columns: {
      ...MERGE_FIELD_CHECKS,
      neighbourhood: isRequiredText,
      block: isRequiredText,
      side: isOptionalText,
      street: isRequiredText,
      number: isRequiredText,
      complement: isOptionalText,
      type: createCodeCheck(PROPERTY_TYPES),
      residentCount: allowNull(createIntegerCheck(0, MAX_RESIDENT_COUNT)),
      ...LOCATION_FIELD_CHECKS,
      isActive: isBoolean,
      createdAt: isTimestamp,
    },
    getKey: ({id}) => id,
    isConsistent: hasCoordinatePair,
  },
  workDays: {
    columns: {
      ...MERGE_FIELD_CHECKS,
      date: isDate,
      activity: createCodeCheck(ACTIVITIES),
      cycle: isCycle,
      cycleYear: createIntegerCheck(0, 9999),
      neighbourhood: isRequiredText,
      agentName: isRequiredText,
      agentCode: isOptionalText,
      municipality: isText,
      localityCode: isOptionalText,
      localityCategory: isOptionalText,
      zone: isOptionalText,
      localityType: allowNull(createCodeCheck(LOCALITY_TYPES)),
      isLocalityCompleted: allowNull(isBoolean),
      stratum: isOptionalText,
      completedBlocks: createListCheck(isText),
    },
    getKey: ({id}) => id,
  },
  visits: {
    columns: {
      ...MERGE_FIELD_CHECKS,
      workDayId: isId,
      propertyId: isId,
      entryTime: isTime,
      visitType: createCodeCheck(VISIT_TYPES),
      pendingStatus: createCodeCheck(PENDING_STATUSES),
      ...LOCATION_FIELD_CHECKS,
      createdAt: isTimestamp,
    },
    getKey: ({id}) => id,
    isConsistent: hasCoordinatePair,
  },
  depositCounts: {
    columns: {
      visitId: isId,
      category: createCodeCheck(DEPOSIT_CATEGORIES),
      inspectedCount: isDepositCount,
      eliminatedCount: isDepositCount,
    },
    getKey: ({visitId, category}) => `${visitId} ${category}`,
    isConsistent: ({inspectedCount, eliminatedCount}) => eliminatedCount <= inspectedCount,
  },
  samples: {
    columns: {
      id: isId,
      visitId: isId,
      sampleNumber: isText,
      tubeStart: isTubeNumber,
      tubeEnd: isTubeNumber,
      depositCategory: allowNull(createCodeCheck(DEPOSIT_CATEGORIES)),
      isPositive: allowNull(isBoolean),
      hasAlbopictus: allowNull(isBoolean),
      resultUpdatedAt: allowNull(isTimestamp),
    },
    getKey: ({id}) => id,
    isConsistent: ({tubeStart, tubeEnd}) => tubeStart <= tubeEnd,
  },
  treatments: {
    columns: {
      visitId: isId,
      larvicideProduct: isOptionalText,
      larvicideGrams: isQuantity,
      treatedDepositCount: isDepositCount,
      adulticideProduct: isOptionalText,
      adulticideLoads: isQuantity,
    },
    getKey: ({visitId}) => visitId,
  },
  ovitraps: {
    columns: {
      ...MERGE_FIELD_CHECKS,
      code: isRequiredText,
      propertyId: allowNull(isId),
      latitude: isLatitude,
      longitude: isLongitude,
      isActive: isBoolean,
    },
    getKey: ({id}) => id,
  },
  ovitrapReadings: {
    columns: {
      ...MERGE_FIELD_CHECKS,
      ovitrapId: isId,
      installedOn: allowNull(isDate),
      collectedOn: isDate,
      eggCount: allowNull(createIntegerCheck(0, MAX_EGG_COUNT)),
      status: createCodeCheck(READING_STATUSES),
    },
    getKey: ({id}) => id,
  },
  bulletins: {
    columns: {
      workDayId: isId,
      kind: createCodeCheck(BULLETIN_KINDS),
      generatedAt: isTimestamp,
      contentHash: isText,
    },
    getKey: ({workDayId, kind}) => `${workDayId} ${kind}`,
  },
};

export const BACKUP_TABLE_NAMES = Object.keys(BACKUP_TABLES) as BackupTableName[];
