import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { ChangeText } from '@/components/base/ChangeText';
import { RowGroup } from '@/components/base/RowGroup';
import { ValueRow } from '@/components/base/ValueRow';
import { formatShortDate } from '@/formatting/dates';
import { formatCurrency } from '@/formatting/numbers';
import type { PerformanceDetail } from '@/services/api/generated';

import { RateNote } from './RateNote';

/** Opening value, net deposits and gain, which add up to the closing value. */
export function Reconciliation({ detail }: { detail: PerformanceDetail }): ReactElement {
  const { t } = useTranslation('portfolio');
  const { currency, opening_value, net_flow, gain, closing_value, performance } = detail;
  return (
    <Card title={t('performance.reconciliation')}>
      <RowGroup>
        <ValueRow
          label={t('performance.openingValue', { date: formatShortDate(performance.start_date) })}
          value={formatCurrency(opening_value, currency)}
        />
        <ValueRow
          label={t(Number(net_flow) < 0 ? 'performance.netWithdrawals' : 'performance.netDeposits')}
          value={formatCurrency(net_flow, currency, { signed: true })}
        />
        <ValueRow
          label={t(Number(gain) < 0 ? 'performance.loss' : 'performance.gain')}
          value={<ChangeText amount={gain} currency={currency} variant="body" />}
        />
        <ValueRow label={t('performance.closingValue')} value={formatCurrency(closing_value, currency)} isTotal />
      </RowGroup>
      <RateNote amounts={detail} />
    </Card>
  );
}
