import { type ReactNode, use, useState } from 'react';

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_GAP, HEADER_HEIGHT, PAGE_MARGIN } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { ScreenHeaderProps } from './ScreenHeader';

const LARGE_TITLE_SCROLL_THRESHOLD = 20;

export interface ScrollingScreenProps extends ScreenHeaderProps {
  footer?: ReactNode;
  /** Enables pull to refresh. The indicator shows until the promise settles; the caller reports failures. */
  onRefresh?: () => Promise<unknown>;
}

interface ScreenScroll {
  /** Whether a tab screen's large title has scrolled away. */
  isScrolled: boolean;
  scrollProps: Omit<ScrollViewProps, 'maintainVisibleContentPosition' | 'style'>;
}

/** The height covered by the tab bar on a tab screen, and by the home indicator elsewhere. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ?? insets.bottom;
}

/** The scroll behavior that Screen and ListScreen share. */
export function useScreenScroll({ variant, footer, onRefresh }: Omit<ScrollingScreenProps, 'title'>): ScreenScroll {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isOnline = useIsOnline();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isTab = variant === 'tab';
  const paddingTop = isTab ? insets.top : insets.top + HEADER_HEIGHT + CONTENT_GAP;

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setIsRefreshing(false);
  }

  const scrollProps: ScreenScroll['scrollProps'] = {
    contentContainerStyle: {
      paddingTop,
      paddingHorizontal: PAGE_MARGIN,
      paddingBottom: PAGE_MARGIN + (footer ? 0 : bottomInset),
    },
    // iOS adds the safe area to these insets.
    scrollIndicatorInsets: { top: HEADER_HEIGHT, bottom: footer ? 0 : bottomInset - insets.bottom },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll: (event) => setIsScrolled(isTab && event.nativeEvent.contentOffset.y > LARGE_TITLE_SCROLL_THRESHOLD),
    refreshControl: onRefresh && (
      <RefreshControl
        // Requests pause while offline, so their promise would keep the indicator on screen.
        refreshing={isRefreshing && isOnline}
        onRefresh={() => void refreshContent()}
        progressViewOffset={paddingTop}
        tintColor={colors.secondary}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    ),
  };

  return { isScrolled, scrollProps };
}
