import type { ReactElement, ReactNode } from 'react';

import { useField } from 'formik';
import { View, useWindowDimensions } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { FieldError } from '@/components/base/FieldError';
import { Input } from '@/components/base/Input';
import { ListRow, type ListRowProps } from '@/components/base/ListRow';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';

// On a narrower screen the name needs the tile's width.
const MIN_WINDOW_WIDTH_FOR_TILE = 360;

interface NumberFieldRowProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  symbol: string;
  /** The Formik path of the field. */
  name: string;
  label: string;
  /** Shown while the field's value is null. */
  defaultText?: string;
  suffix?: string;
  accessory?: ReactNode;
}

/** A holding with a number input at its right. The error takes the row's full width. */
export function NumberFieldRow(props: NumberFieldRowProps): ReactElement {
  const { symbol, name, label, defaultText, suffix, accessory, ...rowProps } = props;
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string | null>(name);
  // A percentage has about five characters, and a share count up to ten.
  const fieldWidthClass = suffix ? 'w-[92px]' : 'w-[116px]';
  const visibleError = touched ? error : undefined;
  const hasTile = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_TILE;

  return (
    <View className={visibleError && 'pb-2.5'}>
      <ListRow
        subtitle={hasTile ? undefined : symbol}
        {...rowProps}
        titleLines={2}
        leading={hasTile ? <SymbolTile symbol={symbol} /> : undefined}
        trailing={
          <View className="flex-row items-center">
            <View
              className={twMerge(
                'flex-row items-center gap-1 rounded-control border border-background bg-background px-2.5',
                useHasLargeText() ? 'w-[150px]' : fieldWidthClass,
                visibleError && 'border-loss',
              )}
            >
              <Input
                aria-label={label}
                inputMode="decimal"
                placeholder="0"
                selectTextOnFocus
                className="min-h-[44px] py-2 text-right font-semibold"
                value={value ?? defaultText}
                onChangeText={(text) => void setValue(text)}
                onBlur={() => void setTouched(true)}
              />
              {suffix ? <Text tone="secondary">{suffix}</Text> : null}
            </View>
            {accessory}
          </View>
        }
      />
      <FieldError message={visibleError} />
    </View>
  );
}
