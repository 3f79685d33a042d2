import type { ReactElement, ReactNode } from 'react';

import { openBrowserAsync } from 'expo-web-browser';

import { Icon } from '@/components/base/Icon';
import { ListRow } from '@/components/base/ListRow';
import { Text } from '@/components/base/Text';

// A provider supplies the address, so any other scheme, such as another app's, is not opened.
const WEB_URL_PATTERN = /^https?:\/\//i;

interface SourceRowProps {
  title: string;
  detail: string;
  citation?: string;
  url?: string | null;
  leading?: ReactNode;
}

/** A dated fact or headline, which opens its source where it has a web address. */
export function SourceRow({ title, detail, citation, url, leading }: SourceRowProps): ReactElement {
  const webUrl = url && WEB_URL_PATTERN.test(url) ? url : null;
  return (
    <ListRow
      accessible
      role={webUrl ? 'link' : undefined}
      leading={leading}
      title={title}
      titleLines={0}
      subtitle={detail || undefined}
      trailing={webUrl && <Icon name="open-in-new" size={18} color="secondary" />}
      onPress={webUrl ? () => void openBrowserAsync(webUrl) : undefined}
    >
      {citation ? <Text variant="caption">{citation}</Text> : null}
    </ListRow>
  );
}
