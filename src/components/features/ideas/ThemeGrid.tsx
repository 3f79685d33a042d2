import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Gradient } from '@/components/base/Gradient';
import { Icon } from '@/components/base/Icon';
import { Note } from '@/components/base/Note';
import { SectionLabel } from '@/components/base/SectionLabel';
import { Skeleton } from '@/components/base/Skeleton';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { QueryState } from '@/components/global/QueryState';
import { joinDetails } from '@/formatting/details';
import { formatPercent } from '@/formatting/numbers';
import { useThemesQuery } from '@/hooks/ideas/themes';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ThemeSummary } from '@/services/api/generated';

import { getThemeStyle } from './themeStyles';

const SKELETON_TILE_COUNT = 6;

function useTileClass(): string {
  return useHasLargeText() ? 'w-full' : 'grow basis-[40%]';
}

function ThemeTile({ theme }: { theme: ThemeSummary }): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const { icon, gradient } = getThemeStyle(theme.id);
  const oneYearReturn =
    theme.basket_return !== null &&
    t('tab.oneYearReturn', { change: formatPercent(theme.basket_return, { signed: true }) });

  return (
    <Touchable className={useTileClass()} onPress={() => navigation.navigate('ThemePreview', { themeId: theme.id })}>
      <Gradient name={gradient} className="min-h-[140px] grow justify-between gap-4 rounded-card p-3.5">
        <Icon name={icon} size={28} color="onButton" />
        <View className="gap-0.5">
          <Text variant="label" tone="onButton" className="text-[16px]">
            {theme.name}
          </Text>
          <Text variant="caption" tone="onButton" className="tracking-[-0.2px]">
            {joinDetails(t('holdingCount', { count: theme.item_count }), oneYearReturn)}
          </Text>
        </View>
      </Gradient>
    </Touchable>
  );
}

export function ThemeGrid(): ReactElement {
  const { t } = useTranslation('ideas');
  const query = useThemesQuery();
  const tileClass = useTileClass();
  const skeleton = (
    <View className="flex-row flex-wrap gap-3">
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Skeleton key={index} className={twMerge('h-[140px] rounded-card', tileClass)} />
      ))}
    </View>
  );

  return (
    <View>
      <SectionLabel title={t('tab.themes')} />
      <QueryState query={query} skeleton={skeleton}>
        {(themes) => (
          <View className="flex-row flex-wrap gap-3">
            {themes.map((theme) => (
              <ThemeTile key={theme.id} theme={theme} />
            ))}
            <Note className="w-full">{t(themes.length > 0 ? 'tab.note' : 'tab.noThemes')}</Note>
          </View>
        )}
      </QueryState>
    </View>
  );
}
