import {computeOvitrapIndices} from '../../src/domain/ovitraps/computeOvitrapIndices';
import {getEggBand} from '../../src/domain/ovitraps/eggBands';
import {ovitrapSchema} from '../../src/domain/ovitraps/ovitrapSchema';
import {createReadingSchema} from '../../src/domain/ovitraps/readingSchema';

function computeIndices(eggCounts) {
  return computeOvitrapIndices(eggCounts.map(eggCount => ({eggCount})));
}

function listInvalidFields(result) {
  return result.error.issues.map(issue => issue.path[0]);
}

describe('computeOvitrapIndices', () => {
  it('counts a reading of zero eggs in the divisors of IPO and IDV', () => {
    expect(computeIndices([0, 10, 25])).toMatchObject({
      ovitrapPositivityIndex: 66.7,
      eggDensityIndex: 17.5,
      vectorDensityIndex: 11.7,
    });
  });

  it('leaves a reading with no count out of every divisor', () => {
    expect(computeIndices([null, 10])).toMatchObject({
      ovitrapPositivityIndex: 100,
      eggDensityIndex: 10,
      vectorDensityIndex: 10,
    });
  });

  it('has no IDO when no reading has eggs', () => {
    expect(computeIndices([0, 0])).toMatchObject({
      ovitrapPositivityIndex: 0,
      eggDensityIndex: null,
    });
  });
});

describe('getEggBand', () => {
  it.each([
    [null, 'NO_COUNT'],
    [0, 'ZERO'],
    [1, 'LOW'],
    [20, 'LOW'],
    [21, 'MODERATE'],
    [50, 'MODERATE'],
    [51, 'HIGH'],
    [100, 'HIGH'],
    [101, 'VERY_HIGH'],
  ])('puts %p eggs in the band %s', (eggCount, expectedBand) => {
    expect(getEggBand(eggCount)).toBe(expectedBand);
  });
});

describe('the reading schema', () => {
  const schema = createReadingSchema('2027-03-09');
  const values = {collectedOn: '2027-03-09', installedOn: null, eggCount: '12', status: 'OK'};

  it.each([
    ['OK', '0', 0],
    ['LOST', '0', null],
    ['LOST', '1,5', null],
    ['CLOSED', '12', null],
    ['DRY', '3', 3],
    ['DRY', '', null],
    ['REMOVED', '8', 8],
  ])('with status %s, parses the count %p as %p', (status, eggCount, expectedCount) => {
    expect(schema.parse({...values, status, eggCount}).eggCount).toBe(expectedCount);
  });

  it.each([
    ['eggCount', ''],
    ['eggCount', '-1'],
    ['eggCount', '1,5'],
    ['eggCount', '100000'],
    ['collectedOn', '2027-03-10'],
    ['collectedOn', '1999-12-31'],
    ['installedOn', '2027-03-10'],
  ])('rejects %s %p', (fieldName, value) => {
    expect(listInvalidFields(schema.safeParse({...values, [fieldName]: value}))).toEqual([
      fieldName,
    ]);
  });
});

describe('the ovitrap schema', () => {
  const values = {code: 'OV-1', propertyId: null, latitude: '-19.9', longitude: '-43.9'};

  it.each(['-8.0554', '-8,0554', ' −8,0554 '])('parses the latitude %p', latitude => {
    expect(ovitrapSchema.parse({...values, latitude}).latitude).toBe(-8.0554);
  });

  it.each(['8°3′S', '1.2,3', '-90.1', '1e1'])('rejects the latitude %p', latitude => {
    expect(listInvalidFields(ovitrapSchema.safeParse({...values, latitude}))).toEqual(['latitude']);
  });
});
