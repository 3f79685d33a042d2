import type { ReactElement } from 'react';

import { View, useWindowDimensions } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';

import { Text, type TextTone } from './Text';

// The widths of a figure's character and of the page and card margins, in points.
const CHARACTER_WIDTH = 11;
const HORIZONTAL_MARGINS = 64;
const MIN_COLUMN_CHARACTERS = 9;
const MAX_COLUMN_COUNT = 3;

export interface Stat {
  label: string;
  value: string;
  tone?: TextTone;
}

/** Labelled figures in as many columns as the longest figure allows. */
export function StatGrid({ stats }: { stats: Stat[] }): ReactElement {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const characterCount = Math.max(MIN_COLUMN_CHARACTERS, ...stats.map((stat) => stat.value.length));
  const fittingCount = Math.floor((width - HORIZONTAL_MARGINS) / (characterCount * CHARACTER_WIDTH * fontScale));
  // Four figures form a square, which leaves none alone in its row.
  const preferredCount = stats.length === 4 ? 2 : MAX_COLUMN_COUNT;
  const columnCount = Math.max(1, Math.min(fittingCount, preferredCount));
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {stats.map(({ label, value, tone }) => (
        <View key={label} accessible className="gap-0.5" style={{ width: `${Math.floor(100 / columnCount)}%` }}>
          <Text variant="secondary">{label}</Text>
          <Text variant="figure" tone={tone} className="text-[16px] leading-[21px]">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
