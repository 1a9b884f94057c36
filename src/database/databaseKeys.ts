import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';
import type {SecureStore} from '../services/secure-store/SecureStore';

const KEY_BYTE_COUNT = 32;
const KEY_PATTERN = /^[0-9a-f]{64}$/;

/** Resolves null when the key is absent or malformed, or the secure store rejects. */
export async function readDatabaseKey(
  secureStore: SecureStore,
  keyName: string,
): Promise<string | null> {
  const hexKey = await secureStore.readSecret(keyName).catch(() => null);
  // SQLCipher writes plaintext when given an empty key.
  return hexKey !== null && KEY_PATTERN.test(hexKey) ? hexKey : null;
}

/** Stores a random key and reads it back, so that nothing is encrypted with a key that was lost. */
export async function createDatabaseKey(
  secureStore: SecureStore,
  keyName: string,
): Promise<string> {
  const hexKey = bytesToHex(randomBytes(KEY_BYTE_COUNT));
  await secureStore.writeSecret(keyName, hexKey);
  if ((await readDatabaseKey(secureStore, keyName)) !== hexKey) {
    throw new Error(`The secure store did not return the value written to keyName "${keyName}"`);
  }
  return hexKey;
}
