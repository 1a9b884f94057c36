import {formatDecimal} from '../../i18n/numberFormats';
import {DEPOSIT_CATEGORIES, type Language} from '../codes';
import type {DepositCount, Sample, Treatment} from '../records';
import type {SampleFormValues, VisitContent, VisitFormValues} from './visitSchema';

type FindingValues = Pick<VisitFormValues, 'deposits' | 'samples' | 'treatment'>;

function toDepositValues(depositCounts: readonly DepositCount[]): VisitFormValues['deposits'] {
  const entries = DEPOSIT_CATEGORIES.map(category => {
    const {inspectedCount = 0, eliminatedCount = 0} =
      depositCounts.find(count => count.category === category) ?? {};
    return [
      category,
      {inspectedCount: String(inspectedCount), eliminatedCount: String(eliminatedCount)},
    ];
  });
  return Object.fromEntries(entries);
}

function toSampleValues({id, isPositive, hasAlbopictus, ...sample}: Sample): SampleFormValues {
  return {
    ...sample,
    sampleId: id,
    tubeStart: String(sample.tubeStart),
    tubeEnd: String(sample.tubeEnd),
    labResult: {isPositive, hasAlbopictus},
  };
}

function formatQuantity(quantity: number, language: Language): string {
  return quantity === 0 ? '' : formatDecimal(quantity, language);
}

function toTreatmentValues(treatment: Treatment, language: Language): VisitFormValues['treatment'] {
  return {
    larvicideProduct: treatment.larvicideProduct ?? '',
    larvicideGrams: formatQuantity(treatment.larvicideGrams, language),
    treatedDepositCount: String(treatment.treatedDepositCount),
    adulticideProduct: treatment.adulticideProduct ?? '',
    adulticideLoads: formatQuantity(treatment.adulticideLoads, language),
  };
}

/** Returns the three sections with no counts, and with the products of `previousTreatment`. */
export function createEmptyFindings(previousTreatment?: Treatment | null): FindingValues {
  return {
    deposits: toDepositValues([]),
    samples: [],
    treatment: {
      larvicideProduct: previousTreatment?.larvicideProduct ?? '',
      larvicideGrams: '',
      treatedDepositCount: '0',
      adulticideProduct: previousTreatment?.adulticideProduct ?? '',
      adulticideLoads: '',
    },
  };
}

export function toVisitFormValues(visit: VisitContent, language: Language): VisitFormValues {
  return {
    pendingStatus: visit.pendingStatus,
    entryTime: visit.entryTime,
    visitType: visit.visitType,
    deposits: toDepositValues(visit.depositCounts),
    samples: visit.samples.map(toSampleValues),
    treatment: visit.treatment
      ? toTreatmentValues(visit.treatment, language)
      : createEmptyFindings().treatment,
  };
}
