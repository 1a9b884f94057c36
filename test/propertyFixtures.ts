import type {Database} from '../src/database/tables';
import type {Property, Visit, WorkDay} from '../src/domain/records';
import {buildProperty, buildVisit} from './factories';

export function buildHouses(numbers: string[], overrides: Partial<Property> = {}) {
  return numbers.map(number => buildProperty({number, ...overrides}));
}

/** Builds one visit per property. The time-ordered ids keep them in the given order. */
export function buildVisits(
  workDay: WorkDay,
  properties: Property[],
  overrides: Partial<Visit> = {},
) {
  return properties.map(property =>
    buildVisit({workDayId: workDay.id, propertyId: property.id, ...overrides}),
  );
}

export function listStoredProperties(database: Database) {
  return database
    .selectFrom('properties')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .execute();
}

/** Returns the live visits in creation order, each with its property's number. */
export function listVisitsWithHouseNumbers(database: Database) {
  return database
    .selectFrom('visits')
    .innerJoin('properties', 'properties.id', 'visits.propertyId')
    .selectAll('visits')
    .select('number')
    .where('visits.deletedAt', 'is', null)
    .orderBy('visits.id')
    .execute();
}
