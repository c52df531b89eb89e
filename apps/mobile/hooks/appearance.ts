import { use } from 'react';
import type { Palette } from '@/constants/Colors';
import { RADIUS, TOUCH } from '@/constants/Layout';
import { DesktopContext, PaletteContext } from '@/contexts/AppearanceContext';

export function useColors(): Palette {
  return use(PaletteContext);
}

export function useDesktop(): boolean {
  return use(DesktopContext);
}

/** The space between a page's edge and its content. */
export function useGutter(): number {
  return useDesktop() ? 24 : 16;
}

export interface ControlLook {
  minHeight: number;
  borderWidth: number;
  borderRadius: number;
  borderColor: string;
  backgroundColor: string;
}

/** The box that every input, list of choices and date field shares. */
export function useControlLook(error?: string): ControlLook {
  const { surface, outline, tones } = useColors();
  return {
    minHeight: TOUCH,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: error ? tones.danger.strong : outline,
    backgroundColor: surface,
  };
}
