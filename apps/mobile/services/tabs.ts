import { Mutex } from 'async-mutex';
import type { Tabs } from './platform';

const locks: Record<string, Mutex> = {};

/** A phone runs one copy of the app, so there is nobody to tell. */
export const tabs: Tabs = {
  exclusively: (lock, act) => (locks[lock] ??= new Mutex()).runExclusive(act),
  announce: () => undefined,
  listen: () => () => undefined,
};
