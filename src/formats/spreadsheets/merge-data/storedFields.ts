import {z} from 'zod';
import {
  MAX_RESIDENT_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TUBE_NUMBER,
  MAX_YEAR,
  MIN_YEAR,
} from '../../../config/limits';
import {DEPOSIT_CATEGORIES, LOCALITY_TYPES} from '../../../domain/codes';

// The stored fields that no bulletin column shows. Their order is part of the file format.

/** Converts between the fields of a record and the list of their values, which is half as long. */
interface FieldList<Fields> {
  listValues(fields: Fields): unknown[];
  schema: z.ZodType<Fields>;
}

function defineFieldList<Schema extends z.ZodObject>(
  fieldsSchema: Schema,
): FieldList<z.output<Schema>> {
  const fieldNames = Object.keys(fieldsSchema.shape);
  return {
    listValues: fields => fieldNames.map(name => fields[name]),
    schema: z.preprocess(
      values =>
        Array.isArray(values) && values.length === fieldNames.length
          ? Object.fromEntries(fieldNames.map((name, index) => [name, values[index]]))
          : null,
      fieldsSchema,
    ),
  };
}

const textSchema = z.string().min(1).max(MAX_TEXT_LENGTH);
const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));
const tubeNumberSchema = z.int().min(0).max(MAX_TUBE_NUMBER);
const mergeShape = {
  id: z.guid(),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
};

export const VISIT_FIELDS = defineFieldList(
  z.object({
    ...mergeShape,
    createdAt: timestampSchema,
    isLowAccuracy: z.boolean(),
    unappliedLarvicide: textSchema.nullable(),
    unappliedAdulticide: textSchema.nullable(),
  }),
);

export const SAMPLE_FIELDS = defineFieldList(
  z.object({
    id: z.guid(),
    sampleNumber: textSchema,
    tubeStart: tubeNumberSchema,
    tubeEnd: tubeNumberSchema,
    depositCategory: z.enum(DEPOSIT_CATEGORIES).nullable(),
    isPositive: z.boolean().nullable(),
    hasAlbopictus: z.boolean().nullable(),
    resultUpdatedAt: timestampSchema.nullable(),
  }),
);

export const PROPERTY_FIELDS = defineFieldList(
  z
    .object({
      ...mergeShape,
      createdAt: timestampSchema,
      isActive: z.boolean(),
      residentCount: z.int().min(0).max(MAX_RESIDENT_COUNT).nullable(),
      latitude: z.number().min(-90).max(90).nullable(),
      longitude: z.number().min(-180).max(180).nullable(),
      gpsAccuracyM: z.number().min(0).nullable(),
      isLowAccuracy: z.boolean(),
    })
    .refine(({latitude, longitude}) => (latitude === null) === (longitude === null)),
);

export const WORK_DAY_FIELDS = defineFieldList(
  z.object({
    ...mergeShape,
    cycleYear: z.int().min(MIN_YEAR).max(MAX_YEAR),
    neighbourhood: textSchema,
    agentCode: textSchema.nullable(),
    localityCode: textSchema.nullable(),
    localityCategory: textSchema.nullable(),
    zone: textSchema.nullable(),
    localityType: z.enum(LOCALITY_TYPES).nullable(),
    isLocalityCompleted: z.boolean().nullable(),
    stratum: textSchema.nullable(),
    completedBlocks: z.array(textSchema),
  }),
);
