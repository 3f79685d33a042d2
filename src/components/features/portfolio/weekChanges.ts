import type { IconName } from '@/components/base/Icon';
import type { Tint } from '@/constants/colors';
import { formatRelativeDay } from '@/formatting/dates';
import { joinDetails } from '@/formatting/details';
import { formatPercent, formatShares } from '@/formatting/numbers';
import { i18n } from '@/i18n';
import type { WeekChange } from '@/services/api/generated';

import { formatWeight, formatWholePercent } from './labels';

const WEEK_GROUPS = ['moves', 'activity', 'weights', 'upcoming'] as const;

type WeekGroup = (typeof WEEK_GROUPS)[number];

export interface WeekRow {
  group: WeekGroup;
  change: WeekChange;
  isFirst: boolean;
  isLast: boolean;
}

interface ChangeStyle {
  group: WeekGroup;
  icon: IconName;
  tint: Tint;
}

const CHANGE_STYLES: Record<WeekChange['kind'], ChangeStyle> = {
  price_move: { group: 'moves', icon: 'trending-up', tint: 'teal' },
  buy: { group: 'activity', icon: 'plus-circle', tint: 'indigo' },
  sell: { group: 'activity', icon: 'minus-circle', tint: 'indigo' },
  dividend: { group: 'activity', icon: 'cash-multiple', tint: 'amber' },
  deposit: { group: 'activity', icon: 'bank-plus', tint: 'teal' },
  withdrawal: { group: 'activity', icon: 'bank-minus', tint: 'pink' },
  transfer_in: { group: 'activity', icon: 'bank-transfer-in', tint: 'teal' },
  transfer_out: { group: 'activity', icon: 'bank-transfer-out', tint: 'pink' },
  limit_crossed: { group: 'weights', icon: 'alert', tint: 'amber' },
  position_opened: { group: 'weights', icon: 'briefcase-plus', tint: 'indigo' },
  position_closed: { group: 'weights', icon: 'briefcase-minus', tint: 'gray' },
  weight_change: { group: 'weights', icon: 'scale-balance', tint: 'indigo' },
  earnings_due: { group: 'upcoming', icon: 'calendar', tint: 'amber' },
};

export function getChangeStyle({ kind, price_return, amount }: WeekChange): ChangeStyle {
  const isFall = kind === 'price_move' && Number(price_return ?? amount) < 0;
  return isFall ? { group: 'moves', icon: 'trending-down', tint: 'pink' } : CHANGE_STYLES[kind];
}

/** Orders the changes by group, and marks the first and last row of each. */
export function buildWeekRows(changes: readonly WeekChange[]): WeekRow[] {
  return WEEK_GROUPS.flatMap((group) => {
    const groupChanges = changes.filter(({ kind }) => CHANGE_STYLES[kind].group === group);
    const lastIndex = groupChanges.length - 1;
    return groupChanges.map((change, index) => ({ group, change, isFirst: index === 0, isLast: index === lastIndex }));
  });
}

export function getChangeTitle(change: WeekChange): string {
  const { kind, price_return, quantity, limit } = change;
  const name = change.name ?? change.symbol ?? i18n.t('portfolio:holdings.cash');
  if (kind !== 'price_move') {
    return i18n.t(`portfolio:week.changes.${kind}`, {
      name,
      symbol: change.symbol ?? name,
      quantity: formatShares(quantity && Math.abs(Number(quantity))),
      limit: formatWholePercent(limit),
    });
  }
  // A holding bought or sold during the week has a gain but no price move over the whole week.
  if (!price_return) return name;
  return i18n.t(price_return > 0 ? 'portfolio:week.rose' : 'portfolio:week.fell', {
    name,
    change: formatPercent(Math.abs(price_return)),
  });
}

export function getChangeSubtitle(change: WeekChange): string {
  const { date, account_name, opening_weight, closing_weight, price_return } = change;
  if (date) return joinDetails(formatRelativeDay(date), account_name);
  if (!opening_weight || !closing_weight) return '';
  const [from, to] = [formatWeight(opening_weight), formatWeight(closing_weight)];
  if (from === to) return i18n.t('portfolio:week.weightUnchanged', { weight: to });
  // A deposit or a trade can lower the weight of a holding that rose, which would read as a mistake.
  const opposesPriceMove = (Number(closing_weight) - Number(opening_weight)) * (price_return ?? 0) < 0;
  if (opposesPriceMove) return i18n.t('portfolio:week.currentWeight', { weight: to });
  return i18n.t('portfolio:week.weightChange', { from, to });
}
