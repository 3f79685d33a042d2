import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { Icon } from '@/components/base/Icon';
import { Donut } from '@/components/charts/Donut';
import { useColors } from '@/hooks/useColors';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const ILLUSTRATION_SLICE_SIZES = [38, 23, 19, 12, 8];

export function NoConnection(): ReactElement {
  const { t } = useTranslation('portfolio');
  const navigation = useAppNavigation();
  const { chartSeries, accent } = useColors();
  const slices = ILLUSTRATION_SLICE_SIZES.map((value, index) => ({ value, color: chartSeries[index] ?? accent }));
  return (
    <EmptyState
      className="gap-6 pt-16"
      illustration={
        <Donut slices={slices} size={148}>
          <Icon name="link-plus" size={46} />
        </Donut>
      }
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.connect'), onPress: () => navigation.navigate('ConnectBroker') }}
      secondaryAction={{ label: t('empty.research'), onPress: () => navigation.navigate('Search') }}
    />
  );
}
