import {NO_LOCATION} from '../src/domain/location';
import type {
  DepositCount,
  Ovitrap,
  OvitrapReading,
  Property,
  Sample,
  Settings,
  Treatment,
  Visit,
  WorkDay,
} from '../src/domain/records';
import {deriveReadingId} from '../src/domain/ovitraps/readingId';
import {createInitialSettings} from '../src/domain/settings';
import {generateId} from '../src/shared/utils/ids';

/** The fake clock starts on Tuesday 9 March 2027 at 09:42, local time. */
export const TEST_TODAY = '2027-03-09';
export const TEST_NOW = new Date(`${TEST_TODAY}T09:42`).getTime();

const RECORD_TIMESTAMP = new Date('2027-03-08T08:00').getTime();

function buildMergeFields() {
  return {id: generateId(), updatedAt: RECORD_TIMESTAMP, deletedAt: null};
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  const identification = {
    municipality: 'Vila Serena',
    agentName: 'Ana Souza',
    agentCode: '4471',
    defaultCycle: 2,
  };
  return {...createInitialSettings(identification, 'en'), ...overrides};
}

export function buildProperty(overrides: Partial<Property> = {}): Property {
  return {
    ...buildMergeFields(),
    ...NO_LOCATION,
    neighbourhood: 'Jardim Aurora',
    block: '12',
    side: '1',
    street: 'Rua das Acácias',
    number: '148',
    complement: null,
    type: 'R',
    residentCount: null,
    isActive: true,
    createdAt: RECORD_TIMESTAMP,
    ...overrides,
  };
}

export function buildWorkDay(overrides: Partial<WorkDay> = {}): WorkDay {
  return {
    ...buildMergeFields(),
    date: TEST_TODAY,
    activity: 'LI_T',
    cycle: 2,
    cycleYear: 2027,
    neighbourhood: 'Jardim Aurora',
    agentName: 'Ana Souza',
    agentCode: '4471',
    municipality: 'Vila Serena',
    localityCode: null,
    localityCategory: null,
    zone: null,
    localityType: null,
    isLocalityCompleted: null,
    stratum: null,
    completedBlocks: [],
    ...overrides,
  };
}

/** To store the visit, pass the `workDayId` and `propertyId` of stored records. */
export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    ...buildMergeFields(),
    ...NO_LOCATION,
    workDayId: generateId(),
    propertyId: generateId(),
    entryTime: '08:00',
    visitType: 'NORMAL',
    pendingStatus: 'NONE',
    createdAt: RECORD_TIMESTAMP,
    depositCounts: [],
    samples: [],
    treatment: null,
    ...overrides,
  };
}

export function buildDepositCount(overrides: Partial<DepositCount> = {}): DepositCount {
  return {category: 'B', inspectedCount: 1, eliminatedCount: 0, ...overrides};
}

export function buildSample(overrides: Partial<Sample> = {}): Sample {
  const {tubeStart = 1, isPositive = null} = overrides;
  const hasResult = isPositive !== null;
  return {
    id: generateId(),
    sampleNumber: String(tubeStart),
    tubeStart,
    tubeEnd: tubeStart,
    depositCategory: null,
    isPositive,
    hasAlbopictus: hasResult ? false : null,
    resultUpdatedAt: hasResult ? RECORD_TIMESTAMP : null,
    ...overrides,
  };
}

export function buildTreatment(overrides: Partial<Treatment> = {}): Treatment {
  return {
    larvicideProduct: null,
    larvicideGrams: 0,
    treatedDepositCount: 0,
    adulticideProduct: null,
    adulticideLoads: 0,
    ...overrides,
  };
}

export function buildOvitrap(overrides: Partial<Ovitrap> = {}): Ovitrap {
  return {
    ...buildMergeFields(),
    code: 'OV-001',
    propertyId: null,
    latitude: -19.9185,
    longitude: -43.9387,
    isActive: true,
    ...overrides,
  };
}

export function buildOvitrapReading(overrides: Partial<OvitrapReading> = {}): OvitrapReading {
  const {ovitrapId = generateId(), collectedOn = TEST_TODAY} = overrides;
  return {
    ...buildMergeFields(),
    id: deriveReadingId(ovitrapId, collectedOn),
    ovitrapId,
    installedOn: null,
    collectedOn,
    eggCount: 12,
    status: 'OK',
    ...overrides,
  };
}
