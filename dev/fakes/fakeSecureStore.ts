import type {SecureStore} from '../../src/services/secure-store/SecureStore';
import type {Faults} from './faults';

interface SecretStorage {
  get(name: string): string | null | undefined;
  set(name: string, value: string): unknown;
}

export function createFakeSecureStore(
  faults: Faults = new Set(),
  storage: SecretStorage = new Map(),
): SecureStore {
  return {
    readSecret: async name => (faults.has('KEY_LOSS') ? null : (storage.get(name) ?? null)),
    async writeSecret(name, value) {
      // A secure store that lost its old entries still accepts new ones.
      faults.delete('KEY_LOSS');
      storage.set(name, value);
    },
  };
}
