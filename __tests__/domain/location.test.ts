import {selectLocation} from '../../src/domain/location';

const NOW = 1_000_000;

function buildFix({ageMs = 0, accuracyM = 8, latitude = -19.9}) {
  return {latitude, longitude: -43.9, accuracyM, timestamp: NOW - ageMs};
}

describe('selectLocation', () => {
  it('has no coordinates without a fix', () => {
    expect(selectLocation([], NOW)).toMatchObject({latitude: null, longitude: null});
  });

  it('takes the newest of equally accurate fixes', () => {
    expect(
      selectLocation([buildFix({ageMs: 2000, latitude: -1}), buildFix({latitude: -2})], NOW)
        .latitude,
    ).toBe(-2);
  });

  it.each([
    [10_000, 4],
    [10_001, 20],
  ])('given a more accurate fix from %i ms ago, stores %i m', (ageMs, expected) => {
    expect(
      selectLocation([buildFix({ageMs, accuracyM: 4}), buildFix({accuracyM: 20})], NOW)
        .gpsAccuracyM,
    ).toBe(expected);
  });

  it.each([
    [{accuracyM: 50}, false],
    [{accuracyM: 50.1}, true],
    [{ageMs: 120_000}, false],
    [{ageMs: 120_001}, true],
  ])('for a fix with %j sets isLowAccuracy to %s', (fix, expected) => {
    expect(selectLocation([buildFix(fix)], NOW).isLowAccuracy).toBe(expected);
  });

  it('marks a fix from before the previous visit as low accuracy', () => {
    expect(selectLocation([buildFix({ageMs: 5000})], NOW, NOW - 3000).isLowAccuracy).toBe(true);
  });

  it('does not prefer a more accurate fix from before the previous visit', () => {
    const fixes = [buildFix({ageMs: 5000, accuracyM: 4}), buildFix({accuracyM: 20})];

    expect(selectLocation(fixes, NOW, NOW - 3000).gpsAccuracyM).toBe(20);
  });
});
