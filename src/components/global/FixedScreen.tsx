import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT } from '@/constants/layout';

import { FooterBar } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomInset } from './useScreenScroll';

interface FixedScreenProps extends ScreenHeaderProps {
  footer?: ReactNode;
  children?: ReactNode;
}

/** A screen whose content scrolls by itself. It fills the room between the header and the footer or keyboard. */
export function FixedScreen({ footer, children, ...headerProps }: FixedScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader {...headerProps} />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
        <View
          className="flex-1"
          style={{ marginTop: insets.top + HEADER_HEIGHT, marginBottom: footer ? 0 : bottomInset }}
        >
          {children}
        </View>
        {footer ? <FooterBar>{footer}</FooterBar> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
