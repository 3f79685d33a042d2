import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/base/FormField';
import { formatCurrency } from '@/formatting/numbers';

export function AmountField({ currency, minimumAmount }: { currency: string; minimumAmount?: string }): ReactElement {
  const { t } = useTranslation('ideas');
  return (
    <FormField
      name="amount"
      label={t('amount.label')}
      inputMode="decimal"
      placeholder="0"
      inputClassName="py-3 font-semibold text-[28px]"
      suffix={currency}
      hint={minimumAmount && t('amount.minimum', { amount: formatCurrency(minimumAmount, currency) })}
    />
  );
}
