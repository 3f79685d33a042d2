import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Text } from '@/components/base/Text';

import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The owner closes the sheet, so that it can stay open while the action runs. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { message, confirmLabel, cancelLabel, onConfirm, isDestructive, isLoading, children, ...sheetProps } = props;
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text tone="secondary" className="px-2 text-center">
        {message}
      </Text>
      {children}
      <View className="gap-1 pt-2">
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button variant="plain" label={cancelLabel ?? t('actions.cancel')} onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}
