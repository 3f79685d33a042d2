import { act, render, screen } from '@testing-library/react-native';
import { CartesianChart } from 'victory-native';

import { ComparisonChart } from './ComparisonChart';
import type { ScrubState } from './useScrubbing';

jest.mock('victory-native', () => ({ ...jest.requireActual('victory-native'), CartesianChart: jest.fn(() => null) }));

const POINTS = [
  { date: '2026-03-02', value: 0, benchmark: 0 },
  { date: '2026-03-03', value: 0.02, benchmark: 0.01 },
  { date: '2026-03-04', value: 0.061, benchmark: 0.132 },
];

function scrubToIndex(index: number) {
  const chartPressState: ScrubState = (CartesianChart as jest.Mock).mock.calls[0][0].chartPressState;
  return act(async () => {
    chartPressState.matchedIndex.set(index);
    chartPressState.isActive.set(true);
    await jest.advanceTimersByTimeAsync(100);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('updates the legend without rendering the plot again', async () => {
  render(<ComparisonChart label="You" points={POINTS} />);

  await scrubToIndex(1);

  expect(screen.getByText('Mar 3, 2026')).toBeVisible();
  expect(CartesianChart).toHaveBeenCalledTimes(1);
});
