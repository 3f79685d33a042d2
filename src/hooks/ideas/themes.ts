import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Period } from '@/components/charts/PeriodSelector';
import {
  type ThemeItem,
  getThemeOptions,
  listThemesOptions,
  matchTheme,
  previewBasketPerformance,
} from '@/services/api/generated';

export function useThemesQuery() {
  return useQuery({ ...listThemesOptions(), select: ({ results }) => results });
}

export function useThemeQuery(themeId: string) {
  return useQuery(getThemeOptions({ path: { theme_id: themeId } }));
}

export function useThemeMatchQuery(text: string) {
  return useQuery({
    queryKey: ['matchTheme', text],
    queryFn: async ({ signal }) => (await matchTheme({ body: { text }, signal })).data,
    meta: { isPersisted: false },
  });
}

export function useThemePerformanceQuery(items: ThemeItem[], period: Period) {
  const body = { items: items.map(({ symbol, target_weight }) => ({ symbol, target_weight })), period };
  return useQuery({
    queryKey: ['previewBasketPerformance', body],
    queryFn: async ({ signal }) => (await previewBasketPerformance({ body, signal })).data,
    placeholderData: keepPreviousData,
  });
}
