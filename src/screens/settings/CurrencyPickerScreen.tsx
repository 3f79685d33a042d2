import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/base/EmptyState';
import { ListRow } from '@/components/base/ListRow';
import { Note } from '@/components/base/Note';
import { SearchField } from '@/components/base/SearchField';
import { Section } from '@/components/base/Section';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { SymbolTile } from '@/components/base/SymbolTile';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { useToast } from '@/components/global/Toast';
import { matchesQuery } from '@/formatting/search';
import { useCurrenciesQuery } from '@/hooks/settings/currencies';
import { useDisplayCurrency, useDisplayCurrencyMutation } from '@/hooks/settings/me';
import { useColors } from '@/hooks/useColors';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';
import { getErrorMessage } from '@/services/api/errors';
import type { DisplayCurrency } from '@/services/api/generated';

/** The name is in the plural, so that both "euro" and "euros" match. */
function getSearchText({ code, symbol, name }: DisplayCurrency): string {
  return `${code} ${symbol} ${name}s`;
}

export function CurrencyPickerScreen({ navigation }: ScreenProps<'CurrencyPicker'>): ReactElement {
  const { t } = useTranslation('settings');
  const colors = useColors();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const displayCurrency = useDisplayCurrency();
  const currenciesQuery = useCurrenciesQuery();
  const change = useDisplayCurrencyMutation();
  const [query, setQuery] = useState('');

  function selectCurrency(code: string): void {
    if (change.isPending) return;
    change.mutate(code, {
      onSuccess: () => navigation.goBack(),
      onError: (error) => showToast({ message: getErrorMessage(error) }),
    });
  }

  function renderCurrencies(currencies: DisplayCurrency[]): ReactElement {
    const matchingCurrencies = currencies
      .filter((currency) => matchesQuery(getSearchText(currency), query))
      .sort((first, second) => Number(second.code === displayCurrency) - Number(first.code === displayCurrency));
    if (matchingCurrencies.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title={t('currency.noMatchTitle')}
          message={t('currency.noMatch')}
          action={{ label: t('currency.showAll'), onPress: () => setQuery('') }}
        />
      );
    }
    return (
      <Section>
        {matchingCurrencies.map(({ code, name }) => (
          <ListRow
            key={code}
            leading={<SymbolTile symbol={code} />}
            title={name}
            titleLines={2}
            trailing={change.isPending && change.variables === code && <ActivityIndicator color={colors.accent} />}
            isSelected={code === displayCurrency}
            disabled={!isOnline}
            onPress={() => selectCurrency(code)}
          />
        ))}
      </Section>
    );
  }

  return (
    <Screen title={t('rows.currency')}>
      <OfflineBanner message={t('offline')} />
      <SearchField value={query} onChangeText={setQuery} placeholder={t('currency.search')} />
      <Note>{t('currency.note')}</Note>
      <QueryState query={currenciesQuery} skeleton={<SkeletonRows count={8} />} errorMessage={t('currency.loadFailed')}>
        {renderCurrencies}
      </QueryState>
    </Screen>
  );
}
