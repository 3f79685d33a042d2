import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { Note } from '@/components/base/Note';
import { Skeleton } from '@/components/base/Skeleton';
import { SkeletonCard } from '@/components/base/SkeletonCard';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { Text } from '@/components/base/Text';
import { PendingScreen } from '@/components/features/ideas/PendingScreen';
import {
  CreateBasketButton,
  ThemeChartCard,
  ThemeHero,
  ThemeHoldingsCard,
} from '@/components/features/ideas/ThemeParts';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { Screen } from '@/components/global/Screen';
import { useThemeQuery } from '@/hooks/ideas/themes';
import type { ScreenProps } from '@/navigation/types';

export function ThemePreviewScreen({ route }: ScreenProps<'ThemePreview'>): ReactElement {
  const { t } = useTranslation('ideas');
  const query = useThemeQuery(route.params.themeId);
  const theme = query.data;

  if (!theme) {
    const skeleton = (
      <>
        <Skeleton className="h-[160px] rounded-card" />
        <SkeletonCard height={200} />
        <SkeletonRows count={3} />
      </>
    );
    return <PendingScreen title={t('theme.title')} query={query} skeleton={skeleton} />;
  }

  return (
    <Screen
      title={theme.name}
      footer={<CreateBasketButton draft={{ name: theme.name, theme: theme.id, items: theme.items }} />}
    >
      <OfflineBanner message={t('tab.offline')} />
      <ThemeHero theme={theme} />
      <ThemeChartCard items={theme.items} />
      <ThemeHoldingsCard items={theme.items} hint={t('theme.holdingsHint')} />
      <Card title={t('theme.risk')}>
        <Text>{theme.risk}</Text>
      </Card>
      <Note>{t('theme.disclaimer')}</Note>
    </Screen>
  );
}
