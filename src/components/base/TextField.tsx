import { type ReactElement, type ReactNode, useState } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends InputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  inputClassName?: string;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  prefix,
  suffix,
  trailing,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={twMerge('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text variant="secondary" className="px-1 font-medium">
          {label}
        </Text>
      )}
      <View
        className={twMerge(
          'min-h-[50px] flex-row items-center gap-2 rounded-control border border-border bg-card px-3.5',
          isFocused && 'border-accent',
          error && 'border-loss',
        )}
      >
        {icon && <Icon name={icon} color="secondary" />}
        {prefix ? <Text tone="secondary">{prefix}</Text> : null}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          className={inputClassName}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? <Text tone="secondary">{suffix}</Text> : null}
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="secondary" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
