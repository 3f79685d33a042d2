import type { ReactElement } from 'react';

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/base/Chip';
import { Icon } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import type { BasketFormValues } from './basketFormValues';
import { formatBasketWeight } from './basketText';
import { PERCENT_DECIMALS, equalizeWeights, sumWeights } from './weights';

export function WeightTotal(): ReactElement | null {
  const { t } = useTranslation('ideas');
  const { values, setFieldValue } = useFormikContext<BasketFormValues>();
  const hasLargeText = useHasLargeText();
  const { total, isComplete } = sumWeights(values.items);
  const totalText = t('editor.total', { total: formatBasketWeight(total, PERCENT_DECIMALS) });
  const isEmpty = values.items.length === 0;
  useAnnouncement(isEmpty ? undefined : totalText);
  if (isEmpty) return null;

  const amount = formatBasketWeight(Math.abs(1 - total), PERCENT_DECIMALS);
  return (
    <View className="flex-row items-center gap-2 px-1 py-1">
      <Icon name={isComplete ? 'check-circle' : 'alert-circle'} size={20} color={isComplete ? 'gain' : 'warning'} />
      <Text variant="label" className="flex-1">
        {totalText}
        {!isComplete && (
          <Text variant="span" tone="warning" className="font-normal">
            {` · ${t(total < 1 ? 'editor.remaining' : 'editor.excess', { amount })}`}
          </Text>
        )}
      </Text>
      <Chip
        icon={hasLargeText ? undefined : 'equal'}
        label={t('editor.evenOut')}
        onPress={() => void setFieldValue('items', equalizeWeights(values.items))}
      />
    </View>
  );
}
