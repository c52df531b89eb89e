import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { fonts, type FontFiles } from './Layout';

export const fontFiles: FontFiles = { [fonts.regular]: Inter_400Regular, [fonts.bold]: Inter_600SemiBold };

export const FONT_FALLBACK: string = '';
