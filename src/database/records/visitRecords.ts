import type {Sample, Treatment, Visit, VisitWithProperty} from '../../domain/records';
import {countEliminatedDeposits, countInspectedDeposits} from '../../domain/visits/visitMeasures';
import {getRequired, groupBy, indexById} from '../../shared/utils/collections';
import {selectValues} from '../expressions';
import type {Database, SampleRow, VisitRow} from '../tables';
import {toNullableBoolean, toNullableSqlBoolean, toSqlBoolean} from './booleans';
import {findPropertiesByIds} from './propertyRecords';
import {upsertRows} from './upsertRows';

const DETAIL_TABLES = ['depositCounts', 'samples', 'treatments'] as const;

/** The fields that have the same form in a visit and in its row. */
type CommonVisitFields = Pick<Visit, Exclude<keyof Visit & keyof VisitRow, 'isLowAccuracy'>>;

function pickCommonFields(source: CommonVisitFields): CommonVisitFields {
  return {
    id: source.id,
    workDayId: source.workDayId,
    propertyId: source.propertyId,
    entryTime: source.entryTime,
    visitType: source.visitType,
    pendingStatus: source.pendingStatus,
    latitude: source.latitude,
    longitude: source.longitude,
    gpsAccuracyM: source.gpsAccuracyM,
    createdAt: source.createdAt,
    updatedAt: source.updatedAt,
    deletedAt: source.deletedAt,
  };
}

function toVisitRow(visit: Visit): VisitRow {
  return {
    ...pickCommonFields(visit),
    isLowAccuracy: toSqlBoolean(visit.isLowAccuracy),
    inspectedDepositCount: countInspectedDeposits(visit),
    eliminatedDepositCount: countEliminatedDeposits(visit),
    hasSamples: toSqlBoolean(visit.samples.length > 0),
    hasTreatment: toSqlBoolean(visit.treatment !== null),
  };
}

function toSampleRow(sample: Sample, visitId: string): SampleRow {
  return {
    ...sample,
    visitId,
    isPositive: toNullableSqlBoolean(sample.isPositive),
    hasAlbopictus: toNullableSqlBoolean(sample.hasAlbopictus),
  };
}

export function toSample(row: SampleRow): Sample {
  return {
    id: row.id,
    sampleNumber: row.sampleNumber,
    tubeStart: row.tubeStart,
    tubeEnd: row.tubeEnd,
    depositCategory: row.depositCategory,
    isPositive: toNullableBoolean(row.isPositive),
    hasAlbopictus: toNullableBoolean(row.hasAlbopictus),
    resultUpdatedAt: row.resultUpdatedAt,
  };
}

function toTreatment(row: Treatment): Treatment {
  return {
    larvicideProduct: row.larvicideProduct,
    larvicideGrams: row.larvicideGrams,
    treatedDepositCount: row.treatedDepositCount,
    adulticideProduct: row.adulticideProduct,
    adulticideLoads: row.adulticideLoads,
  };
}

export async function deleteVisitDetails(
  transaction: Database,
  ids: readonly string[],
): Promise<void> {
  const visitIds = selectValues(ids);
  for (const tableName of DETAIL_TABLES) {
    await transaction.deleteFrom(tableName).where('visitId', 'in', visitIds).execute();
  }
}

/** Writes each visit as a unit with its deposit counts, samples and treatment. */
export async function upsertVisits(transaction: Database, visits: readonly Visit[]): Promise<void> {
  const visitIds = visits.map(visit => visit.id);
  await deleteVisitDetails(transaction, visitIds);
  await upsertRows(transaction, 'visits', visits.map(toVisitRow));
  await upsertRows(
    transaction,
    'depositCounts',
    visits.flatMap(visit => visit.depositCounts.map(count => ({...count, visitId: visit.id}))),
  );
  await upsertRows(
    transaction,
    'samples',
    visits.flatMap(visit => visit.samples.map(sample => toSampleRow(sample, visit.id))),
  );
  await upsertRows(
    transaction,
    'treatments',
    visits.flatMap(visit => (visit.treatment ? [{...visit.treatment, visitId: visit.id}] : [])),
  );
}

/** Reads the deposit counts, samples and treatment of each row, and keeps the order of `rows`. */
export async function attachVisitDetails(
  database: Database,
  rows: readonly VisitRow[],
): Promise<Visit[]> {
  const visitIds = selectValues(rows.map(row => row.id));
  const depositRows = await database
    .selectFrom('depositCounts')
    .selectAll()
    .where('visitId', 'in', visitIds)
    .orderBy('visitId')
    .orderBy('category')
    .execute();
  const sampleRows = await database
    .selectFrom('samples')
    .selectAll()
    .where('visitId', 'in', visitIds)
    .orderBy('tubeStart')
    .execute();
  const treatmentRows = await database
    .selectFrom('treatments')
    .selectAll()
    .where('visitId', 'in', visitIds)
    .execute();

  const depositsByVisitId = groupBy(depositRows, row => row.visitId);
  const samplesByVisitId = groupBy(sampleRows, row => row.visitId);
  const treatmentsByVisitId = new Map(treatmentRows.map(row => [row.visitId, toTreatment(row)]));
  return rows.map(row => ({
    ...pickCommonFields(row),
    isLowAccuracy: row.isLowAccuracy === 1,
    depositCounts: (depositsByVisitId.get(row.id) ?? []).map(
      ({category, inspectedCount, eliminatedCount}) => ({
        category,
        inspectedCount,
        eliminatedCount,
      }),
    ),
    samples: (samplesByVisitId.get(row.id) ?? []).map(toSample),
    treatment: treatmentsByVisitId.get(row.id) ?? null,
  }));
}

async function attachProperties(
  database: Database,
  visits: readonly Visit[],
): Promise<VisitWithProperty[]> {
  const propertyIds = visits.map(visit => visit.propertyId);
  const propertiesById = indexById(await findPropertiesByIds(database, propertyIds));
  return visits.map(visit => ({...visit, property: getRequired(propertiesById, visit.propertyId)}));
}

/** Includes tombstones. */
export async function findVisitsByIds(
  database: Database,
  ids: readonly string[],
): Promise<Visit[]> {
  const query = database.selectFrom('visits').selectAll().where('id', 'in', selectValues(ids));
  return attachVisitDetails(database, await query.execute());
}

/** Returns the live visits of the work days in bulletin order: by entry time, then by creation. */
export async function findWorkDayVisits(
  database: Database,
  workDayIds: readonly string[],
): Promise<VisitWithProperty[]> {
  const rows = await database
    .selectFrom('visits')
    .selectAll()
    .where('workDayId', 'in', selectValues(workDayIds))
    .where('deletedAt', 'is', null)
    .orderBy('entryTime')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return attachProperties(database, await attachVisitDetails(database, rows));
}
