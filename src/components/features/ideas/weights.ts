import { formatNumberInput, parseNumberInput } from '@/formatting/numberInput';
import type { Numeric } from '@/formatting/numbers';

export const MIN_ITEM_COUNT = 2;
export const MAX_ITEM_COUNT = 30;
export const MIN_WEIGHT = 0.005;
export const MAX_WEIGHT = 0.5;
/** The API takes fractions with six decimals, which are percentages with four. */
export const PERCENT_DECIMALS = 4;

// Sums use integer millionths, so that floating-point error cannot move one across the tolerance.
const MILLIONTHS_PER_PERCENT = 10_000;
const MILLIONTHS_IN_TOTAL = 1_000_000;
const SUM_TOLERANCE_MILLIONTHS = 100;
const BASIS_POINTS_IN_TOTAL = 10_000;

/** `weight` is a percentage as typed. */
interface WeightedItem {
  weight: string;
}

function parseMillionths(weight: string): number {
  return Math.round(Number(parseNumberInput(weight).value ?? 0) * MILLIONTHS_PER_PERCENT);
}

export function toFraction(weight: string): string {
  return String(parseMillionths(weight) / MILLIONTHS_IN_TOTAL);
}

export function toWeightText(fraction: Numeric): string {
  return formatNumberInput(Number(fraction) * 100);
}

/** Returns the sum as a fraction. Text that is not a number counts as 0. */
export function sumWeights(items: WeightedItem[]): { total: number; isComplete: boolean } {
  const millionths = items.reduce((sum, { weight }) => sum + parseMillionths(weight), 0);
  return {
    total: millionths / MILLIONTHS_IN_TOTAL,
    isComplete: Math.abs(millionths - MILLIONTHS_IN_TOTAL) <= SUM_TOLERANCE_MILLIONTHS,
  };
}

/** The weights sum to exactly 100%. The first items take the remainder. */
export function equalizeWeights<Item extends WeightedItem>(items: Item[]): Item[] {
  const basisPoints = Math.floor(BASIS_POINTS_IN_TOTAL / items.length);
  const remainder = BASIS_POINTS_IN_TOTAL % items.length;
  return items.map((item, index) => ({
    ...item,
    weight: toWeightText((basisPoints + (index < remainder ? 1 : 0)) / BASIS_POINTS_IN_TOTAL),
  }));
}

/** Returns `changedItems`, equalized if `items` had equal weights. Any other weights are the user's, and are kept. */
export function preserveEqualWeights<Item extends WeightedItem>(items: Item[], changedItems: Item[]): Item[] {
  const hadEqualWeights = equalizeWeights(items).every(({ weight }, index) => weight === items[index]?.weight);
  return hadEqualWeights ? equalizeWeights(changedItems) : changedItems;
}
