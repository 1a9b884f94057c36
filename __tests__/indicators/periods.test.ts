import {findPeriodPreset, getPresetPeriod} from '../../src/domain/indicators/periods';

it.each([
  ['TODAY', '2027-03-31', '2027-03-31'],
  ['THIS_WEEK', '2027-03-28', '2027-04-03'],
  ['LAST_WEEK', '2027-03-21', '2027-03-27'],
  ['THIS_MONTH', '2027-03-01', '2027-03-31'],
  ['LAST_MONTH', '2027-02-01', '2027-02-28'],
  ['THIS_YEAR', '2027-01-01', '2027-12-31'],
] as const)('resolves %s on 31 March 2027 as %s to %s', (preset, startDate, endDate) => {
  expect(getPresetPeriod(preset, '2027-03-31')).toEqual({startDate, endDate});
});

it('finds no preset for a period that only starts like one', () => {
  expect(findPeriodPreset({startDate: '2027-03-01'}, '2027-03-31')).toBeNull();
});
