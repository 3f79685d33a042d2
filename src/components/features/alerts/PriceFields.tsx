import type { ReactElement } from 'react';

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { FieldGroup } from '@/components/base/FieldGroup';
import { Note } from '@/components/base/Note';
import { Section } from '@/components/base/Section';
import { SymbolTile } from '@/components/base/SymbolTile';
import { getTradingDayLabel } from '@/components/features/portfolio/labels';
import { SymbolSearch } from '@/components/features/research/SymbolSearch';
import { formatPercent, formatPrice } from '@/formatting/numbers';
import { useInstrumentQuery } from '@/hooks/research/instruments';

import { ActionRow } from './ActionRow';
import { ThresholdField } from './ThresholdField';
import type { AlertFormValues } from './alertFormValues';

function SelectedSymbolFields({ symbol, onChange }: { symbol: string; onChange: () => void }): ReactElement {
  const { t } = useTranslation('alerts');
  const { data: instrument } = useInstrumentQuery(symbol);
  const quoteText =
    instrument?.quote &&
    t('form.quoteLine', {
      price: formatPrice(instrument.quote.price, instrument.profile.currency),
      change: formatPercent(instrument.quote.day_return, { signed: true }),
      day: getTradingDayLabel(instrument.quote.trading_day),
    });

  return (
    <>
      <FieldGroup label={t('form.symbolLabel')}>
        <Section>
          <ActionRow
            title={instrument?.profile.short_name ?? symbol}
            subtitle={quoteText ?? (instrument && t('status.noPrice'))}
            leading={<SymbolTile symbol={symbol} />}
            action={{ label: t('form.changeSymbol'), onPress: onChange }}
          />
        </Section>
      </FieldGroup>
      <ThresholdField currency={instrument?.profile.currency} currentPrice={instrument?.quote?.price} />
    </>
  );
}

interface PriceFieldsProps {
  isSearching: boolean;
  onSearchingChange: (isSearching: boolean) => void;
}

export function PriceFields(props: PriceFieldsProps): ReactElement {
  const { isSearching, onSearchingChange } = props;
  const { t } = useTranslation('alerts');
  const { values, errors, submitCount, setFieldValue } = useFormikContext<AlertFormValues>();
  const symbolError = submitCount > 0 && !isSearching ? errors.symbol : undefined;
  const selectSymbol = (symbol: string): void => {
    onSearchingChange(false);
    void setFieldValue('symbol', symbol);
  };

  return (
    <>
      {values.symbol && !isSearching ? (
        <SelectedSymbolFields symbol={values.symbol} onChange={() => onSearchingChange(true)} />
      ) : (
        <>
          <FieldGroup label={t('form.symbolLabel')} error={symbolError}>
            <SymbolSearch {...props} onSelect={selectSymbol} />
          </FieldGroup>
          {!isSearching && <ThresholdField />}
        </>
      )}
      {!isSearching && <Note>{t('form.priceNote')}</Note>}
    </>
  );
}
