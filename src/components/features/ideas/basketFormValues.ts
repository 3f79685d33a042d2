import type { FormikErrors } from 'formik';
import { type AnyObjectSchema, array, lazy, object, string } from 'yup';

import { createNumberSchema, fitsDecimalPlaces, requireNumberInput } from '@/formatting/numberInput';
import { formatShareCount } from '@/formatting/numbers';
import { i18n } from '@/i18n';
import type { AssignableShares, BasketInputRequest } from '@/services/api/generated';

import { formatBasketWeight } from './basketText';
import {
  MAX_WEIGHT,
  MIN_ITEM_COUNT,
  MIN_WEIGHT,
  PERCENT_DECIMALS,
  sumWeights,
  toFraction,
  toWeightText,
} from './weights';

const MAX_NAME_LENGTH = 80;
const QUANTITY_DECIMALS = 8;

export interface DraftItem {
  symbol: string;
  name: string;
  target_weight?: string;
}

/** What the editor starts from: a theme, or a saved basket. */
export interface BasketDraft {
  name: string;
  theme: string;
  items: DraftItem[];
}

export interface ItemValues {
  symbol: string;
  name: string;
  weight: string;
  /** Null until edited. The server then keeps the assigned shares, including fills that arrive while the form is open. */
  shares: string | null;
}

export interface BasketFormValues {
  name: string;
  theme: string;
  accountId: string | null;
  items: ItemValues[];
}

export const EMPTY_DRAFT: BasketDraft = { name: '', theme: '', items: [] };

export function toItemValues({ symbol, name, target_weight }: DraftItem): ItemValues {
  return { symbol, name, weight: target_weight === undefined ? '' : toWeightText(target_weight), shares: null };
}

export function toBasketValues({ name, theme, items }: BasketDraft, accountId: string | null): BasketFormValues {
  return { name, theme, accountId, items: items.map(toItemValues) };
}

export function toBasketRequest({ name, theme, accountId, items }: BasketFormValues): BasketInputRequest {
  return {
    name: name.trim(),
    theme,
    account_id: accountId,
    items: items.map(({ symbol, weight, shares }) => ({
      symbol,
      target_weight: toFraction(weight),
      assigned_quantity: shares === null ? undefined : requireNumberInput(shares.trim() || '0'),
    })),
  };
}

/** Returns the symbols with assignable shares, unless the user has already said which shares count. */
export function listUndecidedSymbols(items: ItemValues[], assignableShares: AssignableShares[]): string[] {
  if (items.some(({ shares }) => shares !== null)) return [];
  return items.map(({ symbol }) => symbol).filter((symbol) => getAssignableQuantity(assignableShares, symbol) > 0);
}

export function getAssignableQuantity(assignableShares: AssignableShares[], symbol: string): number {
  return Number(assignableShares.find((entry) => entry.symbol === symbol)?.assignable_quantity ?? 0);
}

function checkDecimals(value: number, limit: number): string | undefined {
  return fitsDecimalPlaces(value, limit) ? undefined : i18n.t('ideas:editor.errors.tooManyDecimals', { limit });
}

function checkWeight(percentage: number): string | undefined {
  if (percentage / 100 < MIN_WEIGHT)
    return i18n.t('ideas:editor.errors.weightTooLow', { limit: formatBasketWeight(MIN_WEIGHT) });
  if (percentage / 100 > MAX_WEIGHT)
    return i18n.t('ideas:editor.errors.weightTooHigh', { limit: formatBasketWeight(MAX_WEIGHT) });
  return checkDecimals(percentage, PERCENT_DECIMALS);
}

function checkShares(quantity: number, assignableQuantity: number): string | undefined {
  if (quantity >= 0 && quantity <= assignableQuantity) return checkDecimals(quantity, QUANTITY_DECIMALS);
  return i18n.t('ideas:editor.errors.sharesOutOfRange', { shares: formatShareCount(assignableQuantity) });
}

export function createBasketSchema(assignableShares: AssignableShares[]): AnyObjectSchema {
  const createItemSchema = ({ symbol, shares }: ItemValues): AnyObjectSchema => {
    const assignableQuantity = getAssignableQuantity(assignableShares, symbol);
    return object({
      weight: createNumberSchema(checkWeight),
      shares: shares?.trim()
        ? createNumberSchema((quantity) => checkShares(quantity, assignableQuantity))
        : string().nullable(),
    });
  };

  return object({
    name: string()
      .trim()
      .required(i18n.t('ideas:editor.errors.nameMissing'))
      .max(MAX_NAME_LENGTH, i18n.t('ideas:editor.errors.nameTooLong', { limit: MAX_NAME_LENGTH })),
    items: array(lazy(createItemSchema)),
  });
}

/** Returns why the form cannot be saved: a rule of the whole list, or the first invalid field, which may be off screen. */
export function findFormError({ items }: BasketFormValues, errors: FormikErrors<BasketFormValues>): string | undefined {
  if (items.length < MIN_ITEM_COUNT) return i18n.t('ideas:editor.errors.tooFewItems', { limit: MIN_ITEM_COUNT });
  if (errors.name) return i18n.t('ideas:editor.errors.checkName');
  const invalidItem = items.find((_, index) => errors.items?.[index]);
  if (invalidItem) return i18n.t('ideas:editor.errors.checkItem', { symbol: invalidItem.symbol });
  const { total, isComplete } = sumWeights(items);
  return isComplete
    ? undefined
    : i18n.t('ideas:editor.errors.weightSum', { total: formatBasketWeight(total, PERCENT_DECIMALS) });
}
