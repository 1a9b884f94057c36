import type {Ovitrap, OvitrapReading} from '../../domain/records';
import {normalizeText} from '../../shared/utils/text';
import type {Database, OvitrapRow} from '../tables';
import {toSqlBoolean} from './booleans';
import {upsertRows} from './upsertRows';

function toOvitrapRow(ovitrap: Ovitrap): OvitrapRow {
  return {
    ...ovitrap,
    isActive: toSqlBoolean(ovitrap.isActive),
    codeKey: normalizeText(ovitrap.code),
  };
}

export function toOvitrap(row: OvitrapRow): Ovitrap {
  return {
    id: row.id,
    code: row.code,
    propertyId: row.propertyId,
    latitude: row.latitude,
    longitude: row.longitude,
    isActive: row.isActive === 1,
    updatedAt: row.updatedAt,
    deletedAt: row.deletedAt,
  };
}

export function upsertOvitraps(database: Database, ovitraps: readonly Ovitrap[]): Promise<void> {
  return upsertRows(database, 'ovitraps', ovitraps.map(toOvitrapRow));
}

export function upsertOvitrapReadings(
  database: Database,
  readings: readonly OvitrapReading[],
): Promise<void> {
  return upsertRows(database, 'ovitrapReadings', readings);
}
