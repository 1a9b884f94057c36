import {removeAccents} from './text';

const MAX_PART_LENGTH = 40;

function convertToAsciiSlug(text: string): string {
  const words = removeAccents(text).match(/[A-Za-z0-9]+/g) ?? [];
  return words.join('-').slice(0, MAX_PART_LENGTH);
}

/** Builds an ASCII name such as `FAD-01_2027-03-08_Ana-Souza.pdf`. `parts` may hold user text. */
export function buildFileName(parts: readonly string[], extension: string): string {
  return `${parts.map(convertToAsciiSlug).filter(Boolean).join('_')}.${extension}`;
}
