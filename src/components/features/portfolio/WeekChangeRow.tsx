import type { ReactElement } from 'react';

import { ChangeText } from '@/components/base/ChangeText';
import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Text } from '@/components/base/Text';
import { MIN_WHOLE_AMOUNT } from '@/components/charts/ContributionBars';
import { formatCurrency, toNumber } from '@/formatting/numbers';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { WeekChange } from '@/services/api/generated';

import { getChangeStyle, getChangeSubtitle, getChangeTitle } from './weekChanges';

interface WeekChangeRowProps {
  change: WeekChange;
  currency: string;
  accountId: string | undefined;
}

/** Only a price move is a gain or a loss. Cash that changes hands is shown without sign or color. */
function ChangeAmount({ change, currency }: Omit<WeekChangeRowProps, 'accountId'>): ReactElement | null {
  const amount = toNumber(change.amount);
  if (!amount) return null;
  if (change.kind === 'price_move') {
    return <ChangeText amount={amount} currency={currency} whole={Math.abs(amount) >= MIN_WHOLE_AMOUNT} />;
  }
  return (
    <Text variant="label" tabular>
      {formatCurrency(Math.abs(amount), currency)}
    </Text>
  );
}

/** A change that concerns a holding opens it. */
export function WeekChangeRow({ change, currency, accountId }: WeekChangeRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { symbol } = change;
  const { icon, tint } = getChangeStyle(change);
  return (
    <ListRow
      accessible
      leading={<IconTile icon={icon} tint={tint} />}
      title={getChangeTitle(change)}
      titleLines={2}
      subtitle={getChangeSubtitle(change) || undefined}
      trailing={<ChangeAmount change={change} currency={currency} />}
      onPress={symbol === null ? undefined : () => navigation.push('HoldingDetail', { symbol, accountId })}
    />
  );
}
