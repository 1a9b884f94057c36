import {normalizeText} from '../../shared/utils/text';
import type {Property, Visit} from '../records';
import {isSameCycleActivity, type Block, type CycleActivity} from './coverage';
import {predictHouseNumber} from './predictHouseNumber';
import {EMPTY_PROPERTY_VALUES, type PropertyFormValues} from './propertySchema';

export interface RegisteredSuggestion {
  kind: 'REGISTERED';
  reason: 'UNVISITED' | 'RECOVERY' | 'STRATEGIC_POINT';
  property: Property;
  /** True once only properties that the agent has walked past are left in the block. */
  canCompleteBlock: boolean;
}

interface PredictedSuggestion {
  kind: 'PREDICTED';
  values: PropertyFormValues;
  /** The property next door, from which `values` were predicted. */
  previousPropertyId: string;
}

export interface EmptySuggestion {
  kind: 'EMPTY';
  /** The sequence that has no property left. */
  reason: RegisteredSuggestion['reason'];
  completedBlock: Block | null;
}

export type Suggestion = RegisteredSuggestion | PredictedSuggestion | EmptySuggestion;

type BlockVisit = CycleActivity & Pick<Visit, 'propertyId'>;

export function getSuggestedBlock(suggestion: Suggestion): Block | null {
  switch (suggestion.kind) {
    case 'REGISTERED':
      return suggestion.property;
    case 'PREDICTED':
      return suggestion.values;
    case 'EMPTY':
      return suggestion.completedBlock;
  }
}

function compareCycles(left: CycleActivity, right: CycleActivity): number {
  return left.cycleYear - right.cycleYear || left.cycle - right.cycle;
}

/** Maps each property to the position of its first visit, so recovery visits change nothing. */
function indexFirstVisits(visits: readonly BlockVisit[]): Map<string, number> {
  const propertyIds = new Set(visits.map(visit => visit.propertyId));
  return new Map([...propertyIds].map((propertyId, index) => [propertyId, index]));
}

/** LIRAa and PE days visit scattered properties, so they do not show how a block is walked. */
function selectPreviousCycleVisits(
  visits: readonly BlockVisit[],
  current: CycleActivity,
): BlockVisit[] {
  const earlierVisits = visits.filter(
    visit => compareCycles(visit, current) < 0 && !['LIRAA', 'PE'].includes(visit.activity),
  );
  const lastVisit = earlierVisits[earlierVisits.length - 1];
  return earlierVisits.filter(visit => compareCycles(visit, lastVisit) === 0);
}

/** A property with no position stays right after its predecessor in `properties`. */
function sortByPosition(
  properties: readonly Property[],
  positionsById: ReadonlyMap<string, number>,
): Property[] {
  let position = -1;
  return properties
    .map((property, index) => {
      position = positionsById.get(property.id) ?? position;
      return {property, position, index};
    })
    .sort((left, right) => left.position - right.position || left.index - right.index)
    .map(({property}) => property);
}

function predictProperty(
  visitedProperties: readonly Property[],
  properties: readonly Property[],
): PropertyFormValues {
  const {neighbourhood, block, side, street} = visitedProperties[visitedProperties.length - 1];
  const streetKey = normalizeText(street);

  function listStreetNumbers(candidates: readonly Property[]): string[] {
    return candidates
      .filter(property => normalizeText(property.street) === streetKey)
      .map(property => property.number);
  }

  const number = predictHouseNumber(
    listStreetNumbers(visitedProperties.filter(property => property.side === side)),
    listStreetNumbers(properties),
  );
  return {...EMPTY_PROPERTY_VALUES, neighbourhood, block, side: side ?? '', street, number};
}

/**
 * Suggests the next property in a block that has an unvisited property or a visit in `current`.
 * `properties` is in list order, and `visits` holds all of their visits, the oldest first.
 */
export function suggestInBlock(
  properties: readonly Property[],
  visits: readonly BlockVisit[],
  current: CycleActivity,
): Suggestion {
  const visitPositions = indexFirstVisits(
    visits.filter(visit => isSameCycleActivity(visit, current)),
  );
  const visitedProperties = sortByPosition(
    properties.filter(property => visitPositions.has(property.id)),
    visitPositions,
  );
  const route = sortByPosition(
    properties,
    indexFirstVisits(selectPreviousCycleVisits(visits, current)),
  );
  const lastIndex = route.indexOf(visitedProperties[visitedProperties.length - 1]);

  function isUnvisited(property: Property): boolean {
    return property.isActive && !visitPositions.has(property.id);
  }

  const propertyAhead = route.slice(lastIndex + 1).find(isUnvisited);
  const property = propertyAhead ?? route.find(isUnvisited);
  return property
    ? {kind: 'REGISTERED', reason: 'UNVISITED', property, canCompleteBlock: !propertyAhead}
    : {
        kind: 'PREDICTED',
        values: predictProperty(visitedProperties, properties),
        previousPropertyId: route[lastIndex].id,
      };
}
