import type { KeepInstalled } from './platform';

/** A phone app is installed and updated by its store. */
export const keepInstalled: KeepInstalled = () => () => undefined;
