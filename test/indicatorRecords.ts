import type {Property, Visit, WorkDay} from '../src/domain/records';
import {buildProperty, buildSample, buildVisit, buildWorkDay} from './factories';

export interface VisitDescription extends Partial<Visit> {
  property?: Partial<Property>;
  workDay?: Partial<WorkDay>;
}

function findOrBuild<Item>(
  records: Map<string, Item>,
  overrides: Partial<Item>,
  buildRecord: (overrides: Partial<Item>) => Item,
) {
  const key = JSON.stringify(overrides);
  const record = records.get(key) ?? buildRecord(overrides);
  records.set(key, record);
  return record;
}

/**
 * Builds each visit with its property and work day. Visits with equal `property` or `workDay`
 * overrides share that record, and a visit with no property number gets a house of its own.
 */
export function buildVisitRecords(descriptions: VisitDescription[]) {
  const properties = new Map<string, Property>();
  const workDays = new Map<string, WorkDay>();
  const visits = descriptions.map(({property, workDay = {}, ...visit}, index) =>
    buildVisit({
      ...visit,
      propertyId: findOrBuild(properties, {number: String(index + 1), ...property}, buildProperty)
        .id,
      workDayId: findOrBuild(workDays, workDay, buildWorkDay).id,
    }),
  );
  return {properties: [...properties.values()], workDays: [...workDays.values()], visits};
}

export function describePositiveVisit(description: VisitDescription = {}): VisitDescription {
  return {samples: [buildSample({isPositive: true})], ...description};
}

/** Describes visits to `inspectedCount` houses, of which the first `positiveCount` are positive. */
export function describeSurvey(
  inspectedCount: number,
  positiveCount: number,
  description: VisitDescription = {},
) {
  return Array.from({length: inspectedCount}, (_item, index) =>
    index < positiveCount ? describePositiveVisit(description) : description,
  );
}
