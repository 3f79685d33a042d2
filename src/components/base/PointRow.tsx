import type { ReactElement } from 'react';

import type { Tint } from '@/constants/colors';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface PointRowProps {
  icon: IconName;
  tint?: Tint;
  title: string;
  text: string;
}

/** One point of an explanation, for use in a Section. Its text is never truncated. */
export function PointRow({ icon, tint, title, text }: PointRowProps): ReactElement {
  return (
    <ListRow
      className="py-3.5"
      leading={<IconTile icon={icon} tint={tint} />}
      title={title}
      titleLines={0}
      subtitle={text}
    />
  );
}
