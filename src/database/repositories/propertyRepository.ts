import {getAddressKey, isUnnumbered} from '../../domain/addresses';
import {getNextUpdatedAt, type Timestamp} from '../../domain/dates';
import {propertySchema, type PropertyFormValues} from '../../domain/properties/propertySchema';
import type {Address, Property, RecordLocation} from '../../domain/records';
import {UserFacingError} from '../../shared/utils/errors';
import {generateId} from '../../shared/utils/ids';
import {normalizeText} from '../../shared/utils/text';
import {sql} from '../kysely';
import {findPropertiesByIds, toProperty, upsertProperties} from '../records/propertyRecords';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';
import {isInNeighbourhood} from './propertyConditions';

export interface PropertyInput {
  /** Absent for a new property. */
  propertyId?: string;
  values: PropertyFormValues;
  location: RecordLocation;
}

/** Includes a tombstone, because a screen reads its property once more while it closes. */
export async function getProperty(database: Database, propertyId: string): Promise<Property> {
  const [property] = await findPropertiesByIds(database, [propertyId]);
  if (!property) {
    throw new Error(`No property has id "${propertyId}"`);
  }
  return property;
}

/** Resolves null for an `s/n` address, which several properties can share. */
export async function findPropertyByAddress(
  database: Database,
  address: Address,
  excludedPropertyId: string | null = null,
): Promise<Property | null> {
  if (isUnnumbered(address.number)) {
    return null;
  }
  const row = await database
    .selectFrom('properties')
    .selectAll()
    .where('addressKey', '=', getAddressKey(address))
    .where('deletedAt', 'is', null)
    .where('id', 'is not', excludedPropertyId)
    .orderBy('isActive', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? toProperty(row) : null;
}

export async function findLastSavedProperty(database: Database): Promise<Property | null> {
  const row = await database
    .selectFrom('properties')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? toProperty(row) : null;
}

/** Returns one spelling of each neighbourhood that has a property, in alphabetical order. */
export async function listNeighbourhoods(database: Database): Promise<string[]> {
  // Each step seeks the next key in the index, where `group by` would read every property.
  const {rows} = await sql<{neighbourhood: string}>`
    with recursive firstRows(neighbourhoodKey, neighbourhood) as (
      select '', null
      union all
      select properties.neighbourhoodKey, properties.neighbourhood
      from firstRows cross join properties on properties.rowid = (
        select rowid from properties
        where deletedAt is null and neighbourhoodKey > firstRows.neighbourhoodKey
        order by neighbourhoodKey limit 1
      )
    )
    select neighbourhood from firstRows where neighbourhood is not null`.execute(database);
  return rows.map(row => row.neighbourhood);
}

/** Returns one spelling of each street of `neighbourhood`, the most recently saved first. */
export async function listStreets(database: Database, neighbourhood: string): Promise<string[]> {
  const rows = await database
    .selectFrom('properties')
    .select('street')
    .where('deletedAt', 'is', null)
    .where(isInNeighbourhood(neighbourhood))
    .groupBy('street')
    .orderBy(({fn}) => fn.max('updatedAt'), 'desc')
    .execute();
  return [...new Map(rows.map(({street}) => [normalizeText(street), street])).values()];
}

function updateProperty(
  database: Database,
  propertyId: string,
  changes: Partial<Property>,
  now: Timestamp,
): Promise<Property> {
  return runInTransaction(database, async transaction => {
    const storedProperty = await getProperty(transaction, propertyId);
    if (storedProperty.deletedAt !== null) {
      throw new UserFacingError(`Property "${propertyId}" is deleted`, {
        key: 'properties.removal.notFound',
      });
    }
    const updatedAt = getNextUpdatedAt(now, storedProperty.updatedAt);
    const property = {...storedProperty, ...changes, updatedAt};
    await upsertProperties(transaction, [property]);
    return property;
  });
}

export async function saveProperty(
  database: Database,
  {propertyId, values, location}: PropertyInput,
  now: Timestamp,
): Promise<Property> {
  const {latitude, longitude, gpsAccuracyM, isLowAccuracy} = location;
  const fields = {
    ...propertySchema.parse(values),
    latitude,
    longitude,
    gpsAccuracyM,
    isLowAccuracy,
  };
  if (propertyId !== undefined) {
    return updateProperty(database, propertyId, fields, now);
  }
  const property = {
    ...fields,
    id: generateId(),
    isActive: true,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  };
  await upsertProperties(database, [property]);
  return property;
}

export function setPropertyActive(
  database: Database,
  {propertyId, isActive}: {propertyId: string; isActive: boolean},
  now: Timestamp,
): Promise<Property> {
  return updateProperty(database, propertyId, {isActive}, now);
}

/** Whether a live visit or ovitrap refers to the property. */
export async function hasDependentRecords(
  database: Database,
  propertyId: string,
): Promise<boolean> {
  const [visitIds, ovitrapIds] = (['visits', 'ovitraps'] as const).map(tableName =>
    database
      .selectFrom(tableName)
      .select('id')
      .where('propertyId', '=', propertyId)
      .where('deletedAt', 'is', null),
  );
  return (await visitIds.unionAll(ovitrapIds).limit(1).executeTakeFirst()) !== undefined;
}

export function deleteProperty(
  database: Database,
  propertyId: string,
  now: Timestamp,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    if (await hasDependentRecords(transaction, propertyId)) {
      throw new UserFacingError(`Property "${propertyId}" has live visits or ovitraps`, {
        key: 'properties.removal.blockedMessage',
      });
    }
    await updateProperty(transaction, propertyId, {deletedAt: now}, now);
  });
}
