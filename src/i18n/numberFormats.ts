import type {Language} from '../domain/codes';
import type {Coordinates} from '../domain/records';

// These avoid Intl.NumberFormat, which calls into Java on Android and is too slow for each row.

const DECIMAL_MARKS: Record<Language, string> = {en: '.', 'pt-BR': ','};
const GROUP_SEPARATORS: Record<Language, string> = {en: ',', 'pt-BR': '.'};
const COORDINATE_DECIMAL_COUNT = 5;

/** Groups thousands: `1,740` or `1.740`. */
export function formatInteger(value: number, language: Language): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATORS[language]);
}

/** Keeps every decimal of `value` and does not group thousands, so the text can be parsed again. */
export function formatDecimal(value: number, language: Language): string {
  return String(value).replace('.', DECIMAL_MARKS[language]);
}

/** Shows an already rounded index with one decimal, or a dash when its divisor was zero. */
export function formatIndex(value: number | null, language: Language): string {
  return value === null ? '—' : value.toFixed(1).replace('.', DECIMAL_MARKS[language]);
}

export function formatPercentIndex(value: number | null, language: Language): string {
  return formatIndex(value, language) + (value === null ? '' : '%');
}

export function formatCoordinates({latitude, longitude}: Coordinates, language: Language): string {
  return [latitude, longitude]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .map(text => text.replace('.', DECIMAL_MARKS[language]).replace('-', '−'))
    .join(' ');
}
