import type {VisitType} from '../../src/domain/codes';
import {parseLocalDate} from '../../src/domain/dates';
import type {Property, Visit, WorkDay} from '../../src/domain/records';
import {generateVisit} from './generateVisit';
import type {Random} from './random';

const MUNICIPALITY = 'Vila Serena';

const VISIT_INTERVAL_MS = 11 * 60 * 1000;

export interface WorkDayPlan extends Pick<
  WorkDay,
  'date' | 'activity' | 'cycle' | 'cycleYear' | 'agentName' | 'agentCode'
> {
  /** In visiting order, all in one neighbourhood. */
  properties: readonly Property[];
  visitType: VisitType;
  isBlockCompleted: boolean;
  sampleProbability: number;
  hasLabResults: boolean;
  /** No visit is later than this. */
  now: number;
}

export interface GeneratedWorkDay {
  workDay: WorkDay;
  visits: Visit[];
}

export function generateWorkDay(random: Random, plan: WorkDayPlan): GeneratedWorkDay {
  const {
    properties,
    visitType,
    isBlockCompleted,
    sampleProbability,
    hasLabResults,
    now,
    ...header
  } = plan;
  const elapsedMs = now - parseLocalDate(plan.date).getTime();
  const intervalMs = Math.min(VISIT_INTERVAL_MS, Math.floor(elapsedMs / properties.length));
  const startedAt = Math.min(
    parseLocalDate(plan.date, '07:40').getTime(),
    now - intervalMs * properties.length,
  );
  const workDay: WorkDay = {
    ...header,
    id: random.drawId(startedAt),
    neighbourhood: properties[0].neighbourhood,
    municipality: MUNICIPALITY,
    localityCode: null,
    localityCategory: 'Bairro',
    zone: null,
    localityType: 'SEAT',
    isLocalityCompleted: null,
    stratum: plan.activity === 'LIRAA' ? '1' : null,
    completedBlocks: isBlockCompleted ? [properties[0].block] : [],
    updatedAt: startedAt,
    deletedAt: null,
  };

  let nextTubeNumber = 1;
  const visits = properties.map((property, index) => {
    const createdAt = startedAt + index * intervalMs;
    const visit = generateVisit(random, {
      workDay,
      property,
      visitType,
      createdAt,
      nextTubeNumber,
      sampleProbability,
      hasLabResults,
    });
    nextTubeNumber += visit.samples.length;
    return visit;
  });
  return {workDay, visits};
}
