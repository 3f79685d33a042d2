import { render, screen } from '@testing-library/react-native';

import { AnalystRange } from './AnalystRange';
import { ComparisonChart } from './ComparisonChart';
import { ContributionBars } from './ContributionBars';
import { calculateArcs } from './Donut';

const POINTS = [
  { date: '2026-03-02', value: 0, benchmark: 0 },
  { date: '2026-03-03', value: 0.061, benchmark: 0.132 },
];

describe('ComparisonChart', () => {
  it('has an accessible summary of both lines', () => {
    render(<ComparisonChart label="You" points={POINTS} />);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Chart from Mar 2, 2026 to Mar 3, 2026. You: +6.1%. S&P 500: +13.2%.',
    );
  });

  it('leaves out a day whose value is unknown', () => {
    render(<ComparisonChart label="You" points={[...POINTS, { date: '2026-03-04', value: null, benchmark: 0.2 }]} />);

    expect(screen.getByText('7.1 pts behind')).toBeVisible();
  });

  it('says when the chart starts while there is one point', async () => {
    render(<ComparisonChart label="You" points={POINTS.slice(0, 1)} />);

    expect(await screen.findByText('The chart starts after the next trading day.')).toBeVisible();
  });
});

describe('ContributionBars', () => {
  it('keeps the cents of small contributions', () => {
    render(<ContributionBars currency="USD" items={[{ label: 'KO', amount: '-0.42' }]} />);

    expect(screen.getByText('−$0.42')).toBeVisible();
  });
});

describe('AnalystRange', () => {
  it('shows a missing target as unknown', () => {
    render(<AnalystRange low={null} mean="214" high={null} price="187.3" currency="USD" />);

    expect(screen.getByText('Low —')).toBeVisible();
  });
});

describe('calculateArcs', () => {
  it('leaves a gap between two slices', () => {
    const arcs = calculateArcs([
      { value: 75, color: 'blue' },
      { value: 25, color: 'teal' },
    ]);

    expect(arcs).toEqual([
      { start: -88.5, sweep: 267, color: 'blue' },
      { start: 181.5, sweep: 87, color: 'teal' },
    ]);
  });

  it.each([0.5, -20])('draws a full ring when the only other slice is %d', (value) => {
    const arcs = calculateArcs([
      { value: 100, color: 'blue' },
      { value, color: 'teal' },
    ]);

    expect(arcs).toEqual([{ start: -90, sweep: 360, color: 'blue' }]);
  });
});
