import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { ChangeText } from '@/components/base/ChangeText';
import { ListRow } from '@/components/base/ListRow';
import { ProgressBar } from '@/components/base/ProgressBar';
import { RowGroup } from '@/components/base/RowGroup';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { formatCurrency } from '@/formatting/numbers';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Contribution, PerformanceDetail } from '@/services/api/generated';

import { Reconciliation } from './Reconciliation';
import { Term } from './Term';
import { getContributionSubtitle, hasElapsedDays } from './labels';

const CONTRIBUTOR_COUNT = 3;

function IndexComparison({ detail }: { detail: PerformanceDetail }): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const rows = [
    { label: t('performance.yourInvestments'), value: Number(detail.closing_value), tint: 'indigo' },
    { label: t('common:benchmark'), value: Number(detail.benchmark_value), tint: 'gray' },
  ] as const;
  const largestValue = Math.max(...rows.map(({ value }) => value), 1);
  return (
    <Card title={t('performance.inIndex')} subtitle={t('performance.inIndexMessage')}>
      {rows.map(({ label, value, tint }) => (
        <View key={label} accessible className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text tone="secondary">{label}</Text>
            <Text variant="label" tabular>
              {formatCurrency(value, detail.currency)}
            </Text>
          </View>
          <View aria-hidden>
            <ProgressBar label={label} value={value / largestValue} tint={tint} />
          </View>
        </View>
      ))}
    </Card>
  );
}

interface ContributorsProps {
  title: string;
  contributions: Contribution[];
  currency: string;
  accountId: string | undefined;
}

function Contributors({ title, contributions, currency, accountId }: ContributorsProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (contributions.length === 0) return null;

  const openContribution = ({ symbol, closing_value }: Contribution): void => {
    const isStillHeld = Number(closing_value) !== 0;
    if (isStillHeld) navigation.push('HoldingDetail', { symbol, accountId });
    else navigation.push('Research', { symbol });
  };
  return (
    <Card title={title}>
      <RowGroup>
        {contributions.slice(0, CONTRIBUTOR_COUNT).map((contribution) => (
          <ListRow
            key={contribution.symbol}
            leading={<SymbolTile symbol={contribution.symbol} />}
            title={contribution.name}
            subtitle={getContributionSubtitle(contribution)}
            trailing={<ChangeText amount={contribution.gain} currency={currency} />}
            onPress={() => openContribution(contribution)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}

export function PerformanceBreakdown(props: { detail: PerformanceDetail; accountId?: string }): ReactElement {
  const { detail, accountId } = props;
  const { t } = useTranslation('portfolio');
  const gains = detail.contributions.filter(({ gain }) => Number(gain) > 0);
  const losses = detail.contributions.filter(({ gain }) => Number(gain) < 0).reverse();
  const contributorProps = { currency: detail.currency, accountId };
  return (
    <>
      {hasElapsedDays(detail.performance) && (
        <>
          <Reconciliation detail={detail} />
          <IndexComparison detail={detail} />
        </>
      )}
      <Contributors title={t('performance.helped')} contributions={gains} {...contributorProps} />
      <Contributors title={t('performance.hurt')} contributions={losses} {...contributorProps} />
      <Card title={t('performance.method')}>
        <Text tone="secondary">{t('performance.methodMessage')}</Text>
        <Text variant="caption">{t('performance.estimateMessage')}</Text>
        <View className="flex-row flex-wrap gap-6">
          <Term name="timeWeighted" />
          <Term name="totalReturn" />
        </View>
      </Card>
    </>
  );
}
