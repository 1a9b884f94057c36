import type {BulletinContent} from '../src/domain/bulletins/bulletinContent';
import type {Language} from '../src/domain/codes';
import type {Property, Visit, VisitWithProperty, WorkDay} from '../src/domain/records';
import {createTranslator} from '../src/i18n/translation';
import {buildProperty, buildTreatment, buildVisit, buildWorkDay, TEST_NOW} from './factories';

export type VisitOverrides = Partial<Visit> & {property?: Partial<Property>};

export function createPrintContext(language: Language = 'en') {
  return {t: createTranslator(language), language, generatedAt: TEST_NOW};
}

export function buildVisitWithProperty({
  property: propertyOverrides,
  ...overrides
}: VisitOverrides = {}): VisitWithProperty {
  const property = buildProperty(propertyOverrides);
  return {...buildVisit({propertyId: property.id, ...overrides}), property};
}

/** Each visit is at a property of its own, numbered from 1 in visit order. */
export function buildBulletinContent(
  visitOverrides: readonly VisitOverrides[] = [{}],
  workDayOverrides: Partial<WorkDay> = {},
): BulletinContent {
  const workDay = buildWorkDay(workDayOverrides);
  const visits = visitOverrides.map((overrides, index) =>
    buildVisitWithProperty({
      ...overrides,
      workDayId: workDay.id,
      property: {number: String(index + 1), ...overrides.property},
    }),
  );
  return {workDay, visits, stateCode: null};
}

export function buildLarvicideVisit(larvicideProduct: string, larvicideGrams: number) {
  return {treatment: buildTreatment({larvicideProduct, larvicideGrams})};
}

export function repeatVisit(visitCount: number, overrides: VisitOverrides = {}): VisitOverrides[] {
  return Array.from({length: visitCount}, () => overrides);
}

export function toSeedData(...contents: BulletinContent[]) {
  const visits = contents.flatMap(content => content.visits);
  return {
    workDays: contents.map(content => content.workDay),
    properties: visits.map(visit => visit.property),
    visits: visits.map(({property, ...visit}) => visit),
  };
}
