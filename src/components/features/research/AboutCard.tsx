import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { RowGroup } from '@/components/base/RowGroup';
import { Text } from '@/components/base/Text';
import { ValueRow } from '@/components/base/ValueRow';
import { formatDate } from '@/formatting/dates';
import { formatLargeCurrency, formatNumber, formatPercent, formatPrice } from '@/formatting/numbers';
import type { InstrumentDetail } from '@/services/api/generated';

export function AboutCard({ instrument }: { instrument: InstrumentDetail }): ReactElement | null {
  const { t } = useTranslation('research');
  const { profile, next_earnings, year_low, year_high, dividend_yield } = instrument;
  const { description, market_cap, price_earnings_ratio, expense_ratio } = profile;
  const facts = [
    { label: t('about.nextEarnings'), value: next_earnings && formatDate(next_earnings.date) },
    {
      label: t('about.yearRange'),
      value:
        year_low &&
        year_high &&
        t('about.range', {
          low: formatPrice(year_low, profile.currency),
          high: formatPrice(year_high, profile.currency),
        }),
    },
    { label: t('about.dividendYield'), value: dividend_yield && formatPercent(dividend_yield, { digits: 2 }) },
    { label: t('about.marketCap'), value: market_cap && formatLargeCurrency(market_cap, profile.currency) },
    { label: t('about.priceEarnings'), value: price_earnings_ratio && formatNumber(price_earnings_ratio, 1) },
    { label: t('about.expenseRatio'), value: expense_ratio && formatPercent(expense_ratio, { digits: 2 }) },
    { label: t('about.industry'), value: profile.industry },
    { label: t('about.exchange'), value: profile.exchange },
  ].filter(({ value }) => value);
  if (!description && facts.length === 0) return null;

  return (
    <Card title={t('about.title')} subtitle={profile.name}>
      {description ? <Text>{description}</Text> : null}
      <RowGroup>
        {facts.map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
      </RowGroup>
    </Card>
  );
}
