import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { palettes, type Palette } from './Colors';
import { FONT_FALLBACK } from './FontFiles';
import { fonts, RADIUS } from './Layout';

type PaperTheme = typeof MD3LightTheme;

const regular = fonts.regular + FONT_FALLBACK;
const bold = fonts.bold + FONT_FALLBACK;

export const typography = {
  figure: { fontFamily: bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: bold, fontSize: 15, lineHeight: 22 },
  // Below 16, Safari zooms the page when a field is focused.
  lead: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
} as const;

function paperTheme(base: PaperTheme, colors: Palette, inverse: Palette): PaperTheme {
  const { primary, onStrong, background, surface, text, muted, border, outline, backdrop } = colors;
  const { info, neutral, danger } = colors.tones;
  return {
    ...base,
    roundness: RADIUS,
    fonts: configureFonts({ config: { fontFamily: regular, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...{ primary, onPrimary: onStrong, primaryContainer: info.soft, onPrimaryContainer: primary },
      ...{ secondary: primary, onSecondary: onStrong, secondaryContainer: info.soft, onSecondaryContainer: primary },
      ...{ tertiary: primary, onTertiary: onStrong, tertiaryContainer: info.soft, onTertiaryContainer: primary },
      ...{ error: danger.strong, onError: onStrong, errorContainer: danger.soft, onErrorContainer: danger.strong },
      ...{ background, onBackground: text, surface, onSurface: text, surfaceVariant: border, onSurfaceVariant: muted },
      ...{ surfaceDisabled: neutral.soft, onSurfaceDisabled: outline, outline, outlineVariant: border },
      ...{ inverseSurface: inverse.surface, inverseOnSurface: inverse.text, inversePrimary: inverse.primary },
      ...{ shadow: '#000000', scrim: '#000000', backdrop },
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function navigationTheme(dark: boolean, { primary, background, surface, text, border, tones }: Palette): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: { primary, background, card: surface, text, border, notification: tones.danger.strong },
  };
}

export const themes = {
  light: {
    paper: paperTheme(MD3LightTheme, palettes.light, palettes.dark),
    navigation: navigationTheme(false, palettes.light),
  },
  dark: {
    paper: paperTheme(MD3DarkTheme, palettes.dark, palettes.light),
    navigation: navigationTheme(true, palettes.dark),
  },
};
