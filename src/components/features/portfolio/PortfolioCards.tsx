import type { ReactElement } from 'react';

import type { Period } from '@/components/charts/PeriodSelector';
import type { Portfolio } from '@/services/api/generated';

import { ConcentrationCard } from './ConcentrationCard';
import { MoversCard } from './MoversCard';
import { PerformanceCard } from './PerformanceCard';
import { PortfolioBanners } from './PortfolioBanners';
import { SyncProgressCard } from './SyncProgressCard';
import { WeekCard } from './WeekCard';

interface PortfolioCardsProps {
  portfolio: Portfolio;
  accountId: string | undefined;
  period: Period;
  onPeriodChange: (period: Period) => void;
}

/** The cards that need history are mounted, and so request their data, only once the first sync has built it. */
export function PortfolioCards({ portfolio, accountId, period, onPeriodChange }: PortfolioCardsProps): ReactElement {
  const { history_progress, currency, holdings, trading_day, concentration } = portfolio;
  const hasHistory = history_progress === null;
  return (
    <>
      <PortfolioBanners portfolio={portfolio} />
      {hasHistory ? (
        <PerformanceCard accountId={accountId} currency={currency} period={period} onPeriodChange={onPeriodChange} />
      ) : (
        <SyncProgressCard stage="history" progress={history_progress} />
      )}
      {hasHistory && holdings.length > 0 && <MoversCard accountId={accountId} tradingDay={trading_day} />}
      {concentration.top_position && <ConcentrationCard accountId={accountId} concentration={concentration} />}
      {hasHistory && <WeekCard accountId={accountId} />}
    </>
  );
}
