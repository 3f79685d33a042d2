import { type ReactElement, type ReactNode, createContext, use, useEffect, useState } from 'react';

import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from '@/components/base/Button';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { PAGE_MARGIN } from '@/constants/layout';
import { announceMessage } from '@/hooks/useAnnouncement';

export const TOAST_DURATION_MS = 6000;
// Clears the tab bar, and a footer with one row of buttons.
const BOTTOM_OFFSET = 84;

export interface ToastContent {
  message: string;
  action?: Action;
}

type ShowToast = (toast: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside ToastProvider');
  return showToast;
}

function Toast({ message, action, onHide }: ToastContent & { onHide: () => void }): ReactElement {
  return (
    <View role="status" className="min-h-[50px] flex-row items-center rounded-control bg-toast pl-4">
      <Text tone="onButton" className="flex-1 py-3 pr-4">
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            onHide();
            action.onPress();
          }}
          className="min-h-[50px] justify-center px-4"
        >
          <Text variant="label" className="text-toast-action">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Shows one toast at a time; a new one replaces the previous one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    announceMessage(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ position: 'absolute', left: PAGE_MARGIN, right: PAGE_MARGIN, bottom: insets.bottom + BOTTOM_OFFSET }}
        >
          <Animated.View key={toast.message} entering={FadeInDown}>
            <Toast {...toast} onHide={() => setToast(null)} />
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}
