import type { ReactElement } from 'react';

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/base/FormField';
import { Section } from '@/components/base/Section';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { TextLink } from '@/components/base/TextLink';
import { ValueRow } from '@/components/base/ValueRow';
import { formatNumberInput } from '@/formatting/numberInput';
import { formatCurrency, formatShares } from '@/formatting/numbers';
import type { OrderAccount } from '@/services/api/generated';

import { AccountRow } from './AccountRow';
import { type OrderFormValues, estimateValue, toAccountOption } from './orderFormValues';

const SIDES = ['buy', 'sell'] as const;
const UNITS = ['quantity', 'amount'] as const;

export function OrderFields({
  options,
  selectedOption,
}: {
  options: OrderAccount[];
  selectedOption: OrderAccount;
}): ReactElement {
  const { t } = useTranslation('orders');
  const { values, setFieldValue, setValues, resetForm } = useFormikContext<OrderFormValues>();
  const { account, available_cash: cash, sellable_quantity: sellableQuantity } = selectedOption;
  const estimatedValue = estimateValue(values, selectedOption);
  const isSell = values.side === 'sell';

  return (
    <>
      <SegmentedControl
        label={t('form.side')}
        options={SIDES.map((side) => ({ value: side, label: t(`form.sides.${side}`) }))}
        value={values.side}
        onChange={(side) => void setFieldValue('side', side)}
      />
      <SegmentedControl
        label={t('form.unit')}
        options={UNITS.map((unit) => ({ value: unit, label: t(`form.units.${unit}`, { currency: account.currency }) }))}
        value={values.unit}
        // The size is cleared, so that 500 dollars cannot become 500 shares.
        onChange={(unit) => unit !== values.unit && resetForm({ values: { ...values, unit, size: '' } })}
      />
      <FormField
        name="size"
        label={t(`form.fields.${values.unit}`)}
        inputMode="decimal"
        placeholder="0"
        inputClassName="py-3 font-semibold text-[28px]"
        suffix={values.unit === 'amount' ? account.currency : undefined}
        hint={
          account.supports_fractional_shares
            ? undefined
            : t(`form.wholeSharesHints.${values.unit}`, { broker: account.broker_name })
        }
        trailing={
          isSell &&
          values.unit === 'quantity' &&
          Number(sellableQuantity) > 0 && (
            <TextLink
              label={t('form.sellAll', { shares: formatShares(sellableQuantity) })}
              className="self-center"
              onPress={() => void setValues({ ...values, size: formatNumberInput(sellableQuantity) })}
            />
          )
        }
      />
      <Section>
        <AccountRow
          options={options.map(toAccountOption)}
          accountId={account.id}
          onChange={(accountId) => void setFieldValue('accountId', accountId)}
        />
        {isSell ? (
          <ValueRow label={t('form.sellableShares')} value={formatShares(sellableQuantity)} />
        ) : (
          <ValueRow label={t('availableCash')} value={formatCurrency(cash, account.currency)} />
        )}
        {estimatedValue !== null && (
          <ValueRow
            isTotal
            label={t(isSell ? 'review.estimatedProceeds' : 'review.estimatedCost')}
            value={formatCurrency(estimatedValue, account.currency)}
          />
        )}
      </Section>
    </>
  );
}
