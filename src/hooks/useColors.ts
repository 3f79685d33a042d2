import { useColorScheme } from 'react-native';

import { CHART_SERIES, COLORS, type ColorScheme, TINTS, type Tint, type TintColors } from '@/constants/colors';

const THEME_COLORS = {
  light: { ...COLORS.light, chartSeries: CHART_SERIES.light },
  dark: { ...COLORS.dark, chartSeries: CHART_SERIES.dark },
};
const SEEDED_TINTS = ['indigo', 'teal', 'amber', 'pink'] as const;

export type ThemeColors = (typeof THEME_COLORS)[ColorScheme];

export function useScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Color values for props that take no class name. */
export function useColors(): ThemeColors {
  return THEME_COLORS[useScheme()];
}

export function useTintColors(tint: Tint): TintColors {
  return TINTS[useScheme()][tint];
}

/** Returns the same tint for the same seed, so that a symbol has one color on every screen. */
export function getTint(seed: string): Tint {
  const checksum = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 3);
  return SEEDED_TINTS[checksum % SEEDED_TINTS.length] ?? 'indigo';
}
