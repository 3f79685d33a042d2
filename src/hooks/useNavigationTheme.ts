import { useMemo } from 'react';

import type { Theme } from '@react-navigation/native';

import { COLORS } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';

import { useScheme } from './useColors';

const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.normal, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const scheme = useScheme();
  return useMemo(() => {
    const { accent, background, card, primary, border, danger } = COLORS[scheme];
    return {
      dark: scheme === 'dark',
      colors: { primary: accent, background, card, text: primary, border, notification: danger },
      fonts: NAVIGATION_FONTS,
    };
  }, [scheme]);
}
