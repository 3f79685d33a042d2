import type { ReactElement } from 'react';

import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { CONTENT_GAP } from '@/constants/layout';

import { useBottomInset } from './useScreenScroll';

export function FooterBar({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const paddingBottom = useBottomInset() + CONTENT_GAP;
  return (
    <View onLayout={onLayout} className="gap-2 border-t border-border bg-bar px-4 pt-3" style={{ paddingBottom }}>
      {children}
    </View>
  );
}

/** A scrolling screen's actions, which stay above the keyboard. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  return (
    <KeyboardStickyView offset={{ opened: useBottomInset() }}>
      <FooterBar {...props} />
    </KeyboardStickyView>
  );
}
