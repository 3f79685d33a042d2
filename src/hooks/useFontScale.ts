import { useWindowDimensions } from 'react-native';

import { FONT_SCALE_LIMIT } from '@/constants/layout';

/** The factor by which body text is drawn larger: the system text size, up to FONT_SCALE_LIMIT. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, FONT_SCALE_LIMIT);
}
