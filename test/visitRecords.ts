import {findWorkDayVisits} from '../src/database/records/visitRecords';
import type {Database} from '../src/database/tables';
import type {Visit} from '../src/domain/records';
import {buildProperty, buildVisit, buildWorkDay} from './factories';
import type {SeedData} from './testDatabase';

export const HOUSE = buildProperty({number: '148'});
export const NEXT_HOUSE = buildProperty({number: '152'});
export const WORK_DAY = buildWorkDay();
export const PAST_WORK_DAY = buildWorkDay({date: '2027-03-08'});

/** Two houses, today's open work day and yesterday's, followed by the records of `seedData`. */
export function buildVisitSeed({
  properties = [],
  workDays = [],
  ...seedData
}: SeedData = {}): SeedData {
  return {
    settings: {lastOpenedWorkDayId: WORK_DAY.id},
    properties: [HOUSE, NEXT_HOUSE, ...properties],
    workDays: [WORK_DAY, PAST_WORK_DAY, ...workDays],
    ...seedData,
  };
}

/** Yesterday's visit to HOUSE. */
export function buildPastVisit(overrides: Partial<Visit> = {}) {
  return buildVisit({propertyId: HOUSE.id, workDayId: PAST_WORK_DAY.id, ...overrides});
}

/** Today's visit to NEXT_HOUSE. */
export function buildNextHouseVisit(overrides: Partial<Visit> = {}) {
  return buildVisit({propertyId: NEXT_HOUSE.id, workDayId: WORK_DAY.id, ...overrides});
}

export function listStoredVisits(database: Database, workDay = WORK_DAY) {
  return findWorkDayVisits(database, [workDay.id]);
}
