import {z} from 'zod';
import {MAX_DEPOSIT_COUNT, MAX_PRODUCT_QUANTITY, MAX_TUBE_NUMBER} from '../../config/limits';
import {encodeMessage} from '../../i18n/messages';
import {DEPOSIT_CATEGORIES, PENDING_STATUSES, VISIT_TYPES, type Activity} from '../codes';
import {
  createCountSchema,
  createIntegerSchema,
  createOptionalIntegerSchema,
  createQuantitySchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../fieldSchemas';
import type {Sample, Visit} from '../records';
import {isVisitPending, type TubeRange} from './visitMeasures';
import {
  findSampleCategoryViolations,
  findVisitViolations,
  getViolationMessage,
  type VisitViolation,
} from './visitRules';

const depositCountSchema = createCountSchema(MAX_DEPOSIT_COUNT);
const quantitySchema = createQuantitySchema(MAX_PRODUCT_QUANTITY);

const sampleSchema = z
  .object({
    // react-hook-form reserves `id` for the key of a field array item.
    sampleId: z.string(),
    sampleNumber: requiredTextSchema,
    tubeStart: createIntegerSchema(0, MAX_TUBE_NUMBER),
    tubeEnd: createOptionalIntegerSchema(0, MAX_TUBE_NUMBER),
    depositCategory: z.enum(DEPOSIT_CATEGORIES).nullable(),
    labResult: z.object({
      isPositive: z.boolean().nullable(),
      hasAlbopictus: z.boolean().nullable(),
    }),
    /** The stored value when the form opened. */
    resultUpdatedAt: z.number().nullable(),
  })
  .transform(({sampleId, labResult, ...sample}): Sample => ({
    ...sample,
    ...labResult,
    id: sampleId,
    tubeEnd: sample.tubeEnd ?? sample.tubeStart,
  }));

const fieldsSchema = z.object({
  pendingStatus: z.enum(PENDING_STATUSES),
  entryTime: z.iso.time({precision: -1}),
  visitType: z.enum(VISIT_TYPES),
  deposits: z.record(
    z.enum(DEPOSIT_CATEGORIES),
    z.object({inspectedCount: depositCountSchema, eliminatedCount: depositCountSchema}),
  ),
  samples: z.array(sampleSchema),
  treatment: z.object({
    larvicideProduct: optionalTextSchema,
    larvicideGrams: quantitySchema,
    treatedDepositCount: depositCountSchema,
    adulticideProduct: optionalTextSchema,
    adulticideLoads: quantitySchema,
  }),
});

export type VisitFormValues = z.input<typeof fieldsSchema>;
export type SampleFormValues = z.input<typeof sampleSchema>;

/** The fields of a visit that the form sets. */
export type VisitContent = Pick<
  Visit,
  'entryTime' | 'visitType' | 'pendingStatus' | 'depositCounts' | 'samples' | 'treatment'
>;

function toVisitContent({
  deposits,
  samples,
  treatment,
  ...header
}: z.output<typeof fieldsSchema>): VisitContent {
  if (isVisitPending(header)) {
    return {...header, depositCounts: [], samples: [], treatment: null};
  }
  return {
    ...header,
    depositCounts: DEPOSIT_CATEGORIES.map(category => ({category, ...deposits[category]})).filter(
      count => count.inspectedCount + count.eliminatedCount > 0,
    ),
    samples,
    treatment: Object.values(treatment).some(Boolean) ? treatment : null,
  };
}

const contentSchema = fieldsSchema.transform(toVisitContent);

function getFieldPath(violation: VisitViolation): Array<string | number> {
  switch (violation.rule) {
    case 'PENDING_WITH_FINDINGS':
      return ['pendingStatus'];
    case 'ELIMINATED_ABOVE_INSPECTED':
      return ['deposits', violation.category, 'eliminatedCount'];
    case 'SAMPLES_ABOVE_INSPECTED':
      return ['deposits', violation.category, 'inspectedCount'];
    case 'TREATED_ABOVE_REMAINING':
      return ['treatment', 'treatedDepositCount'];
    case 'TUBE_IN_USE':
      return ['samples', violation.sampleIndex, 'tubeStart'];
    case 'TUBE_RANGE_REVERSED':
      return ['samples', violation.sampleIndex, 'tubeEnd'];
    case 'SAMPLE_CATEGORY_MISSING':
      return ['samples', violation.sampleIndex, 'depositCategory'];
  }
}

/** `activity` is the work day's, and `usedTubeRanges` holds the tubes of its other visits. */
export function createVisitSchema(
  activity: Activity,
  usedTubeRanges: readonly TubeRange[],
): z.ZodType<VisitContent, VisitFormValues> {
  return contentSchema.superRefine((content, context) => {
    const violations = [
      ...findVisitViolations(content, usedTubeRanges),
      ...findSampleCategoryViolations(content, activity),
    ];
    for (const violation of violations) {
      const {key, values} = getViolationMessage(violation);
      const message = encodeMessage(key, values);
      context.addIssue({code: 'custom', path: getFieldPath(violation), message});
    }
  });
}
