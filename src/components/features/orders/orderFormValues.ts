import { type AnyObjectSchema, object } from 'yup';

import { createNumberSchema, formatNumberInput, parseNumberInput, requireNumberInput } from '@/formatting/numberInput';
import { formatCurrency, formatPrice, formatShareCount } from '@/formatting/numbers';
import { i18n } from '@/i18n';
import type { OrdersParamList } from '@/navigation/routes/orders';
import type { CreateOrderRequest, OrderAccount } from '@/services/api/generated';

import type { AccountOption } from './AccountRow';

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
  const getCapacity = (option: OrderAccount): number =>
    Number(side === 'sell' ? option.sellable_quantity : option.available_cash);
  const [bestOption] = [...accounts].sort(
    (first, second) =>
      Number(second.account.id === accountId) - Number(first.account.id === accountId) ||
      Number(second.account.can_trade) - Number(first.account.can_trade) ||
      getCapacity(second) - getCapacity(first),
  );
  return { side, unit: 'quantity', size: formatNumberInput(quantity), accountId: bestOption?.account.id ?? '' };
}

export function createOrderSchema({ unit }: OrderFormValues, currency: string): AnyObjectSchema {
  const checkSize = (size: number): string | undefined => {
    if (unit === 'quantity') return size > 0 ? undefined : i18n.t('orders:form.errors.quantityTooSmall');
    const amount = formatCurrency(MINIMUM_AMOUNT, currency, { trimZeros: true });
    return size >= MINIMUM_AMOUNT ? undefined : i18n.t('orders:form.errors.amountTooSmall', { amount });
  };
  return object({ size: createNumberSchema(checkSize) });
}

export function toAccountOption({ account, available_cash, sellable_quantity }: OrderAccount): AccountOption {
  const description = i18n.t('orders:form.accountOption', {
    broker: account.broker_name,
    cash: formatCurrency(available_cash, account.currency),
    shares: formatShareCount(sellable_quantity),
  });
  return { account, description };
}

/** Returns the value of the typed share count at the last price, or null without a positive count or a price. */
export function estimateValue({ unit, size }: OrderFormValues, { price }: OrderAccount): number | null {
  const quantity = Number(parseNumberInput(size).value ?? 0);
  return unit === 'quantity' && quantity > 0 && price !== null ? quantity * Number(price) : null;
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
    price: formatPrice(option.price, currency),
    cash: formatCurrency(option.available_cash, currency),
    shares: formatShareCount(option.sellable_quantity),
  });
}
