import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { Text } from '@/components/base/Text';
import { AskButton } from '@/components/features/portfolio/AskButtons';
import { getTradingDayLabel } from '@/components/features/portfolio/labels';
import { ChartScreenSkeleton } from '@/components/features/portfolio/skeletons';
import { AboutCard } from '@/components/features/research/AboutCard';
import { AnalystCard } from '@/components/features/research/AnalystCard';
import { ConstituentsCard } from '@/components/features/research/ConstituentsCard';
import { HeldPositionLink } from '@/components/features/research/HeldPositionLink';
import { InstrumentChartCard } from '@/components/features/research/InstrumentChartCard';
import { NewsCard } from '@/components/features/research/NewsCard';
import { QuoteHeader } from '@/components/features/research/QuoteHeader';
import { WatchCard } from '@/components/features/research/WatchCard';
import { useAlertAction } from '@/components/features/research/useAlertAction';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { formatAsOf } from '@/formatting/dates';
import { joinDetails } from '@/formatting/details';
import { useInstrumentQuery, useRefreshInstrument } from '@/hooks/research/instruments';
import { i18n } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { getErrorStatus } from '@/services/api/errors';
import type { InstrumentDetail } from '@/services/api/generated';

function getPriceTimeText({ quote, is_market_open }: InstrumentDetail): string | null {
  if (!quote) return null;
  if (is_market_open || quote.is_stale) return i18n.t('research:priceAsOf', { time: formatAsOf(quote.as_of) });
  return i18n.t('research:closingPrice', { day: getTradingDayLabel(quote.trading_day) });
}

function ResearchContent({ instrument }: { instrument: InstrumentDetail }): ReactElement {
  const { t } = useTranslation('research');
  const { profile, quote } = instrument;
  const priceTimeText = getPriceTimeText(instrument);
  return (
    <>
      <OfflineBanner message={priceTimeText ?? t('offline')} />
      <QuoteHeader
        description={joinDetails(profile.short_name, profile.sector ?? t(`assetTypes.${profile.asset_type}`))}
        price={quote?.price}
        currency={profile.currency}
        dayReturn={quote?.day_return}
        tradingDay={quote?.trading_day}
        isStale={quote?.is_stale ?? false}
      />
      <InstrumentChartCard symbol={profile.symbol} initialView="comparison" />
      <HeldPositionLink symbol={profile.symbol} />
      <WatchCard symbol={profile.symbol} />
      <AnalystCard instrument={instrument} />
      <AboutCard instrument={instrument} />
      <ConstituentsCard instrument={instrument} />
      <NewsCard instrument={instrument} />
      {priceTimeText !== null && (
        <Text variant="caption" className="px-4">
          {priceTimeText}
        </Text>
      )}
    </>
  );
}

export function ResearchScreen({ navigation, route }: ScreenProps<'Research'>): ReactElement {
  const { t } = useTranslation('research');
  const query = useInstrumentQuery(route.params.symbol);
  // A deep link can spell the symbol in another way than the catalog does.
  const symbol = query.data?.profile.symbol ?? route.params.symbol;
  const alertAction = useAlertAction(symbol);
  const refreshInstrument = useRefreshInstrument();

  if (getErrorStatus(query.error) === 404) {
    return (
      <Screen title={symbol}>
        <EmptyState
          icon="magnify-close"
          title={t('notFoundTitle', { symbol })}
          message={t('notFoundMessage')}
          action={{ label: t('search.title'), onPress: () => navigation.replace('Search') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={symbol}
      actions={[alertAction]}
      onRefresh={refreshInstrument}
      footer={<AskButton label={t('ask', { symbol })} question={t('question', { symbol })} />}
    >
      <QueryState query={query} skeleton={<ChartScreenSkeleton />} errorMessage={t('failed', { symbol })}>
        {(instrument) => <ResearchContent instrument={instrument} />}
      </QueryState>
    </Screen>
  );
}
