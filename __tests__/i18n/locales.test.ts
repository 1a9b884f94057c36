import {en} from '../../src/i18n/locales/en';
import {ptBR} from '../../src/i18n/locales/pt-BR';

/** Replaces each text by the sorted names of its interpolated values, apart from `count`. */
function listPlaceholders(translations: object | string): object {
  if (typeof translations === 'string') {
    return [...new Set(translations.match(/(?<={{)(?!count\b)\w+/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(translations).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

it('interpolates the same values in Portuguese as in English', () => {
  expect(listPlaceholders(ptBR)).toEqual(listPlaceholders(en));
});
