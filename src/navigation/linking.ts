import { useCallback } from 'react';

import { useLinkTo } from '@react-navigation/native';

export const LINK_PREFIX = 'plainstake://';

/** Returns a function that opens the screen for a `plainstake://` link. */
export function useOpenLink(): (link: string) => void {
  const linkTo = useLinkTo();
  return useCallback((link) => linkTo(link.replace(LINK_PREFIX, '/')), [linkTo]);
}
