import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { AmountFormField } from '@/components/base/AmountFormField';
import { formatCurrency } from '@/formatting/numbers';

export function AmountField({ currency, minimumAmount }: { currency: string; minimumAmount?: string }): ReactElement {
  const { t } = useTranslation('ideas');
  return (
    <AmountFormField
      name="amount"
      label={t('amount.label')}
      placeholder="0"
      inputClassName="py-3 font-semibold text-[28px]"
      currency={currency}
      hint={minimumAmount && t('amount.minimum', { amount: formatCurrency(minimumAmount, currency) })}
    />
  );
}
