import { useState } from 'react';

import { selectionAsync } from 'expo-haptics';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type ChartPressState, useChartPressState } from 'victory-native';

export type ScrubState = ChartPressState<{ x: number; y: { value: number; benchmark: number } }>;

export function useScrubState(): ScrubState {
  return useChartPressState({ x: 0, y: { value: 0, benchmark: 0 } }).state;
}

/** Returns the index under the finger, with a haptic tick on each change. Only the calling component re-renders. */
export function useScrubIndex({ isActive, matchedIndex }: ScrubState): number | null {
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const handleIndexChange = (index: number | null) => {
    setScrubIndex(index);
    if (index !== null) void selectionAsync();
  };
  useAnimatedReaction(
    () => (isActive.get() && matchedIndex.get() >= 0 ? matchedIndex.get() : null),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(handleIndexChange, index);
    },
  );
  return scrubIndex;
}
