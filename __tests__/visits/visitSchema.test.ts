import type {Activity} from '../../src/domain/codes';
import type {Visit} from '../../src/domain/records';
import {toVisitFormValues} from '../../src/domain/visits/visitFormValues';
import {findVisitViolations} from '../../src/domain/visits/visitRules';
import {createVisitSchema, type VisitFormValues} from '../../src/domain/visits/visitSchema';
import {decodeMessage, translateMessage} from '../../src/i18n/messages';
import {createTranslator} from '../../src/i18n/translation';
import {buildDepositCount, buildSample, buildTreatment, buildVisit} from '../../test/factories';

const t = createTranslator('en');
const USED_TUBES = [{tubeStart: 10, tubeEnd: 12}];

function buildValues(overrides: Partial<Visit> = {}) {
  return toVisitFormValues(buildVisit(overrides), 'en');
}

function parseValues(values: VisitFormValues) {
  return createVisitSchema('LI_T', USED_TUBES).parse(values);
}

function listErrors(values: VisitFormValues, activity: Activity = 'LI_T') {
  const issues = createVisitSchema(activity, USED_TUBES).safeParse(values).error?.issues ?? [];
  return issues.map(({path, message}) => [
    path.join('.'),
    translateMessage(t, decodeMessage(message)),
  ]);
}

describe('deposit counts', () => {
  it('accepts as many eliminated as inspected', () => {
    const depositCounts = [buildDepositCount({inspectedCount: 2, eliminatedCount: 2})];

    expect(parseValues(buildValues({depositCounts})).depositCounts).toEqual([
      {category: 'B', inspectedCount: 2, eliminatedCount: 2},
    ]);
  });

  it('rejects an eliminated count where nothing was inspected', () => {
    const depositCounts = [buildDepositCount({inspectedCount: 0, eliminatedCount: 1})];

    expect(listErrors(buildValues({depositCounts}))).toEqual([
      ['deposits.B.eliminatedCount', 'B: more eliminated than inspected.'],
    ]);
  });

  it.each([
    ['-1', 'Enter a whole number.'],
    ['1.5', 'Enter a whole number.'],
    ['10000', 'Enter a number from 0 to 9999.'],
  ])('rejects the count %s instead of clamping it', (text, expectedMessage) => {
    const values = buildValues();
    values.deposits.A1.inspectedCount = text;

    expect(listErrors(values)).toEqual([['deposits.A1.inspectedCount', expectedMessage]]);
  });
});

describe('treatment', () => {
  const depositCounts = [buildDepositCount({inspectedCount: 5, eliminatedCount: 2})];

  it('accepts treating each deposit that was not eliminated', () => {
    const treatment = buildTreatment({treatedDepositCount: 3});

    expect(listErrors(buildValues({depositCounts, treatment}))).toEqual([]);
  });

  it('rejects more treated deposits than remain', () => {
    const treatment = buildTreatment({treatedDepositCount: 4});

    expect(listErrors(buildValues({depositCounts, treatment}))).toEqual([
      [
        'treatment.treatedDepositCount',
        'Deposits treated cannot exceed 3 (inspected minus eliminated).',
      ],
    ]);
  });

  it.each(['0,5', '0.5'])('reads %s as half a gram', text => {
    const values = buildValues();
    values.treatment.larvicideGrams = text;

    expect(parseValues(values).treatment?.larvicideGrams).toBe(0.5);
  });

  it('keeps a product that has no quantity', () => {
    const values = buildValues({treatment: buildTreatment({larvicideProduct: 'Bti'})});

    expect(parseValues(values).treatment?.larvicideProduct).toBe('Bti');
  });

  it('outputs no treatment for an empty section', () => {
    expect(parseValues(buildValues()).treatment).toBeNull();
  });
});

describe('samples', () => {
  it('uses the initial tube when the final tube is empty', () => {
    const values = buildValues({samples: [buildSample({tubeStart: 4})]});
    values.samples[0].tubeEnd = '';

    expect(parseValues(values).samples).toMatchObject([{tubeStart: 4, tubeEnd: 4}]);
  });

  it('rejects a final tube below the initial tube', () => {
    expect(listErrors(buildValues({samples: [buildSample({tubeStart: 4, tubeEnd: 3})]}))).toEqual([
      ['samples.0.tubeEnd', 'The final tube cannot be lower than the initial tube.'],
    ]);
  });

  it('names the first tube that another visit already uses', () => {
    expect(listErrors(buildValues({samples: [buildSample({tubeStart: 8, tubeEnd: 14})]}))).toEqual([
      ['samples.0.tubeStart', 'Tube 10 is already used on this work day.'],
    ]);
  });

  it('rejects the second of two samples that share a tube', () => {
    const samples = [buildSample({tubeStart: 1, tubeEnd: 2}), buildSample({tubeStart: 2})];

    expect(listErrors(buildValues({samples}))).toEqual([
      ['samples.1.tubeStart', 'Tube 2 is already used on this work day.'],
    ]);
  });

  it('accepts a sample with no category outside LIRAa', () => {
    expect(listErrors(buildValues({samples: [buildSample()]}))).toEqual([]);
  });

  it('requires the category on a LIRAa day', () => {
    expect(listErrors(buildValues({samples: [buildSample()]}), 'LIRAA')).toEqual([
      ['samples.0.depositCategory', 'LIRAa needs the deposit that the sample came from.'],
    ]);
  });

  it('rejects more samples than inspected deposits in a category', () => {
    expect(listErrors(buildValues({samples: [buildSample({depositCategory: 'C'})]}))).toEqual([
      ['deposits.C.inspectedCount', 'C: more samples than deposits inspected.'],
    ]);
  });
});

describe('pending visits', () => {
  it('drops the prefilled product', () => {
    const treatment = buildTreatment({larvicideProduct: 'Bti'});

    expect(parseValues(buildValues({pendingStatus: 'CLOSED', treatment})).treatment).toBeNull();
  });

  it('reports a pending record that has counts', () => {
    const visit = buildVisit({pendingStatus: 'REFUSED', depositCounts: [buildDepositCount()]});

    expect(findVisitViolations(visit, [])).toEqual([{rule: 'PENDING_WITH_FINDINGS'}]);
  });
});
