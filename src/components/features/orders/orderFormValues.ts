import { object } from 'yup';

import { createNumberSchema, formatNumberInput, requireNumberInput } from '@/formatting/numberInput';
import { formatCurrency, formatShareCount } from '@/formatting/numbers';
import { i18n } from '@/i18n';
import type { OrdersParamList } from '@/navigation/routes/orders';
import type { CreateOrderRequest, OrderAccount } from '@/services/api/generated';

export interface OrderFormValues {
  side: 'buy' | 'sell';
  unit: 'quantity' | 'amount';
  size: string;
  accountId: string;
}

const MINIMUM_AMOUNT = 1;
const SIZE_ERROR_CODES = [
  'max_value',
  'max_decimal_places',
  'whole_shares_required',
  'amount_too_small',
  'insufficient_cash',
  'insufficient_shares',
] as const;

/** Prefers the requested account, then one that can trade, then the one with most to sell or to spend. */
export function createInitialValues(params: OrdersParamList['OrderForm'], accounts: OrderAccount[]): OrderFormValues {
  const { side = 'buy', quantity, accountId } = params;
  const getCapacity = (option: OrderAccount) =>
    Number(side === 'sell' ? option.sellable_quantity : option.available_cash);
  const [bestOption] = [...accounts].sort(
    (first, second) =>
      Number(second.account.id === accountId) - Number(first.account.id === accountId) ||
      Number(second.account.can_trade) - Number(first.account.can_trade) ||
      getCapacity(second) - getCapacity(first),
  );
  return { side, unit: 'quantity', size: formatNumberInput(quantity), accountId: bestOption?.account.id ?? '' };
}

export function createOrderSchema({ unit }: OrderFormValues, currency: string) {
  const checkSize = (size: number) => {
    if (unit === 'quantity') return size > 0 ? undefined : i18n.t('orders:form.errors.quantityTooSmall');
    const amount = formatCurrency(MINIMUM_AMOUNT, currency, { trimZeros: true });
    return size >= MINIMUM_AMOUNT ? undefined : i18n.t('orders:form.errors.amountTooSmall', { amount });
  };
  return object({ size: createNumberSchema(checkSize) });
}

export function buildOrderRequest(
  symbol: string,
  { side, unit, size }: OrderFormValues,
  { account }: OrderAccount,
): CreateOrderRequest {
  return { account_id: account.id, symbol, side, [unit]: requireNumberInput(size) };
}

/** Returns the message for a server error code that concerns the size field. */
export function describeSizeError(code: string, option: OrderAccount): string | undefined {
  const sizeErrorCode = SIZE_ERROR_CODES.find((knownCode) => knownCode === code);
  if (!sizeErrorCode) return undefined;
  const { broker_name: broker, currency } = option.account;
  return i18n.t(`orders:form.errors.${sizeErrorCode}`, {
    broker,
    price: formatCurrency(option.price, currency),
    cash: formatCurrency(option.available_cash, currency),
    shares: formatShareCount(option.sellable_quantity),
  });
}
