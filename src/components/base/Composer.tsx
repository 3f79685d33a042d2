import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useColors } from '@/hooks/useColors';

import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const VARIANTS = {
  pill: { containerClass: 'rounded-[25px] border border-border bg-card', icon: 'arrow-up' },
  inset: { containerClass: 'rounded-control bg-background', icon: 'arrow-right' },
} as const;

interface ComposerProps extends InputProps {
  value: string;
  placeholder: string;
  /** Receives the trimmed text, and is not called while that is empty. */
  onSubmit: (text: string) => void;
  label?: string;
  sendLabel?: string;
  disabled?: boolean;
  isSending?: boolean;
  variant?: keyof typeof VARIANTS;
}

/** A field for one sentence, which wraps. The keyboard's return key submits it. */
export function Composer({
  onSubmit,
  label,
  sendLabel,
  disabled = false,
  isSending = false,
  variant = 'pill',
  className,
  ...inputProps
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { containerClass, icon } = VARIANTS[variant];
  const text = inputProps.value.trim();
  const canSubmit = text !== '' && !disabled && !isSending;

  function submitText(): void {
    if (canSubmit) onSubmit(text);
  }

  return (
    <View className={twMerge('min-h-[50px] flex-row items-center pl-4 pr-0.5', containerClass, className)}>
      <Input
        aria-label={label ?? inputProps.placeholder}
        aria-disabled={disabled}
        editable={!disabled}
        multiline
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={submitText}
        className={twMerge('max-h-[144px]', disabled && 'opacity-50')}
        {...inputProps}
      />
      <View className="h-12 w-11 items-center justify-center self-end">
        {isSending ? (
          <ActivityIndicator color={colors.accent} aria-label={t('states.loading')} />
        ) : (
          <IconButton
            icon={icon}
            variant="filled"
            label={sendLabel ?? t('actions.send')}
            disabled={!canSubmit}
            onPress={submitText}
          />
        )}
      </View>
    </View>
  );
}
