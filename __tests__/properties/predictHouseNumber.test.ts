import {predictHouseNumber} from '../../src/domain/properties/predictHouseNumber';

it.each([
  [['10', '12'], '14'],
  [['153', '151'], '149'],
  [['10'], '12'],
  [['100', '110'], '120'],
  [['10', '12', '12A'], '14'],
  [['10', '12', '12/1'], '14'],
  [['10', '12', 's/n'], '14'],
  [['s/n'], ''],
  [['4', '2'], ''],
  [['99999999999999999999'], ''],
])('follows %j with "%s"', (visitedNumbers, expectedNumber) => {
  expect(predictHouseNumber(visitedNumbers, visitedNumbers)).toBe(expectedNumber);
});

it('skips a number that is already registered', () => {
  expect(predictHouseNumber(['10', '12'], ['10', '12', '14'])).toBe('16');
});
