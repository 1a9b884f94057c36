import {
  DEPOSIT_CATEGORIES,
  type DepositCategory,
  type PendingStatus,
  type VisitType,
} from '../../src/domain/codes';
import {toLocalTime, type Timestamp} from '../../src/domain/dates';
import type {
  DepositCount,
  Property,
  Sample,
  Treatment,
  Visit,
  WorkDay,
} from '../../src/domain/records';
import type {Random} from './random';

const DEPOSIT_PROBABILITIES: Record<DepositCategory, number> = {
  A1: 0.3,
  A2: 0.35,
  B: 0.55,
  C: 0.2,
  D1: 0.08,
  D2: 0.3,
  E: 0.05,
};
const LAB_DELAY_MS = 24 * 60 * 60 * 1000;

interface VisitPlan {
  workDay: WorkDay;
  property: Property;
  visitType: VisitType;
  createdAt: Timestamp;
  nextTubeNumber: number;
  sampleProbability: number;
  hasLabResults: boolean;
}

function drawPendingStatus(random: Random): PendingStatus {
  if (random.drawBoolean(0.8)) {
    return 'NONE';
  }
  return random.drawBoolean(0.88) ? 'CLOSED' : 'REFUSED';
}

function drawDepositCounts(random: Random): DepositCount[] {
  return DEPOSIT_CATEGORIES.filter(category =>
    random.drawBoolean(DEPOSIT_PROBABILITIES[category]),
  ).map(category => {
    const isRemovable = category === 'B' || category === 'D2';
    const inspectedCount = random.drawInteger(1, isRemovable ? 5 : 2);
    return {
      category,
      inspectedCount,
      eliminatedCount: isRemovable ? random.drawInteger(0, inspectedCount) : 0,
    };
  });
}

function drawSample(random: Random, plan: VisitPlan, depositCounts: DepositCount[]): Sample {
  const {createdAt, hasLabResults, nextTubeNumber} = plan;
  return {
    id: random.drawId(createdAt),
    sampleNumber: String(nextTubeNumber),
    tubeStart: nextTubeNumber,
    tubeEnd: nextTubeNumber,
    depositCategory: random.drawItem(depositCounts).category,
    isPositive: hasLabResults ? random.drawBoolean(0.55) : null,
    hasAlbopictus: hasLabResults ? random.drawBoolean(0.12) : null,
    resultUpdatedAt: hasLabResults ? createdAt + LAB_DELAY_MS : null,
  };
}

function drawTreatment(random: Random, property: Property): Treatment {
  const isStrategicPoint = property.type === 'PE';
  return {
    larvicideProduct: random.drawBoolean(0.85) ? 'Bti WDG' : 'Espinosade',
    larvicideGrams: random.drawInteger(1, 25) / 10,
    treatedDepositCount: 1,
    adulticideProduct: isStrategicPoint ? 'Fludora' : null,
    adulticideLoads: isStrategicPoint ? 0.5 : 0,
  };
}

export function generateVisit(random: Random, plan: VisitPlan): Visit {
  const {workDay, property, createdAt} = plan;
  const pendingStatus = drawPendingStatus(random);
  const depositCounts = pendingStatus === 'NONE' ? drawDepositCounts(random) : [];
  const hasSample = depositCounts.length > 0 && random.drawBoolean(plan.sampleProbability);
  const canTreat =
    workDay.activity === 'LI_T' &&
    depositCounts.some(count => count.inspectedCount > count.eliminatedCount);
  return {
    id: random.drawId(createdAt),
    workDayId: workDay.id,
    propertyId: property.id,
    entryTime: toLocalTime(createdAt),
    visitType: plan.visitType,
    pendingStatus,
    latitude: property.latitude,
    longitude: property.longitude,
    gpsAccuracyM: random.drawInteger(4, 18),
    isLowAccuracy: false,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    depositCounts,
    samples: hasSample ? [drawSample(random, plan, depositCounts)] : [],
    treatment: canTreat && random.drawBoolean(0.25) ? drawTreatment(random, property) : null,
  };
}
