const NON_ASCII_RUN = /[\u0080-\uffff]+/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SORT_KEY_DIGIT_COUNT = 8;

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the comparison form of `text`: lower case, without accents or repeated spaces. */
export function normalizeText(text: string): string {
  // Hermes implements normalize() through Java on Android, so ASCII runs bypass it.
  return collapseWhitespace(text).replace(NON_ASCII_RUN, removeAccents).toLowerCase();
}

/** Returns a key whose binary order is natural order (2, 10, 10A). `007` and `7` share a key. */
export function getNaturalSortKey(text: string): string {
  return normalizeText(text).replace(/\d+/g, digits => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

export function compareText(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

export function compareNaturally(left: string, right: string): number {
  return compareText(getNaturalSortKey(left), getNaturalSortKey(right));
}

/** Joins the parts that have text, as in `Block 12 · Residence`. */
export function joinDetails(parts: ReadonlyArray<string | null | undefined | false>): string {
  return parts.filter(Boolean).join(' · ');
}
