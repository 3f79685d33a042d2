import { type UseQueryResult, keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Period } from '@/components/charts/PeriodSelector';
import {
  type BasketPerformance,
  type ThemeDetail,
  type ThemeItem,
  type ThemeMatch,
  type ThemeSummary,
  getThemeOptions,
  listThemesOptions,
  matchTheme,
  previewBasketPerformance,
} from '@/services/api/generated';

export function useThemesQuery(): UseQueryResult<ThemeSummary[]> {
  return useQuery({ ...listThemesOptions(), select: ({ results }) => results });
}

export function useThemeQuery(themeId: string): UseQueryResult<ThemeDetail> {
  return useQuery(getThemeOptions({ path: { theme_id: themeId } }));
}

export function useThemeMatchQuery(text: string): UseQueryResult<ThemeMatch> {
  return useQuery({
    queryKey: ['matchTheme', text],
    queryFn: async ({ signal }) => (await matchTheme({ body: { text }, signal })).data,
    meta: { isPersisted: false },
  });
}

export function useThemePerformanceQuery(items: ThemeItem[], period: Period): UseQueryResult<BasketPerformance> {
  const body = { items: items.map(({ symbol, target_weight }) => ({ symbol, target_weight })), period };
  return useQuery({
    queryKey: ['previewBasketPerformance', body],
    queryFn: async ({ signal }) => (await previewBasketPerformance({ body, signal })).data,
    placeholderData: keepPreviousData,
  });
}
