import type { Day } from '@treile/domain';
import type { Tone } from '../pdf/theme';

/** Text is always written as text, never as a formula. */
export type SheetCell =
  | string
  | number
  | null
  | { day: Day }
  | { number: number; format: '#,##0' | '#,##0.00' }
  | { text: string; tone: Tone };

/** One header row and its data. Plain values, since it crosses to a worker thread. */
export interface SheetSpec {
  /** Chosen by us, never by a user: Excel forbids many characters here. */
  name: string;
  /** Title to width in characters. */
  columns: Record<string, number>;
  rows: SheetCell[][];
  /** Plain text at the top of each printed page. */
  pageHeader?: string;
}
