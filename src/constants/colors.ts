// The only place where colors are defined. Tailwind, the navigators and Skia all read these values.

const LIGHT_COLORS = {
  background: '#F2F2F6',
  card: '#FFFFFF',
  control: '#EBEBF1',
  controlSelected: '#FFFFFF',
  border: '#E3E3EA',
  primary: '#11181C',
  secondary: '#626A73',
  accent: '#3434DB',
  accentSoft: '#EAEAFD',
  button: '#3434DB',
  onButton: '#FFFFFF',
  danger: '#C62A3B',
  muted: '#626A73',
  gain: '#08774A',
  gainSoft: '#E1F4EB',
  loss: '#C62A3B',
  lossSoft: '#FDECEE',
  warning: '#8A5200',
  warningSoft: '#FFF3DC',
  toast: '#23232B',
  toastAction: '#B4B6FF',
  bar: '#FAFAFC',
  chartBenchmark: '#8B919B',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Record<ColorName, string> = {
  background: '#0E0E12',
  card: '#1C1C21',
  control: '#2A2A31',
  controlSelected: '#4A4A55',
  border: '#2E2E36',
  primary: '#ECEDEE',
  secondary: '#9BA1A9',
  accent: '#979AFF',
  accentSoft: '#25254A',
  button: '#4B4BF5',
  onButton: '#FFFFFF',
  danger: '#C62A3B',
  muted: '#5B5F69',
  gain: '#45D693',
  gainSoft: '#14342A',
  loss: '#FF7F8A',
  lossSoft: '#3B1E24',
  warning: '#FFC465',
  warningSoft: '#35290F',
  toast: '#383842',
  toastAction: '#B4B6FF',
  bar: '#141418',
  chartBenchmark: '#7D838D',
};

export const COLORS: Record<ColorScheme, Record<ColorName, string>> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Category colors in order of use. The last one is gray and stands for "everything else". */
export const CHART_SERIES = {
  light: ['#3434DB', '#7B7FF2', '#1AA6B7', '#E9A23B', '#D9619B', '#B4B8C2'],
  dark: ['#7478FF', '#B4B6FF', '#35C3D4', '#F2B455', '#EA7FB2', '#5B5F69'],
} as const;

export type Tint = 'indigo' | 'teal' | 'amber' | 'pink' | 'gray';

export interface TintColors {
  background: string;
  foreground: string;
  solid: string;
}

export const TINTS: Record<ColorScheme, Record<Tint, TintColors>> = {
  light: {
    indigo: { background: '#E2E2FA', foreground: '#2A2AB0', solid: '#3434DB' },
    teal: { background: '#DDF2F5', foreground: '#0E6F7B', solid: '#1AA6B7' },
    amber: { background: '#FCF1E2', foreground: '#946017', solid: '#E9A23B' },
    pink: { background: '#F9E7F0', foreground: '#A03E6E', solid: '#D9619B' },
    gray: { background: '#E6E6EC', foreground: '#5A626B', solid: '#B4B8C2' },
  },
  dark: {
    indigo: { background: '#2A2A45', foreground: '#A5A8FF', solid: '#979AFF' },
    teal: { background: '#20373E', foreground: '#62D0DE', solid: '#35C3D4' },
    amber: { background: '#3E3429', foreground: '#F5C57B', solid: '#F2B455' },
    pink: { background: '#3D2C38', foreground: '#F09FC5', solid: '#EA7FB2' },
    gray: { background: '#2A2A31', foreground: '#9BA1A9', solid: '#5B5F69' },
  },
};

/** Backgrounds for white text, the same in both color schemes. */
export const GRADIENTS = {
  brand: ['#3D3DF0', '#12128C'],
  green: ['#0B8570', '#07595B'],
  amber: ['#AA650B', '#7F3F08'],
  indigo: ['#4B4BF0', '#1C1C9C'],
  pink: ['#C03F80', '#7D2260'],
  blue: ['#157CB0', '#124A80'],
  gray: ['#5B636F', '#2F343C'],
} as const;

export type GradientName = keyof typeof GRADIENTS;

export const LOGO_COLORS = { tile: '#FFFFFF', letter: '#3434DB', dot: '#1AA6B7' } as const;

/** Appends an alpha channel to a six-digit hex color. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}
