import { ThemeProvider } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { palettes } from '@/constants/Colors';
import { DESKTOP_WIDTH } from '@/constants/Layout';
import { themes } from '@/constants/Theme';

export const PaletteContext = createContext(palettes.light);
export const DesktopContext = createContext(false);

interface AppearanceProviderProps {
  children: ReactNode;
}

/** Follows the system's light or dark setting and the window's width. */
export function AppearanceProvider({ children }: AppearanceProviderProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <PaletteContext value={palettes[scheme]}>
      <DesktopContext value={useWindowDimensions().width >= DESKTOP_WIDTH}>
        <PaperProvider theme={themes[scheme].paper}>
          <ThemeProvider value={themes[scheme].navigation}>{children}</ThemeProvider>
        </PaperProvider>
      </DesktopContext>
    </PaletteContext>
  );
}
