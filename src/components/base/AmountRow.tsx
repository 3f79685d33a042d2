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

/** A list row whose two lines share their width separately, so that a long amount narrows only the title. */
export function AmountRow(props: AmountRowProps): ReactElement {
  const { leading, title, amount, subtitle, change, onPress, accessibilityLabel } = props;
  const hasLargeText = useHasLargeText();
  const lineClass = hasLargeText ? undefined : 'flex-row justify-between gap-3';
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className={lineClass}>
          <Text variant="label" numberOfLines={hasLargeText ? undefined : 1} className="shrink">
            {title}
          </Text>
          <Text variant="label" tabular className="shrink-0">
            {amount}
          </Text>
        </View>
        <View className={lineClass}>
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
