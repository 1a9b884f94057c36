import {planMerge} from '../../src/database/merge/planMerge';
import {matchByNaturalKey} from '../../src/domain/merge/matchByNaturalKey';
import {createYieldingLoop} from '../../src/domain/merge/yieldingLoop';
import {indexById} from '../../src/shared/utils/collections';
import {buildProperty} from '../../test/factories';
import {buildPropertyListSource} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

const rows = Array.from({length: 1000}, () => ({number: 's/n'}));
const properties = rows.map(row => buildProperty(row));
const list = buildPropertyListSource(rows);

describe('a list of 1,000 s/n properties at a stored address', () => {
  it('reads a linear number of database rows', async () => {
    const database = await openTestDatabase({properties});
    let rowCount = 0;
    const countingDatabase = database.withPlugin({
      transformQuery: ({node}) => node,
      async transformResult({result}) {
        rowCount += result.rows.length;
        return result;
      },
    });

    await planMerge(countingDatabase, [list]);

    expect(rowCount).toBeLessThan(3000);
  });

  it('makes a linear number of comparisons when one device holds all of them', async () => {
    const derivedProperties = list.derivedRecords.properties;
    const recordIds = new Set([...properties, ...derivedProperties].map(({id}) => id));
    const hasId = jest.spyOn(recordIds, 'has');
    const context = {
      recordIdsByDevice: [recordIds],
      forEachItem: createYieldingLoop(async () => {}),
    };

    await matchByNaturalKey(context, derivedProperties, indexById(properties), () => 'address');

    expect(hasId.mock.calls.length).toBeLessThan(10_000);
  });
});
