import { act, render, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { CartesianChart } from 'victory-native';

import { ComparisonChart } from './ComparisonChart';
import { PriceChart } from './PriceChart';
import type { ScrubState } from './useScrubbing';

jest.mock('victory-native', () => ({ ...jest.requireActual('victory-native'), CartesianChart: jest.fn(() => null) }));
jest.mock('expo-haptics');

const POINTS = [
  { date: '2026-03-02', value: 0, benchmark: 0 },
  { date: '2026-03-03', value: 0.02, benchmark: 0.01 },
  { date: '2026-03-04', value: 0.061, benchmark: 0.132 },
];

/** In the mocked chart, a touch at `x` matches the point at index `x`. */
function runGestureCallback(name: 'onUpdate' | 'onEnd', event: object = {}) {
  const { actionsRef, customGestures } = (CartesianChart as jest.Mock).mock.calls[0][0];
  actionsRef.set({ handleTouch: (state: ScrubState, x: number) => state.matchedIndex.set(x) });
  return act(async () => {
    customGestures.toGestureArray()[0].handlers[name](event);
    await jest.advanceTimersByTimeAsync(100);
  });
}

function scrubToIndex(index: number) {
  return runGestureCallback('onUpdate', { x: index, y: 0 });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

it('updates the legend without rendering the plot again', async () => {
  render(<ComparisonChart label="You" points={POINTS} />);

  await scrubToIndex(1);

  expect(screen.getByText('Mar 3, 2026')).toBeVisible();
  expect(CartesianChart).toHaveBeenCalledTimes(1);
});

it('shows the price and date under the finger', async () => {
  render(<PriceChart label="PENY" currency="USD" points={POINTS} priceReturn={0.5} />);

  await scrubToIndex(1);

  expect(screen.getByText('$0.02')).toBeVisible();
  expect(screen.getByText('Mar 3, 2026')).toBeVisible();
});

it('gives one haptic tick for each new point', async () => {
  render(<ComparisonChart label="You" points={POINTS} />);

  await scrubToIndex(1);
  await scrubToIndex(1);
  await scrubToIndex(2);

  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

it('shows the lead again when the finger lifts', async () => {
  render(<ComparisonChart label="You" points={POINTS} />);
  await scrubToIndex(1);

  await runGestureCallback('onEnd');

  expect(screen.getByText('7.1 pts behind')).toBeVisible();
});
