import {getAddressKey, getOrderInBlock} from '../../domain/addresses';
import type {Property} from '../../domain/records';
import {getNaturalSortKey, normalizeText} from '../../shared/utils/text';
import {selectValues} from '../expressions';
import type {Database, PropertyRow} from '../tables';
import {toSqlBoolean} from './booleans';
import {upsertRows} from './upsertRows';

function toPropertyRow(property: Property): PropertyRow {
  const {street, number, complement, block, neighbourhood} = property;
  return {
    ...property,
    isLowAccuracy: toSqlBoolean(property.isLowAccuracy),
    isActive: toSqlBoolean(property.isActive),
    neighbourhoodKey: normalizeText(neighbourhood),
    blockKey: getNaturalSortKey(block),
    orderInBlockKey: getOrderInBlock(property),
    addressKey: getAddressKey(property),
    searchText: normalizeText([street, number, complement, block, neighbourhood].join(' ')),
  };
}

export function toProperty(row: PropertyRow): Property {
  return {
    id: row.id,
    neighbourhood: row.neighbourhood,
    block: row.block,
    side: row.side,
    street: row.street,
    number: row.number,
    complement: row.complement,
    type: row.type,
    residentCount: row.residentCount,
    latitude: row.latitude,
    longitude: row.longitude,
    gpsAccuracyM: row.gpsAccuracyM,
    isLowAccuracy: row.isLowAccuracy === 1,
    isActive: row.isActive === 1,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    deletedAt: row.deletedAt,
  };
}

export function upsertProperties(
  database: Database,
  properties: readonly Property[],
): Promise<void> {
  return upsertRows(database, 'properties', properties.map(toPropertyRow));
}

/** Includes tombstones. */
export async function findPropertiesByIds(
  database: Database,
  ids: readonly string[],
): Promise<Property[]> {
  const query = database.selectFrom('properties').selectAll().where('id', 'in', selectValues(ids));
  return (await query.execute()).map(toProperty);
}
