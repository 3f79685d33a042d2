import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { BasketList } from '@/components/features/ideas/BasketList';
import { DescribeThemeCard } from '@/components/features/ideas/DescribeThemeCard';
import { ThemeGrid } from '@/components/features/ideas/ThemeGrid';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { Screen } from '@/components/global/Screen';
import { useRefreshBaskets } from '@/hooks/ideas/baskets';
import { useThemesQuery } from '@/hooks/ideas/themes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function IdeasScreen(): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const refreshBaskets = useRefreshBaskets();
  const { refetch: refetchThemes } = useThemesQuery();

  return (
    <Screen
      variant="tab"
      title={t('tab.title')}
      actions={[
        { icon: 'receipt-text-outline', label: t('tab.orders'), onPress: () => navigation.navigate('Orders') },
        { icon: 'magnify', label: t('tab.search'), onPress: () => navigation.navigate('Search') },
      ]}
      onRefresh={() => Promise.all([refreshBaskets(), refetchThemes()])}
    >
      <OfflineBanner message={t('tab.offline')} />
      <DescribeThemeCard onSubmit={(text) => navigation.navigate('ThemeMatch', { text })} />
      <BasketList />
      <ThemeGrid />
    </Screen>
  );
}
