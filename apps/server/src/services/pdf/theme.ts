import type { Severity } from '@treile/domain';
import type { StyleDictionary } from 'pdfmake/interfaces';

export const ink = {
  primary: '#0B6785',
  text: '#14212A',
  muted: '#55636B',
  border: '#DDE3E7',
  panel: '#F5F7F8',
} as const;

/** State and risk. A word always goes with the colour, since reports are often printed in grey. */
export const tones = {
  green: { color: '#1B5E34', fill: '#DDF1E3' },
  yellow: { color: '#6B5200', fill: '#FFF2C2' },
  orange: { color: '#8A4200', fill: '#FFE3CC' },
  red: { color: '#A5231B', fill: '#FCE3E0' },
  neutral: { color: ink.muted, fill: '#E8EDF0' },
} as const;
export type Tone = keyof typeof tones;

export const severityTones: Record<Severity, Tone> = { low: 'yellow', medium: 'orange', high: 'red' };

/** Sizes are in points. A Letter page is 612 by 792. */
export const SIDE_MARGIN = 48;
export const BODY_WIDTH = 612 - 2 * SIDE_MARGIN;

export const bodyStyle = { font: 'Inter', fontSize: 9, bold: false, lineHeight: 1.12, color: ink.text } as const;

export const styles = {
  heading: { fontSize: 12, bold: true, color: ink.primary },
  small: { fontSize: 7.5, color: ink.muted },
} satisfies StyleDictionary;
