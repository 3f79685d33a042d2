import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@/components/base/Icon';
import { ListRow } from '@/components/base/ListRow';
import { Text } from '@/components/base/Text';
import { createWebPageOpener } from '@/services/device/webPages';

interface SourceRowProps {
  title: string;
  detail: string;
  citation?: string;
  url?: string | null;
  leading?: ReactNode;
}

/** A dated fact or headline, which opens its source where it has a web address. */
export function SourceRow({ title, detail, citation, url, leading }: SourceRowProps): ReactElement {
  const openPage = createWebPageOpener(url);
  return (
    <ListRow
      accessible
      role={openPage ? 'link' : undefined}
      leading={leading}
      title={title}
      titleLines={0}
      subtitle={detail || undefined}
      trailing={openPage && <Icon name="open-in-new" size={18} color="secondary" />}
      onPress={openPage}
    >
      {citation ? <Text variant="caption">{citation}</Text> : null}
    </ListRow>
  );
}
