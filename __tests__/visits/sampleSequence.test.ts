import type {Sample} from '../../src/domain/records';
import {
  createNextSample,
  createSplitSamples,
  getSplitCount,
} from '../../src/domain/visits/sampleSequence';
import {toVisitFormValues} from '../../src/domain/visits/visitFormValues';
import {buildSample, buildVisit} from '../../test/factories';

function buildFormSample(overrides: Partial<Sample>) {
  return toVisitFormValues(buildVisit({samples: [buildSample(overrides)]}), 'en').samples[0];
}

describe('createNextSample', () => {
  it('starts a work day at sample 1 and tube 1', () => {
    expect(createNextSample([], [], null)).toMatchObject({
      sampleNumber: '1',
      tubeStart: '1',
      tubeEnd: '1',
    });
  });

  it('continues after the last sample in the form', () => {
    const formSample = buildFormSample({sampleNumber: '2', tubeStart: 40, tubeEnd: 42});

    expect(createNextSample([buildSample()], [formSample], null)).toMatchObject({
      sampleNumber: '3',
      tubeStart: '43',
    });
  });

  it('skips the numbers and tubes in use', () => {
    const otherSamples = [buildSample({tubeStart: 2, tubeEnd: 4}), buildSample({tubeStart: 1})];

    expect(createNextSample(otherSamples, [], null)).toMatchObject({
      sampleNumber: '3',
      tubeStart: '5',
    });
  });

  it.each([
    ['9', '10'],
    ['A-009', 'A-010'],
    ['7B', '8B'],
    ['extra', '1'],
  ])('follows sample number %s with %s', (sampleNumber, expectedNumber) => {
    expect(createNextSample([buildSample({sampleNumber})], [], null).sampleNumber).toBe(
      expectedNumber,
    );
  });
});

describe('splitting a range', () => {
  it.each([
    [5, 7, 3],
    [5, 5, null],
    [5, 4, null],
    [5, 500, null],
  ])('offers tubes %i to %i as %p samples', (tubeStart, tubeEnd, expectedCount) => {
    expect(getSplitCount(buildFormSample({tubeStart, tubeEnd}))).toBe(expectedCount);
  });

  it('does not copy a positive result to the new samples', () => {
    const formSample = buildFormSample({tubeStart: 1, tubeEnd: 2, isPositive: true});

    expect(createSplitSamples([], [formSample], 0)).toMatchObject([
      {labResult: {isPositive: null}},
    ]);
  });
});
