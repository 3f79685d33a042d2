import { formatPercent, toNumber } from '@/formatting/numbers';
import { i18n } from '@/i18n';
import type { Position } from '@/services/api/generated';

import { formatShortTermReturn, getTradingDayLabel } from './labels';

export const SORT_ORDERS = ['value', 'dayReturn', 'gainReturn', 'name'] as const;
const SORT_FIELDS = { value: 'value', dayReturn: 'day_return', gainReturn: 'gain_return' } as const;

export type SortOrder = (typeof SORT_ORDERS)[number];
export type HoldingsItem = { type: 'header' } | { type: 'position'; position: Position } | { type: 'cash' };

/** Sorts names ascending and figures descending, with unknown figures last. */
export function sortPositions(positions: readonly Position[], order: SortOrder): Position[] {
  if (order === 'name') {
    const collator = new Intl.Collator();
    return [...positions].sort((first, second) => collator.compare(first.name, second.name));
  }
  const getFigure = (position: Position): number => toNumber(position[SORT_FIELDS[order]]) ?? -Number.MAX_VALUE;
  return [...positions].sort((first, second) => getFigure(second) - getFigure(first));
}

export function buildHoldingsItems(positions: readonly Position[], order: SortOrder): HoldingsItem[] {
  const positionItems = sortPositions(positions, order).map((position) => ({ type: 'position', position }) as const);
  return [{ type: 'header' }, ...positionItems, { type: 'cash' }];
}

export function getHoldingsItemKey(item: HoldingsItem): string {
  return item.type === 'position' ? `position:${item.position.symbol}` : item.type;
}

/** Names the percentage that `formatPositionChange` gives for `order`. */
export function getChangeCaption(order: SortOrder, tradingDay: string): string {
  if (order === 'gainReturn') return i18n.t('portfolio:holdings.totalGain');
  return i18n.t('portfolio:holdings.dayChange', { day: getTradingDayLabel(tradingDay) });
}

export function formatPositionChange(position: Position, order: SortOrder): string {
  if (position.price === null) return i18n.t('portfolio:holdings.noPrice');
  if (order === 'gainReturn') return formatPercent(position.gain_return, { signed: true });
  if (position.is_price_stale) return i18n.t('portfolio:holdings.stalePrice');
  return formatShortTermReturn(position.day_return);
}
