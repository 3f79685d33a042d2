import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextLink } from '@/components/base/TextLink';
import { PeriodChartCard } from '@/components/charts/PeriodChartCard';
import type { Period } from '@/components/charts/PeriodSelector';
import { usePerformanceQuery } from '@/hooks/portfolio/portfolio';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { AskChip } from './AskButtons';
import { PerformanceChart } from './PerformanceChart';

interface PerformanceCardProps {
  accountId: string | undefined;
  currency: string;
  period: Period;
  onPeriodChange: (period: Period) => void;
}

export function PerformanceCard({ accountId, currency, period, onPeriodChange }: PerformanceCardProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const navigation = useAppNavigation();
  const query = usePerformanceQuery(period, accountId);
  const footer = (
    <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-5">
      <TextLink
        label={t('performance.details')}
        icon="chevron-right"
        className="self-center"
        onPress={() => navigation.navigate('PerformanceDetail', { accountId, period })}
      />
      <AskChip question={t(`questions.performance.${period}`)} accountId={accountId} />
    </View>
  );
  return (
    <PeriodChartCard
      query={query}
      period={period}
      onPeriodChange={onPeriodChange}
      errorMessage={t('performance.failed')}
      footer={footer}
    >
      {(performance) => <PerformanceChart performance={performance} currency={currency} />}
    </PeriodChartCard>
  );
}
