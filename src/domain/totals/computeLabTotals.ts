import {groupBy, indexById} from '../../shared/utils/collections';
import {PROPERTY_TYPES, type DepositCategory, type PropertyType} from '../codes';
import type {Sample, VisitWithProperty} from '../records';
import {countTubes} from '../visits/visitMeasures';
import {listDistinctBlocks} from '../work-days/completedBlocks';
import {sumByCode} from './sumByCode';

/** What the laboratory found of one species. */
export interface SpeciesTotals {
  tubeCount: number;
  /** One sample is one deposit. This includes the samples that have no category. */
  depositCount: number;
  /** Has only the categories of the samples with a result. */
  depositCountByCategory: Partial<Record<DepositCategory, number>>;
  propertyCount: number;
  propertyCountByType: Record<PropertyType, number>;
  blocks: string[];
}

/** The nullable fields are null until a sample has a result, so that they print blank and not 0. */
export interface LabTotals {
  /** The samples that have no result. */
  awaitingSampleCount: number;
  examinedTubeCount: number | null;
  aegypti: SpeciesTotals | null;
  albopictus: SpeciesTotals | null;
}

function computeSpeciesTotals(
  visits: readonly VisitWithProperty[],
  getResult: (sample: Sample) => boolean | null,
): SpeciesTotals | null {
  const examinedSamples = visits
    .flatMap(visit => visit.samples)
    .filter(sample => getResult(sample) !== null);
  if (examinedSamples.length === 0) {
    return null;
  }
  const depositCountByCategory: SpeciesTotals['depositCountByCategory'] = {};
  for (const [category, samples] of groupBy(examinedSamples, sample => sample.depositCategory)) {
    if (category !== null) {
      depositCountByCategory[category] = samples.filter(getResult).length;
    }
  }
  const positiveSamples = examinedSamples.filter(getResult);
  const positiveVisits = visits.filter(visit => visit.samples.some(getResult));
  const properties = [...indexById(positiveVisits.map(visit => visit.property)).values()];
  return {
    tubeCount: countTubes(positiveSamples),
    depositCount: positiveSamples.length,
    depositCountByCategory,
    propertyCount: properties.length,
    propertyCountByType: sumByCode(PROPERTY_TYPES, properties, property => property.type),
    blocks: listDistinctBlocks(properties.map(property => property.block)),
  };
}

export function computeLabTotals(visits: readonly VisitWithProperty[]): LabTotals {
  const samples = visits.flatMap(visit => visit.samples);
  return {
    awaitingSampleCount: samples.filter(sample => sample.isPositive === null).length,
    examinedTubeCount: countTubes(samples.filter(sample => sample.isPositive !== null)) || null,
    aegypti: computeSpeciesTotals(visits, sample => sample.isPositive),
    albopictus: computeSpeciesTotals(visits, sample => sample.hasAlbopictus),
  };
}
