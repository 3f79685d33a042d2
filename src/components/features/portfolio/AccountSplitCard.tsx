import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/base/AmountRow';
import { Card } from '@/components/base/Card';
import { ChangeText } from '@/components/base/ChangeText';
import { RowGroup } from '@/components/base/RowGroup';
import { joinDetails } from '@/formatting/details';
import { formatCurrency } from '@/formatting/numbers';
import type { HoldingDetail } from '@/services/api/generated';

import { formatPositionQuantity } from './labels';

export function AccountSplitCard({ holding }: { holding: HoldingDetail }): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <Card title={t('holding.accounts')}>
      <RowGroup>
        {holding.accounts.map(({ account_id, account_name, broker_name, quantity, value, gain }) => (
          <AmountRow
            key={account_id}
            title={account_name}
            amount={formatCurrency(value, holding.currency)}
            subtitle={joinDetails(formatPositionQuantity(quantity, holding.position), broker_name)}
            change={gain !== null && <ChangeText variant="secondary" amount={gain} currency={holding.currency} />}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
