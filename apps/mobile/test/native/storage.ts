import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { AppProcess } from '../support/appProcess';

const TOTAL_BYTES = 6 * 1024 * 1024;
const ENTRY_BYTES = 2 * 1024 * 1024;
const FILLER = 'filler';

const sizeOf = (entries: Map<string, string>) =>
  [...entries].reduce((total, [key, value]) => total + Buffer.byteLength(key) + Buffer.byteLength(value), 0);

/** AsyncStorage with Android's limits, on both platforms: an iPhone's fails the same way once its disk is full. */
export class Storage {
  entries = new Map<string, string>();

  fill({ leaving = 0 } = {}) {
    this.free();
    this.entries.set(FILLER, 'x'.repeat(TOTAL_BYTES - sizeOf(this.entries) - FILLER.length - leaving));
  }

  free() {
    this.entries.delete(FILLER);
  }

  module(app: AppProcess) {
    const calls = {
      getItem: async (key) => this.read(key),
      setItem: async (key, value) => this.write([[key, value]]),
      removeItem: async (key) => void this.entries.delete(key),
      getAllKeys: async () => [...this.entries.keys()].sort(),
      multiGet: async (keys) => keys.map((key): [string, string | null] => [key, this.read(key)]),
      multiSet: async (pairs) => this.write(pairs),
      multiRemove: async (keys) => keys.forEach((key) => this.entries.delete(key)),
    } satisfies Partial<AsyncStorageStatic>;
    return { __esModule: true, default: app.bind(calls) };
  }

  /** An oversized entry is stored without complaint, and fails only when it is read back. */
  private read(key: string) {
    const value = this.entries.get(key) ?? null;
    if (value && Buffer.byteLength(value) > ENTRY_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  private write(pairs: readonly (readonly [string, string])[]) {
    const entries = new Map([...this.entries, ...pairs]);
    if (sizeOf(entries) > TOTAL_BYTES) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.entries = entries;
  }
}
