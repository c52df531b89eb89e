// Apart from the main entry, so that the app does not carry the rules for reading files.
export { ReadError, type Sheet } from './cells';
export type { ChecklistRow } from './checklist';
export { parseDay } from './days';
export { findHeader, HEADER_SEARCH_ROWS } from './header';
export { interpret, readers, TOO_MANY_ROWS } from './interpret';
export type { RosterRow } from './roster';
export type { MatrixRow } from './matrix';
