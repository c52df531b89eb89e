import AsyncStorage from '@react-native-async-storage/async-storage';
import { currentUserId } from '@/stores/session';
import { failAsStorageFull } from './errors';

const keyOf = (name: string, userId = currentUserId()): string => `treile/draft/${userId}/${name}`;

/** Small things that the device remembers for one user: a half-filled form, the last site. One key each. */
export const drafts = {
  async read<Value>(name: string, userId?: string): Promise<Value | null> {
    const stored = await AsyncStorage.getItem(keyOf(name, userId));
    return stored ? (JSON.parse(stored) as { value: Value }).value : null;
  },
  write: (name: string, value: unknown): Promise<void> =>
    AsyncStorage.setItem(keyOf(name), JSON.stringify({ format: 1, value })).catch(failAsStorageFull),
  remove: (name: string): Promise<void> => AsyncStorage.removeItem(keyOf(name)),
};
