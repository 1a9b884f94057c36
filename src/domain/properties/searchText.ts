import {collapseWhitespace} from '../../shared/utils/text';
import {splitSearchWords} from '../splitSearchWords';
import type {PropertyFormValues} from './propertySchema';

const BLOCK_PATTERN = /(?:^| )(?:block|quarteir[aã]o|quart\.?) (\d[^ ,]*)/i;
const NUMBER = String.raw`(\d[^ ,]*|s/n)`;

/** The patterns capture the street, the number and the complement. The first match applies. */
const ADDRESS_PATTERNS = [
  new RegExp(`^([^,]*), ?${NUMBER}[ ,]*(.*)$`, 'i'),
  new RegExp(`^(.* |)${NUMBER}()$`, 'i'),
];

interface SearchTerms {
  /** Normalised. Each must occur somewhere in the address. */
  words: string[];
  /** Set by a phrase such as `block 12`, since `12` alone also matches house numbers. */
  block: string | null;
}

function extractBlock(searchText: string): {block: string | null; remainder: string} {
  const text = collapseWhitespace(searchText);
  return {
    block: BLOCK_PATTERN.exec(text)?.[1] ?? null,
    remainder: text.replace(BLOCK_PATTERN, '').replace(/^[ ,]+|[ ,]+$/g, ''),
  };
}

export function parseSearchTerms(searchText: string): SearchTerms {
  const {block, remainder} = extractBlock(searchText);
  return {block, words: splitSearchWords(remainder)};
}

/** Returns the fields of the property form that `searchText` states. */
export function parseSearchedAddress(searchText: string): Partial<PropertyFormValues> {
  const {block, remainder} = extractBlock(searchText);
  const match = ADDRESS_PATTERNS.map(pattern => pattern.exec(remainder)).find(Boolean);
  const [street, number, complement] = match ? match.slice(1) : [remainder, '', ''];
  return {number, complement, ...(street && {street: street.trim()}), ...(block && {block})};
}
