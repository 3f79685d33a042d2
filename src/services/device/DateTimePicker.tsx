import type { ReactElement } from 'react';

import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text, useColorScheme } from 'react-native';

import { COLORS } from '@/constants/colors';
import { FONT_SCALE_LIMIT } from '@/constants/layout';
import { formatDate, formatTime } from '@/formatting/dates';

import type { DateTimePickerProps } from './types';

export function DateTimePicker({ accessibilityLabel, onChange, ...props }: DateTimePickerProps): ReactElement {
  const { accent } = COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const pickerProps = { ...props, onValueChange: (_event: unknown, value: Date) => onChange(value) };
  if (Platform.OS === 'ios') {
    return (
      <NativeDateTimePicker
        {...pickerProps}
        display="compact"
        accentColor={accent}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  // Android has a dialog but no inline control.
  const text = (props.mode === 'date' ? formatDate : formatTime)(props.value.toISOString());
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text }}
      className="min-h-11 justify-center rounded-control bg-control px-3 active:opacity-60"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      <Text maxFontSizeMultiplier={FONT_SCALE_LIMIT} className="font-medium text-[15px] text-primary">
        {text}
      </Text>
    </Pressable>
  );
}
