import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { RowGroup } from '@/components/base/RowGroup';
import { Text } from '@/components/base/Text';
import { ValueRow } from '@/components/base/ValueRow';
import { TermLink } from '@/components/global/TermLink';
import { formatDate } from '@/formatting/dates';
import { formatLargeCurrency, formatNumber, formatPercent, formatPrice } from '@/formatting/numbers';
import { i18n } from '@/i18n';
import type { research } from '@/i18n/en-US/research';
import type { InstrumentDetail } from '@/services/api/generated';

interface Fact {
  name: keyof typeof research.about.facts;
  value: string | null;
}

/** Returns the known facts, in display order. */
function buildFacts({ profile, next_earnings, year_low, year_high, dividend_yield }: InstrumentDetail): Fact[] {
  const { asset_type, currency, market_cap, price_earnings_ratio, expense_ratio } = profile;
  const isFund = asset_type === 'etf' || asset_type === 'fund';
  const yearRange = i18n.t('research:about.range', {
    low: formatPrice(year_low, currency),
    high: formatPrice(year_high, currency),
  });
  const facts: Fact[] = [
    { name: 'nextEarnings', value: next_earnings && formatDate(next_earnings.date) },
    { name: 'yearRange', value: year_low && year_high && yearRange },
    { name: 'dividendYield', value: dividend_yield && formatPercent(dividend_yield, { digits: 2 }) },
    { name: isFund ? 'fundSize' : 'marketCap', value: market_cap && formatLargeCurrency(market_cap, currency) },
    { name: 'priceEarnings', value: price_earnings_ratio && formatNumber(price_earnings_ratio, 1) },
    { name: 'expenseRatio', value: expense_ratio && formatPercent(expense_ratio, { digits: 2 }) },
    { name: isFund ? 'category' : 'industry', value: profile.industry },
    { name: 'exchange', value: profile.exchange },
  ];
  return facts.filter(({ value }) => value);
}

export function AboutCard({ instrument }: { instrument: InstrumentDetail }): ReactElement | null {
  const { t } = useTranslation('research');
  const { name, description } = instrument.profile;
  const facts = buildFacts(instrument);
  if (!description && facts.length === 0) return null;

  return (
    <Card title={t('about.title')} subtitle={name}>
      {description ? <Text>{description}</Text> : null}
      <RowGroup>
        {facts.map((fact) => (
          <ValueRow key={fact.name} label={t(`about.facts.${fact.name}`)} value={fact.value} />
        ))}
      </RowGroup>
      <TermLink label={t('about.term')} explanation={t('about.explanation')} />
    </Card>
  );
}
