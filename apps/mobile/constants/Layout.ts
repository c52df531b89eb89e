export const RADIUS = 8;
/** The least that a gloved thumb can hit. */
export const TOUCH = 48;
/** The largest text scale in the header and the tab bar, which do not scroll. */
export const BAR_FONT_SCALE = 1.2;
export const DESKTOP_WIDTH = 1024;
export const FORM_WIDTH = 400;
export const READING_WIDTH = 760;

export const fonts = { regular: 'Inter-Regular', bold: 'Inter-SemiBold' } as const;
export type FontFiles = Record<(typeof fonts)[keyof typeof fonts], number>;
