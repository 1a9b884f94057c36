import {normalizeText} from '../shared/utils/text';

/** Returns the normalised words of `searchText`, which spaces or commas separate. */
export function splitSearchWords(searchText: string): string[] {
  return normalizeText(searchText).match(/[^ ,]+/g) ?? [];
}
