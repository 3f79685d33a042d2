import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { ListRow } from '@/components/base/ListRow';
import { SearchField } from '@/components/base/SearchField';
import { Section } from '@/components/base/Section';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { SymbolTile } from '@/components/base/SymbolTile';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { joinDetails } from '@/formatting/details';
import { usePortfolioQuery } from '@/hooks/portfolio/portfolio';
import { MAX_SEARCH_LENGTH, useInstrumentSearchQuery } from '@/hooks/research/instruments';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { InstrumentSummary } from '@/services/api/generated';

const SUGGESTION_COUNT = 6;

interface InstrumentListProps {
  title?: string;
  instruments: Pick<InstrumentSummary, 'symbol' | 'name' | 'asset_type' | 'sector'>[];
}

function InstrumentList({ title, instruments }: InstrumentListProps): ReactElement {
  const { t } = useTranslation('research');
  const navigation = useAppNavigation();
  return (
    <Section title={title}>
      {instruments.map(({ symbol, name, asset_type, sector }) => (
        <ListRow
          key={symbol}
          leading={<SymbolTile symbol={symbol} />}
          title={name}
          titleLines={2}
          subtitle={joinDetails(t(`assetTypes.${asset_type}`), sector)}
          hasChevron
          onPress={() => navigation.push('Research', { symbol })}
        />
      ))}
    </Section>
  );
}

function SearchSuggestions(): ReactElement {
  const { t } = useTranslation('research');
  const holdings = usePortfolioQuery().data?.holdings.filter(({ asset_type }) => asset_type !== 'other') ?? [];
  if (holdings.length === 0) {
    return <EmptyState icon="magnify" title={t('search.promptTitle')} message={t('search.promptMessage')} />;
  }
  return <InstrumentList title={t('search.yourHoldings')} instruments={holdings.slice(0, SUGGESTION_COUNT)} />;
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('research');
  const [text, setText] = useState('');
  const query = useInstrumentSearchQuery(text);
  const searchText = text.trim();
  return (
    <Screen title={t('search.title')}>
      <SearchField
        autoFocus
        placeholder={t('search.placeholder')}
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {searchText === '' ? (
        <>
          <OfflineBanner message={t('search.offline')} />
          <SearchSuggestions />
        </>
      ) : (
        <QueryState query={query} skeleton={<SkeletonRows count={4} />}>
          {({ results }) =>
            results.length === 0 ? (
              <EmptyState
                icon="magnify-close"
                title={t('search.emptyTitle')}
                message={t('search.emptyMessage', { text: searchText })}
              />
            ) : (
              <InstrumentList instruments={results} />
            )
          }
        </QueryState>
      )}
    </Screen>
  );
}
