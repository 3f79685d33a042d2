import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/base/IconButton';
import { Text } from '@/components/base/Text';
import { PAGE_MARGIN } from '@/constants/layout';

import { useModalSheet } from './OverlayProvider';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  children?: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden pointerEvents="box-none" className="absolute inset-0">
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents="none" style={style} className="rounded-t-sheet border-t border-border bg-background" />;
}

function Handle(): ReactElement {
  return <View className="mt-2 h-1 w-9 self-center rounded-full bg-chart-benchmark opacity-40" />;
}

/** Closes an open sheet on Android's back button, and when a link opens another screen under it. */
function useCloseOnNavigation({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>): void {
  const navigation = useNavigation();
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return undefined;
    const removeBlurListener = navigation.addListener('blur', () => closeSheet());
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => {
      removeBlurListener();
      backSubscription.remove();
    };
  }, [isOpen, navigation]);
}

function PresentedSheet(props: SheetProps & { onDismiss: () => void }): ReactElement {
  const { isOpen, onClose, onDismiss, title, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<View>(null);
  useModalSheet(isOpen);
  useCloseOnNavigation({ isOpen, onClose });

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  function focusTitle(snapIndex: number): void {
    if (snapIndex === 0 && titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default a screen reader takes the whole sheet for one slider named "Bottom Sheet".
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      topInset={insets.top + PAGE_MARGIN}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={focusTitle}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-4"
          style={{ paddingBottom: insets.bottom + PAGE_MARGIN }}
        >
          <View className="-mr-2 flex-row items-center pl-9">
            <View ref={titleRef} accessible role="heading" className="flex-1">
              <Text variant="figure" className="text-center">
                {title}
              </Text>
            </View>
            <IconButton icon="close" variant="muted" label={t('actions.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet as tall as its content, mounted from opening until its closing animation ends. */
export function Sheet(props: SheetProps): ReactElement | null {
  const [isMounted, setIsMounted] = useState(false);
  if (props.isOpen && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  function handleDismiss(): void {
    setIsMounted(false);
    // A drag or a tap on the backdrop dismisses the sheet without its owner knowing.
    if (props.isOpen) props.onClose();
  }
  return <PresentedSheet {...props} onDismiss={handleDismiss} />;
}
