import type { ReactElement } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange, className } = props;
  return (
    <View role="radiogroup" aria-label={label} className={twMerge('-my-1 flex-row px-[3px]', className)}>
      {/* The track is drawn 36 points high behind segments that are 44 points high to the touch. */}
      <View className="absolute inset-x-0 inset-y-1 rounded-[10px] bg-control" />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-[44px] flex-1 py-[7px]"
          >
            <View
              className={twMerge(
                'grow justify-center rounded-lg px-1',
                isSelected ? 'bg-control-selected' : 'bg-control',
              )}
            >
              <Text
                variant="secondary"
                tone={isSelected ? 'primary' : 'secondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                className="text-center font-semibold"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
