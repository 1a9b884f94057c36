import {pbkdf2} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';
import {z} from 'zod';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

/**
 * Hermes runs a few thousand iterations a second on a low-end phone. No usable count protects six
 * digits from a search, so the hash never leaves the encrypted database.
 */
const ITERATION_COUNT = 1_000;
const SALT_BYTE_COUNT = 16;

const pinSchema = z.string().regex(/^\d+$/).min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH);

function deriveDigest(pin: string, salt: string, iterationCount: number): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, {c: iterationCount}));
}

/** Returns `iterationCount:salt:digest`, with a random salt. */
export function hashPin(pin: string): string {
  const salt = bytesToHex(randomBytes(SALT_BYTE_COUNT));
  const digest = deriveDigest(pinSchema.parse(pin), salt, ITERATION_COUNT);
  return [ITERATION_COUNT, salt, digest].join(':');
}

export function isPinCorrect(pin: string, pinHash: string): boolean {
  const [iterationCount, salt, digest] = pinHash.split(':');
  return deriveDigest(pin, salt, Number(iterationCount)) === digest;
}
