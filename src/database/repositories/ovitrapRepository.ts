import {getNextUpdatedAt, type Timestamp} from '../../domain/dates';
import {ovitrapSchema, type OvitrapFormValues} from '../../domain/ovitraps/ovitrapSchema';
import type {Ovitrap, Property} from '../../domain/records';
import {UserFacingError} from '../../shared/utils/errors';
import {generateId} from '../../shared/utils/ids';
import {normalizeText} from '../../shared/utils/text';
import {toOvitrap, upsertOvitraps} from '../records/ovitrapRecords';
import {findPropertiesByIds} from '../records/propertyRecords';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';
import {listOvitrapReadings} from './ovitrapReadingRepository';

interface OvitrapInput {
  /** The ovitrap that is being edited. */
  ovitrapId?: string;
  values: OvitrapFormValues;
}

export interface OvitrapWithProperty extends Ovitrap {
  property: Property | null;
}

async function getOvitrap(database: Database, ovitrapId: string): Promise<Ovitrap> {
  const query = database.selectFrom('ovitraps').selectAll().where('id', '=', ovitrapId);
  return toOvitrap(await query.executeTakeFirstOrThrow());
}

export async function getOvitrapWithProperty(
  database: Database,
  ovitrapId: string,
): Promise<OvitrapWithProperty> {
  const ovitrap = await getOvitrap(database, ovitrapId);
  const properties = ovitrap.propertyId
    ? await findPropertiesByIds(database, [ovitrap.propertyId])
    : [];
  return {...ovitrap, property: properties[0] ?? null};
}

/** Whether another live ovitrap has the code of `input`, ignoring case and accents. */
export async function hasDuplicateCode(
  database: Database,
  {ovitrapId, values}: OvitrapInput,
): Promise<boolean> {
  const row = await database
    .selectFrom('ovitraps')
    .select('id')
    .where('codeKey', '=', normalizeText(values.code))
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return row !== undefined && row.id !== ovitrapId;
}

export function saveOvitrap(
  database: Database,
  input: OvitrapInput,
  now: Timestamp,
): Promise<Ovitrap> {
  return runInTransaction(database, async transaction => {
    const fields = ovitrapSchema.parse(input.values);
    if (await hasDuplicateCode(transaction, input)) {
      throw new UserFacingError(`Another ovitrap has code "${fields.code}"`, {
        key: 'ovitraps.validation.duplicateCode',
      });
    }
    const storedOvitrap = input.ovitrapId ? await getOvitrap(transaction, input.ovitrapId) : null;
    const ovitrap = {
      ...fields,
      id: storedOvitrap?.id ?? generateId(),
      isActive: storedOvitrap?.isActive ?? true,
      updatedAt: getNextUpdatedAt(now, storedOvitrap?.updatedAt),
      deletedAt: null,
    };
    await upsertOvitraps(transaction, [ovitrap]);
    return ovitrap;
  });
}

export function setOvitrapActive(
  database: Database,
  {id, isActive}: Pick<Ovitrap, 'id' | 'isActive'>,
  now: Timestamp,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const ovitrap = await getOvitrap(transaction, id);
    const updatedAt = getNextUpdatedAt(now, ovitrap.updatedAt);
    await upsertOvitraps(transaction, [{...ovitrap, isActive, updatedAt}]);
  });
}

export function deleteOvitrap(
  database: Database,
  ovitrapId: string,
  now: Timestamp,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const readings = await listOvitrapReadings(transaction, ovitrapId);
    if (readings.length > 0) {
      throw new UserFacingError(`ovitrapId "${ovitrapId}" has ${readings.length} live readings`, {
        key: 'ovitraps.validation.hasReadings',
      });
    }
    const ovitrap = await getOvitrap(transaction, ovitrapId);
    const updatedAt = getNextUpdatedAt(now, ovitrap.updatedAt);
    await upsertOvitraps(transaction, [{...ovitrap, updatedAt, deletedAt: updatedAt}]);
  });
}
