import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS = 'flex-row items-center gap-3 py-2.5';

interface AmountRowProps {
  leading?: ReactNode;
  title: string;
  amount: string;
  subtitle: string | null;
  /** Shown below the amount. */
  change?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** A list row with an amount beside its title, or below it if the amount would leave the title too little width. */
export function AmountRow(props: AmountRowProps): ReactElement {
  const { leading, title, amount, subtitle, change, onPress, accessibilityLabel } = props;
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className={hasLargeText ? undefined : 'flex-row flex-wrap items-end justify-end gap-x-3'}>
          <Text
            variant="label"
            numberOfLines={hasLargeText ? undefined : 2}
            className={hasLargeText ? undefined : 'grow basis-row-title'}
          >
            {title}
          </Text>
          <Text variant="label" tabular>
            {amount}
          </Text>
        </View>
        <View className={hasLargeText ? undefined : 'flex-row justify-between gap-3'}>
          <Text variant="secondary" className="shrink">
            {subtitle}
          </Text>
          <View className="shrink-0">{change}</View>
        </View>
      </View>
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} className={ROW_CLASS}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} className={ROW_CLASS}>
      {content}
    </View>
  );
}
