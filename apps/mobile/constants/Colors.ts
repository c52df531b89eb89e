export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'caution' | 'danger';

export interface Palette {
  primary: string;
  /** Text on any tone's `strong` colour. */
  onStrong: string;
  background: string;
  surface: string;
  text: string;
  muted: string;
  border: string;
  /** The edge of something that can be pressed or typed in. */
  outline: string;
  backdrop: string;
  /** `strong` reads on `soft` and on a surface at WCAG AA. */
  tones: Record<Tone, { strong: string; soft: string }>;
}

export const palettes: Record<'light' | 'dark', Palette> = {
  light: {
    primary: '#0B6785',
    onStrong: '#FFFFFF',
    background: '#F5F7F8',
    surface: '#FFFFFF',
    text: '#14212A',
    muted: '#55636B',
    border: '#DDE3E7',
    outline: '#87949C',
    backdrop: 'rgba(17, 23, 27, 0.5)',
    tones: {
      neutral: { strong: '#3D4A52', soft: '#E9EEF1' },
      info: { strong: '#0B6785', soft: '#E1F0F6' },
      success: { strong: '#1B6E3C', soft: '#DDF1E3' },
      warning: { strong: '#6B5200', soft: '#FFF1C2' },
      caution: { strong: '#8F4300', soft: '#FFE4CC' },
      danger: { strong: '#B3261E', soft: '#FCE4E1' },
    },
  },
  dark: {
    primary: '#7CCBE6',
    onStrong: '#11171B',
    background: '#11171B',
    surface: '#1A2329',
    text: '#E8EDF0',
    muted: '#A3B0B8',
    border: '#2E3A42',
    outline: '#65757F',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    tones: {
      neutral: { strong: '#C5CFD5', soft: '#2A353D' },
      info: { strong: '#7CCBE6', soft: '#163744' },
      success: { strong: '#86D6A2', soft: '#173826' },
      warning: { strong: '#F0D264', soft: '#3B3210' },
      caution: { strong: '#FFB877', soft: '#45290F' },
      danger: { strong: '#FFA69E', soft: '#4A1F1C' },
    },
  },
};

/** A signature is dark ink on white in both themes, as it will be printed. */
export const signatureColors = { ink: palettes.light.text, paper: palettes.light.surface };
