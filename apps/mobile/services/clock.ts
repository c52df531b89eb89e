import AsyncStorage from '@react-native-async-storage/async-storage';
import { chileDay, type Day, type Instant } from '@treile/domain';
import { useConnection } from '@/stores/connection';

const OFFSET_KEY = 'treile/clock-offset';
/** The Date header has whole seconds and takes time to arrive, so smaller differences are noise. */
const TOLERANCE_MS = 5000;

/** The device's time, corrected by its last known offset from the server. */
export function now(): Instant {
  return new Date(Date.now() + useConnection.getState().clockOffset).toISOString();
}

export function today(): Day {
  return chileDay(now());
}

/** The server stamped `dateHeader` at some moment between `askedAt` and now. */
export function noteServerTime(dateHeader: string, askedAt: number): void {
  const roundTrip = Date.now() - askedAt;
  const clockOffset = Date.parse(dateHeader) - (askedAt + roundTrip / 2);
  if (!(Math.abs(clockOffset - useConnection.getState().clockOffset) > TOLERANCE_MS + roundTrip / 2)) return;
  useConnection.setState({ clockOffset });
  AsyncStorage.setItem(OFFSET_KEY, String(clockOffset)).catch(() => undefined);
}

export async function restoreClock(): Promise<void> {
  useConnection.setState({ clockOffset: Number(await AsyncStorage.getItem(OFFSET_KEY)) });
}
