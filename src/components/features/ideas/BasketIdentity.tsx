import type { ReactElement } from 'react';

import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import type { BasketDetail } from '@/services/api/generated';

import { getThemeStyle } from './themeStyles';

/** Names the basket that a form acts on. */
export function BasketIdentity({ basket, subtitle }: { basket: BasketDetail; subtitle?: string }): ReactElement {
  return (
    <ListRow
      className="px-1 pb-0"
      leading={<IconTile icon={getThemeStyle(basket.theme).icon} />}
      title={basket.name}
      titleLines={2}
      subtitle={subtitle}
    />
  );
}
