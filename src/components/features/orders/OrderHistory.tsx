import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Section } from '@/components/base/Section';
import { Text } from '@/components/base/Text';
import { formatAsOf } from '@/formatting/dates';
import { formatShareCount } from '@/formatting/numbers';
import type { OrderDetail } from '@/services/api/generated';

import { getDisplayStatus } from './orderText';

export function OrderHistory({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation('orders');
  const reference = order.broker_order_id ? t('progress.brokerReference', { id: order.broker_order_id }) : undefined;
  return (
    <Section title={t('progress.history')} footer={reference}>
      <View className="py-2">
        {order.events.map((event, index) => {
          const isLatest = index === order.events.length - 1;
          return (
            <View accessible key={event.created_at} className="flex-row items-center gap-3 py-2">
              <Icon
                name={isLatest ? 'record-circle' : 'check-circle'}
                size={18}
                color={isLatest ? 'accent' : 'secondary'}
              />
              <Text variant={isLatest ? 'label' : 'body'} tone={isLatest ? 'primary' : 'secondary'} className="flex-1">
                {t(`progress.events.${getDisplayStatus(event)}`, { shares: formatShareCount(event.filled_quantity) })}
              </Text>
              <Text variant="secondary" tabular>
                {formatAsOf(event.created_at)}
              </Text>
            </View>
          );
        })}
      </View>
    </Section>
  );
}
