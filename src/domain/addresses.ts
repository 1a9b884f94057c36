import {getNaturalSortKey, normalizeText} from '../shared/utils/text';
import type {Address, Property} from './records';

/** Sorts before every printable character, so a joined key orders by its first part first. */
const KEY_SEPARATOR = '\u0001';

const UNNUMBERED_PATTERN = /^(s ?[/.]? ?n[.º°o]*|sem (numero|n[.º°o]*)|0+|[-–—])$/;
const SEQUENCE_PATTERN = /^(.*\d\w*) ?\/ ?(\d+)$/;

/** Whether `number` is `s/n` (sem número), 0 or a dash, which several properties can share. */
export function isUnnumbered(number: string): boolean {
  return UNNUMBERED_PATTERN.test(normalizeText(number));
}

/** Splits a block or house number such as `12/1` into 12 and sequence 1. `s/n` stays whole. */
export function splitSequence(text: string): {base: string; sequence: string} {
  const match = SEQUENCE_PATTERN.exec(text);
  return match ? {base: match[1], sequence: match[2]} : {base: text, sequence: ''};
}

/** Returns the natural key of a property. Equal keys mean the same address. */
export function getAddressKey(address: Address): string {
  const number = isUnnumbered(address.number) ? 's/n' : address.number;
  return [address.neighbourhood, address.block, address.street, number, address.complement ?? '']
    .map(getNaturalSortKey)
    .join(KEY_SEPARATOR);
}

/** Returns the position of a property within its block: by side, street, number and complement. */
export function getOrderInBlock(
  property: Pick<Property, 'side' | 'street' | 'number' | 'complement'>,
): string {
  return [property.side ?? '', property.street, property.number, property.complement ?? '']
    .map(getNaturalSortKey)
    .join(KEY_SEPARATOR);
}

export function formatStreetAddress(
  address: Pick<Address, 'street' | 'number' | 'complement'>,
): string {
  return [address.street, address.number, address.complement].filter(Boolean).join(', ');
}
