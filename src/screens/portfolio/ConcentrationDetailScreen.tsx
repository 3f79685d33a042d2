import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { AskButton } from '@/components/features/portfolio/AskButtons';
import { ConcentrationVerdict } from '@/components/features/portfolio/ConcentrationCard';
import { DetailNotices } from '@/components/features/portfolio/DetailNotices';
import { LookThroughCard } from '@/components/features/portfolio/LookThroughCard';
import { PositionsCard } from '@/components/features/portfolio/PositionsCard';
import { RateNote } from '@/components/features/portfolio/RateNote';
import { RiskCard } from '@/components/features/portfolio/RiskCard';
import { SectorsCard } from '@/components/features/portfolio/SectorsCard';
import { DetailSkeleton } from '@/components/features/portfolio/skeletons';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { useConcentrationQuery } from '@/hooks/portfolio/portfolio';
import type { ScreenProps } from '@/navigation/types';
import type { ConcentrationDetail } from '@/services/api/generated';

function ConcentrationContent(props: { detail: ConcentrationDetail; accountId?: string }): ReactElement {
  const { detail, accountId } = props;
  const { t } = useTranslation('portfolio');
  if (detail.concentration.top_position === null) {
    return (
      <EmptyState icon="chart-donut" title={t('concentration.emptyTitle')} message={t('concentration.emptyMessage')} />
    );
  }
  return (
    <>
      <ConcentrationVerdict concentration={detail.concentration} accountId={accountId} />
      <SectorsCard detail={detail} />
      <PositionsCard detail={detail} accountId={accountId} />
      <RiskCard risk={detail.risk} currency={detail.currency} accountId={accountId} />
      <LookThroughCard lookThrough={detail.look_through} />
      <RateNote amounts={detail} className="px-4" />
    </>
  );
}

export function ConcentrationDetailScreen({ route }: ScreenProps<'ConcentrationDetail'>): ReactElement {
  const { t } = useTranslation('portfolio');
  const accountId = route.params?.accountId;
  const query = useConcentrationQuery(accountId);
  return (
    <Screen
      title={t('concentration.screenTitle')}
      onRefresh={query.refetch}
      footer={
        <AskButton label={t('concentration.ask')} question={t('questions.concentration')} accountId={accountId} />
      }
    >
      <DetailNotices accountId={accountId} updatedAt={query.dataUpdatedAt} />
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(detail) => <ConcentrationContent detail={detail} accountId={accountId} />}
      </QueryState>
    </Screen>
  );
}
