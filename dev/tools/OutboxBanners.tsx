import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import * as Clipboard from 'expo-clipboard';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';

import { type Outbox, getOutbox } from '../devApi';
import { FAKE_PUSH_TOKEN, openedPushes, receivedPushes } from '../standIns/pushes';

const POLL_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 20_000;

interface OutboxBanner {
  id: string;
  icon: IconName;
  title: string;
  text: string;
  onReceive?: () => void;
  onPress: () => void;
}

function toBanners({ emails, pushes }: Outbox): OutboxBanner[] {
  const emailBanners = emails.map(({ id, to, subject, body }): OutboxBanner => {
    const code = /\b\d{6}\b/.exec(body)?.[0];
    const text = code ? `E-mail to ${to}. Tap to copy ${code}.` : `E-mail to ${to}`;
    return { id, icon: 'email', title: subject, text, onPress: () => code && Clipboard.setStringAsync(code) };
  });
  const pushBanners = pushes
    .filter(({ token }) => token === FAKE_PUSH_TOKEN)
    .map(({ id, title, body, link }): OutboxBanner => ({
      id,
      icon: 'bell',
      title,
      text: body,
      onReceive: () => receivedPushes.emit({ link }),
      onPress: () => openedPushes.emit({ link }),
    }));
  return [...emailBanners, ...pushBanners];
}

/** Calls `onBanner` for each message that the fake server sends after the first poll. */
function watchOutbox(onBanner: (banner: OutboxBanner) => void): () => void {
  let seenIds: Set<string> | undefined;

  async function pollOutbox(): Promise<void> {
    // The server is unreachable while it reloads or the browser is offline. The next poll catches up.
    const outbox = await getOutbox().catch(() => null);
    if (!outbox) return;
    const banners = toBanners(outbox);
    seenIds ??= new Set(banners.map(({ id }) => id));
    for (const banner of banners) {
      if (!seenIds.has(banner.id)) onBanner(banner);
      seenIds.add(banner.id);
    }
  }

  void pollOutbox();
  const timer = setInterval(pollOutbox, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Shows the fake server's e-mails and pushes as a phone would show notifications. */
export function OutboxBanners(): ReactElement {
  const insets = useSafeAreaInsets();
  const [banners, setBanners] = useState<OutboxBanner[]>([]);

  function dismissBanner(id: string): void {
    setBanners((shownBanners) => shownBanners.filter((banner) => banner.id !== id));
  }

  const showBanner = useEffectEvent((banner: OutboxBanner) => {
    banner.onReceive?.();
    setBanners((shownBanners) => [banner, ...shownBanners]);
    setTimeout(() => dismissBanner(banner.id), BANNER_DURATION_MS);
  });
  useEffect(() => watchOutbox((banner) => showBanner(banner)), []);

  return (
    <View testID="dev-tools" className="gap-2" style={{ position: 'absolute', top: insets.top + 4, left: 8, right: 8 }}>
      {banners.map(({ id, icon, title, text, onPress }) => (
        <View
          key={id}
          testID="outbox-banner"
          className="flex-row items-center rounded-card border border-border bg-card pl-4"
          style={{ boxShadow: '0 6px 24px rgba(0, 0, 0, 0.25)' }}
        >
          <ListRow
            className="flex-1"
            leading={<IconTile icon={icon} />}
            title={title}
            titleLines={2}
            subtitle={text}
            onPress={() => {
              dismissBanner(id);
              onPress();
            }}
          />
          <IconButton icon="close" label="Dismiss banner" onPress={() => dismissBanner(id)} />
        </View>
      ))}
    </View>
  );
}
