import { type ReactElement, useMemo, useState } from 'react';

import { useTranslation } from 'react-i18next';

import type { IconAction } from '@/components/base/IconButton';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import type { Period } from '@/components/charts/PeriodSelector';
import { AccountSelector } from '@/components/features/portfolio/AccountSelector';
import { FirstSync } from '@/components/features/portfolio/FirstSync';
import { CashRow, HoldingsHeader, PositionRow } from '@/components/features/portfolio/HoldingsRows';
import { NoConnection } from '@/components/features/portfolio/NoConnection';
import { PortfolioCards } from '@/components/features/portfolio/PortfolioCards';
import { PortfolioSummary } from '@/components/features/portfolio/PortfolioSummary';
import {
  type HoldingsItem,
  type SortOrder,
  buildHoldingsItems,
  getHoldingsItemKey,
} from '@/components/features/portfolio/holdingsList';
import { ChartScreenSkeleton } from '@/components/features/portfolio/skeletons';
import { ListScreen } from '@/components/global/ListScreen';
import { QueryState } from '@/components/global/QueryState';
import { useSyncConnections } from '@/hooks/brokers/sync';
import { useInvalidateAfterFirstSync, usePortfolioQuery, useSelectedAccount } from '@/hooks/portfolio/portfolio';
import type { TabScreenProps } from '@/navigation/types';
import type { Portfolio } from '@/services/api/generated';

interface PortfolioOverviewProps {
  fullPortfolio: Portfolio;
  accountId: string | undefined;
  onAccountChange: (accountId: string | undefined) => void;
}

function PortfolioOverview({ fullPortfolio, accountId, onAccountChange }: PortfolioOverviewProps): ReactElement {
  const query = usePortfolioQuery(accountId);
  // The cards unmount while another account loads, and the period has to outlast that.
  const [period, setPeriod] = useState<Period>('1Y');
  if (fullPortfolio.connections.length === 0) return <NoConnection />;
  if (fullPortfolio.as_of === null) return <FirstSync portfolio={fullPortfolio} />;

  const accountSelector = fullPortfolio.accounts.length > 1 && (
    <AccountSelector portfolio={fullPortfolio} accountId={accountId} onChange={onAccountChange} />
  );
  return (
    <>
      <PortfolioSummary portfolio={query.data} accountSelector={accountSelector} />
      <QueryState query={query} skeleton={<SkeletonRows count={5} />}>
        {(portfolio) => (
          <PortfolioCards portfolio={portfolio} accountId={accountId} period={period} onPeriodChange={setPeriod} />
        )}
      </QueryState>
    </>
  );
}

export function PortfolioScreen({ navigation }: TabScreenProps<'Portfolio'>): ReactElement {
  const { t } = useTranslation('portfolio');
  const syncConnections = useSyncConnections();
  const [selectedAccountId, setSelectedAccountId] = useState<string>();
  const [order, setOrder] = useState<SortOrder>('value');

  const fullQuery = usePortfolioQuery();
  useInvalidateAfterFirstSync(fullQuery.data);
  const accountId = useSelectedAccount(selectedAccountId)?.id;
  const portfolio = usePortfolioQuery(accountId).data;
  const items = useMemo(
    () => (portfolio?.as_of ? buildHoldingsItems(portfolio.holdings, order) : []),
    [portfolio, order],
  );

  const isConnected = Boolean(fullQuery.data?.connections.length);
  const actions: IconAction[] = [{ icon: 'magnify', label: t('search'), onPress: () => navigation.navigate('Search') }];
  if (isConnected) actions.push({ icon: 'flag', label: t('goals'), onPress: () => navigation.navigate('Goals') });

  const renderItem = ({ item }: { item: HoldingsItem }): ReactElement | null => {
    if (!portfolio) return null;
    if (item.type === 'header') return <HoldingsHeader portfolio={portfolio} order={order} onOrderChange={setOrder} />;
    if (item.type === 'cash') return <CashRow portfolio={portfolio} />;
    return (
      <PositionRow
        position={item.position}
        portfolio={portfolio}
        order={order}
        onPress={() => navigation.navigate('HoldingDetail', { symbol: item.position.symbol, accountId })}
      />
    );
  };

  return (
    <ListScreen
      variant="tab"
      title={t('title')}
      actions={actions}
      onRefresh={isConnected ? syncConnections : fullQuery.refetch}
      header={
        <QueryState query={fullQuery} skeleton={<ChartScreenSkeleton />} errorMessage={t('failed')}>
          {(fullPortfolio) => (
            <PortfolioOverview
              fullPortfolio={fullPortfolio}
              accountId={accountId}
              onAccountChange={setSelectedAccountId}
            />
          )}
        </QueryState>
      }
      data={items}
      keyExtractor={getHoldingsItemKey}
      getItemType={(item) => item.type}
      renderItem={renderItem}
    />
  );
}
