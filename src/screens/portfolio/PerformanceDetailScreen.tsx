import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SkeletonRows } from '@/components/base/SkeletonRows';
import { PeriodChartCard } from '@/components/charts/PeriodChartCard';
import { AskButton } from '@/components/features/portfolio/AskButtons';
import { DetailNotices } from '@/components/features/portfolio/DetailNotices';
import { PerformanceBreakdown } from '@/components/features/portfolio/PerformanceBreakdown';
import { PerformanceChart } from '@/components/features/portfolio/PerformanceChart';
import { Screen } from '@/components/global/Screen';
import { usePerformanceDetailQuery } from '@/hooks/portfolio/portfolio';
import type { ScreenProps } from '@/navigation/types';

export function PerformanceDetailScreen({ route }: ScreenProps<'PerformanceDetail'>): ReactElement {
  const { t } = useTranslation('portfolio');
  const accountId = route.params?.accountId;
  const [period, setPeriod] = useState(route.params?.period ?? '1Y');
  const query = usePerformanceDetailQuery(period, accountId);
  return (
    <Screen
      title={t('performance.title')}
      onRefresh={query.refetch}
      footer={
        <AskButton label={t('performance.ask')} question={t(`questions.performance.${period}`)} accountId={accountId} />
      }
    >
      <DetailNotices accountId={accountId} updatedAt={query.dataUpdatedAt} />
      <PeriodChartCard query={query} period={period} onPeriodChange={setPeriod} errorMessage={t('performance.failed')}>
        {({ performance, currency }) => <PerformanceChart performance={performance} currency={currency} />}
      </PeriodChartCard>
      {query.isLoading && <SkeletonRows count={4} />}
      {query.data && !(query.isPlaceholderData && query.isPaused) && (
        <View className={query.isPlaceholderData ? 'gap-3 opacity-40' : 'gap-3'}>
          <PerformanceBreakdown detail={query.data} accountId={accountId} />
        </View>
      )}
    </Screen>
  );
}
