import { useMemo, useState } from 'react';

import { selectionAsync } from 'expo-haptics';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type ChartPressState, useChartPressState } from 'victory-native';

import type { PlotPoint, Series } from './series';

// The value of `matchedIndex` before the first touch.
const NO_INDEX = -1;
const HOLD_DURATION_MS = 200;
// In points. The first distance that a drag covers decides whether it scrubs or scrolls the screen.
const HORIZONTAL_THRESHOLD = 6;
const VERTICAL_THRESHOLD = 10;

export type ScrubState = ChartPressState<{ x: number; y: { value: number; benchmark: number } }>;

export function useScrubState(): ScrubState {
  return useChartPressState({ x: 0, y: { value: 0, benchmark: 0 } }).state;
}

interface ChartActions {
  handleTouch: (scrubState: ScrubState, x: number, y: number) => void;
}

interface ScrubGesture {
  gesture: ComposedGesture;
  /** For the chart's `actionsRef`, through which the gesture finds the point under the finger. */
  chartActions: SharedValue<ChartActions | null>;
}

/** Scrubs on a horizontal drag or a hold. The chart's one gesture cannot do both: a quick drag fails a long press. */
export function useScrubGesture(scrubState: ScrubState): ScrubGesture {
  const chartActions = useSharedValue<ChartActions | null>(null);

  const gesture = useMemo(() => {
    function moveCursor({ x, y }: { x: number; y: number }): void {
      'worklet';
      chartActions.get()?.handleTouch(scrubState, x, y);
      scrubState.isActive.set(true);
    }
    function hideCursor(): void {
      'worklet';
      scrubState.isActive.set(false);
    }
    const createPan = (): PanGesture => Gesture.Pan().onStart(moveCursor).onUpdate(moveCursor).onEnd(hideCursor);

    return Gesture.Race(
      createPan()
        .activeOffsetX([-HORIZONTAL_THRESHOLD, HORIZONTAL_THRESHOLD])
        .failOffsetY([-VERTICAL_THRESHOLD, VERTICAL_THRESHOLD]),
      createPan().activateAfterLongPress(HOLD_DURATION_MS),
    );
  }, [chartActions, scrubState]);

  return { gesture, chartActions };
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
