import type * as SecureStore from 'expo-secure-store';
import type { AppProcess } from '../support/appProcess';
import { codedError } from './codedError';

/** Some iOS releases refuse more. */
const VALUE_BYTES = 2048;

function checked(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export class Keychain {
  readonly entries = new Map<string, string>();
  /** As after an Android update that loses the keystore. */
  unreadable = false;

  module(app: AppProcess) {
    const calls = {
      getItemAsync: async (key) => {
        if (this.unreadable) throw codedError('ERR_DECRYPT', `Could not decrypt the value for key '${key}'`);
        return this.entries.get(checked(key)) ?? null;
      },
      setItemAsync: async (key, value) => {
        if (Buffer.byteLength(value) > VALUE_BYTES) throw codedError('ERR_KEY_CHAIN', 'The value is too large');
        this.entries.set(checked(key), value);
      },
      deleteItemAsync: async (key) => void this.entries.delete(checked(key)),
    } satisfies Partial<typeof SecureStore>;
    return { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, ...app.bind(calls) };
  }
}
