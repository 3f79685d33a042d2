import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/layout';

/** True when the system text size is large enough that side-by-side content has to stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
}
