import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import { fonts, type FontFiles } from './Layout';

/** Latin subsets, a fourteenth of the full files. */
export const fontFiles: FontFiles = { [fonts.regular]: regular, [fonts.bold]: bold };

export const FONT_FALLBACK: string = ', system-ui, sans-serif';
