import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';

import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/base/IconButton';
import { Text } from '@/components/base/Text';
import { PAGE_MARGIN } from '@/constants/layout';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  children?: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents="none" style={style} className="rounded-t-sheet border-t border-border bg-background" />;
}

function Handle(): ReactElement {
  return <View className="mt-2 h-1 w-9 self-center rounded-full bg-chart-benchmark opacity-40" />;
}

function PresentedSheet(props: SheetProps & { onDismiss: () => void }): ReactElement {
  const { isOpen, onClose, onDismiss, title, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + PAGE_MARGIN}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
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
            <Text variant="figure" role="heading" className="flex-1 text-center">
              {title}
            </Text>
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

  const handleDismiss = () => {
    setIsMounted(false);
    // A drag or a tap on the backdrop dismisses the sheet without its owner knowing.
    if (props.isOpen) props.onClose();
  };
  return <PresentedSheet {...props} onDismiss={handleDismiss} />;
}
