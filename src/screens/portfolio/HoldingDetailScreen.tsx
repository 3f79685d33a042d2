import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Note } from '@/components/base/Note';
import { Section } from '@/components/base/Section';
import { SkeletonCard } from '@/components/base/SkeletonCard';
import { AccountSplitCard } from '@/components/features/portfolio/AccountSplitCard';
import { AskButton } from '@/components/features/portfolio/AskButtons';
import { DetailNotices } from '@/components/features/portfolio/DetailNotices';
import { PositionCard } from '@/components/features/portfolio/PositionCard';
import { type HoldingSummary, findHoldingSummary } from '@/components/features/portfolio/holdingSummary';
import { ChartScreenSkeleton } from '@/components/features/portfolio/skeletons';
import { AnalystCard } from '@/components/features/research/AnalystCard';
import { InstrumentChartCard } from '@/components/features/research/InstrumentChartCard';
import { QuoteHeader } from '@/components/features/research/QuoteHeader';
import { useAlertAction } from '@/components/features/research/useAlertAction';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { joinDetails } from '@/formatting/details';
import { useCachedPortfolioQuery, useHoldingQuery } from '@/hooks/portfolio/portfolio';
import { useInstrumentQuery, useRefreshInstrument } from '@/hooks/research/instruments';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorStatus } from '@/services/api/errors';
import type { HoldingDetail } from '@/services/api/generated';

function HoldingAnalystCard({ symbol }: { symbol: string }): ReactElement {
  const { t } = useTranslation('portfolio');
  const query = useInstrumentQuery(symbol);
  return (
    <QueryState query={query} skeleton={<SkeletonCard height={64} />} errorMessage={t('holding.analystsFailed')}>
      {(instrument) => <AnalystCard instrument={instrument} />}
    </QueryState>
  );
}

function ResearchLink({ symbol }: { symbol: string }): ReactElement {
  const { t } = useTranslation('portfolio');
  const navigation = useAppNavigation();
  return (
    <Section>
      <ListRow
        leading={<IconTile icon="text-box-search" />}
        title={t('holding.research', { symbol })}
        subtitle={t('holding.researchSubtitle')}
        hasChevron
        onPress={() => navigation.push('Research', { symbol })}
      />
    </Section>
  );
}

function HoldingQuote({ holding }: { holding: HoldingSummary }): ReactElement {
  const { position } = holding;
  return (
    <QuoteHeader
      description={joinDetails(position.name, position.sector)}
      price={position.price}
      currency={position.price_currency}
      dayReturn={position.day_return}
      tradingDay={holding.trading_day}
      isStale={position.is_price_stale}
    />
  );
}

function HoldingContent({ holding }: { holding: HoldingDetail }): ReactElement {
  const { t } = useTranslation('portfolio');
  const { position, has_market_data } = holding;
  return (
    <>
      <HoldingQuote holding={holding} />
      {has_market_data && <InstrumentChartCard symbol={position.symbol} initialView="price" />}
      <PositionCard holding={holding} />
      {has_market_data && <HoldingAnalystCard symbol={position.symbol} />}
      <AccountSplitCard holding={holding} />
      {has_market_data ? <ResearchLink symbol={position.symbol} /> : <Note>{t('holding.noMarketData')}</Note>}
    </>
  );
}

function HoldingActions({ holding, accountId }: { holding: HoldingDetail; accountId?: string }): ReactElement {
  const { t } = useTranslation('portfolio');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { symbol } = holding.position;
  const tradingAccountId = holding.accounts.find(({ can_trade }) => can_trade)?.account_id;
  return (
    <View className="flex-row flex-wrap gap-3">
      <AskButton
        className="grow-[2]"
        label={t('holding.exploreOptions')}
        question={t('questions.options', { symbol })}
        accountId={accountId}
      />
      {holding.can_trade && holding.has_market_data && (
        <Button
          className="grow"
          variant="secondary"
          label={t('holding.prepareOrder')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('OrderForm', { symbol, accountId: tradingAccountId })}
        />
      )}
    </View>
  );
}

export function HoldingDetailScreen({ navigation, route }: ScreenProps<'HoldingDetail'>): ReactElement {
  const { symbol, accountId } = route.params;
  const { t } = useTranslation('portfolio');
  const query = useHoldingQuery(symbol, accountId);
  const portfolioQuery = useCachedPortfolioQuery(accountId);
  const alertAction = useAlertAction(symbol);
  const refreshInstrument = useRefreshInstrument();

  if (getErrorStatus(query.error) === 404) {
    return (
      <Screen title={symbol}>
        <EmptyState
          icon="briefcase-outline"
          title={t('holding.notHeldTitle', { symbol })}
          message={t('holding.notHeldMessage')}
          action={{
            label: t('holding.research', { symbol }),
            onPress: () => navigation.replace('Research', { symbol }),
          }}
        />
      </Screen>
    );
  }

  // Offline, a holding that was never opened has no cached detail.
  const summary = portfolioQuery.data && findHoldingSummary(portfolioQuery.data, symbol);
  if (query.isPaused && !query.data && summary) {
    return (
      <Screen title={symbol}>
        <DetailNotices accountId={accountId} updatedAt={portfolioQuery.dataUpdatedAt} />
        <HoldingQuote holding={summary} />
        <PositionCard holding={summary} />
        <Note icon="cloud-off-outline">{t('holding.offline')}</Note>
      </Screen>
    );
  }
  return (
    <Screen
      title={symbol}
      actions={query.data?.has_market_data ? [alertAction] : []}
      onRefresh={refreshInstrument}
      footer={query.data && <HoldingActions holding={query.data} accountId={accountId} />}
    >
      <DetailNotices accountId={accountId} updatedAt={query.dataUpdatedAt} />
      <QueryState query={query} skeleton={<ChartScreenSkeleton />} errorMessage={t('holding.failed', { symbol })}>
        {(holding) => <HoldingContent holding={holding} />}
      </QueryState>
    </Screen>
  );
}
