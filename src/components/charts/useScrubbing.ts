import { useState } from 'react';

import { selectionAsync } from 'expo-haptics';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type ChartPressState, useChartPressState } from 'victory-native';

import type { PlotPoint, Series } from './series';

// The value of `matchedIndex` before the first touch.
const NO_INDEX = -1;

export type ScrubState = ChartPressState<{ x: number; y: { value: number; benchmark: number } }>;

export function useScrubState(): ScrubState {
  return useChartPressState({ x: 0, y: { value: 0, benchmark: 0 } }).state;
}

/** Returns the point under the finger, with a haptic tick on each change. Only the calling component re-renders. */
export function useScrubbedPoint({ isActive, matchedIndex }: ScrubState, { points }: Series): PlotPoint | undefined {
  const [scrubIndex, setScrubIndex] = useState(NO_INDEX);
  useAnimatedReaction(
    () => (isActive.get() ? matchedIndex.get() : NO_INDEX),
    (index, previousIndex) => {
      if (index === previousIndex) return;
      scheduleOnRN(setScrubIndex, index);
      if (index !== NO_INDEX) scheduleOnRN(selectionAsync);
    },
  );
  return points[scrubIndex];
}
