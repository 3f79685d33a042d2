import { type ReactElement, type ReactNode, useRef, useState } from 'react';

import { useScrollToTop } from '@react-navigation/native';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ScreenFooter } from './ScreenFooter';
import { LargeTitle, ScreenHeader } from './ScreenHeader';
import { type ScrollingScreenProps, useScreenScroll } from './useScreenScroll';

// Room below a focused field for its error message.
const FOCUSED_FIELD_MARGIN = 48;

interface ScreenProps extends ScrollingScreenProps {
  children?: ReactNode;
}

/** A scrolling screen with its header, safe areas, pull to refresh, footer and keyboard avoidance. */
export function Screen({ footer, onRefresh, children, ...headerProps }: ScreenProps): ReactElement {
  const { isScrolled, scrollProps } = useScreenScroll({ variant: headerProps.variant, footer, onRefresh });
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader isScrolled={isScrolled} {...headerProps} />
      <KeyboardAwareScrollView ref={scrollViewRef} bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN} {...scrollProps}>
        <View className="gap-3">
          {headerProps.variant === 'tab' && <LargeTitle title={headerProps.title} />}
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</ScreenFooter>
      ) : null}
    </View>
  );
}
