import {formatLocalizedDate} from '../../src/i18n/dateFormats';
import {formatIndex, formatInteger} from '../../src/i18n/numberFormats';

describe('formatInteger', () => {
  it.each([
    ['en', '38,786'],
    ['pt-BR', '38.786'],
  ] as const)('groups thousands in %s', (language, expected) => {
    expect(formatInteger(38786, language)).toBe(expected);
  });
});

describe('formatIndex', () => {
  it('keeps one decimal for a whole number', () => {
    expect(formatIndex(20, 'pt-BR')).toBe('20,0');
  });

  it('shows a dash for a zero divisor', () => {
    expect(formatIndex(null, 'en')).toBe('—');
  });
});

describe('formatLocalizedDate', () => {
  it.each([
    ['en', 'Tuesday, 9 March'],
    ['pt-BR', 'Terça-feira, 9 de março'],
  ] as const)('spells the weekday in %s', (language, expected) => {
    expect(formatLocalizedDate('2027-03-09', 'longWeekday', language)).toBe(expected);
  });
});
