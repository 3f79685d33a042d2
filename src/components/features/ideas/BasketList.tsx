import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { SectionLabel } from '@/components/base/SectionLabel';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { Text } from '@/components/base/Text';
import { TextLink } from '@/components/base/TextLink';
import { RateNote } from '@/components/features/portfolio/RateNote';
import { QueryState } from '@/components/global/QueryState';
import { joinDetails } from '@/formatting/details';
import { formatCurrency, formatLead, formatPercent, getDirection, toNumber } from '@/formatting/numbers';
import { useBasketsQuery } from '@/hooks/ideas/baskets';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { BasketSummary } from '@/services/api/generated';

import { getThemeStyle } from './themeStyles';

function BasketRow({ basket }: { basket: BasketSummary }): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const { value, currency, basket_return: basketReturn, benchmark_return: benchmarkReturn } = basket;
  const lead = basketReturn === null || benchmarkReturn === null ? null : basketReturn - benchmarkReturn;

  return (
    <ListRow
      leading={<IconTile icon={getThemeStyle(basket.theme).icon} />}
      title={basket.name}
      titleLines={2}
      subtitle={joinDetails(
        t('holdingCount', { count: basket.item_count }),
        basket.is_off_target && t('tab.offTarget'),
      )}
      onPress={() => navigation.navigate('BasketDetail', { basketId: basket.id })}
      trailing={
        <View className={hasLargeText ? 'gap-0.5' : 'items-end gap-0.5'}>
          {toNumber(value) === 0 ? (
            <Text variant="secondary">{t('tab.notInvested')}</Text>
          ) : (
            <Text variant="label" tabular>
              {formatCurrency(value, currency, { whole: true })}
            </Text>
          )}
          {lead !== null && (
            <Text variant="secondary" tone={getDirection(formatPercent(lead, { signed: true })) ?? 'secondary'}>
              {formatLead(lead)}
            </Text>
          )}
        </View>
      }
    />
  );
}

export function BasketList(): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const query = useBasketsQuery();
  const investedBasket = query.data?.find(({ value }) => toNumber(value));
  const openEditor = (): void => navigation.navigate('BasketEditor');

  return (
    <View>
      <View className="flex-row items-center justify-between pr-4">
        <SectionLabel title={t('tab.baskets')} className="shrink" />
        <TextLink label={t('tab.newBasket')} className="self-center" onPress={openEditor} />
      </View>
      <QueryState query={query} skeleton={<SkeletonRows count={1} />}>
        {(baskets) => (
          <Section>
            {baskets.map((basket) => (
              <BasketRow key={basket.id} basket={basket} />
            ))}
            {baskets.length === 0 && (
              <ListRow
                leading={<IconTile icon="basket-plus" />}
                title={t('tab.noBaskets')}
                subtitle={t('tab.noBasketsHint')}
                onPress={openEditor}
              />
            )}
          </Section>
        )}
      </QueryState>
      {investedBasket && <RateNote amounts={investedBasket} className="px-4 pt-1.5" />}
    </View>
  );
}
