import type { ReactElement } from 'react';

import type { IconName } from '@/components/base/Icon';
import { IconTile } from '@/components/base/IconTile';
import type { Tint } from '@/constants/colors';
import type { AlertSummary } from '@/services/api/generated';

export type AlertKind = AlertSummary['kind'];

const STYLE_BY_KIND: Record<AlertKind, { icon: IconName; tint: Tint }> = {
  price_below: { icon: 'arrow-bottom-right', tint: 'pink' },
  price_above: { icon: 'arrow-top-right', tint: 'indigo' },
  pct_move: { icon: 'swap-vertical', tint: 'amber' },
  recap: { icon: 'calendar-refresh', tint: 'teal' },
};

export function AlertIcon({ kind, isMuted }: { kind: AlertKind; isMuted?: boolean }): ReactElement {
  const { icon, tint } = STYLE_BY_KIND[kind];
  return <IconTile icon={icon} tint={isMuted ? 'gray' : tint} />;
}
