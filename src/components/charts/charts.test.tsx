import { render, screen } from '@testing-library/react-native';

import { AnalystRange } from './AnalystRange';
import { ComparisonChart } from './ComparisonChart';
import { ContributionBars } from './ContributionBars';
import { getAxisLabels } from './axisLabels';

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

  it('says when the chart starts while there is one point', () => {
    render(<ComparisonChart label="You" points={POINTS.slice(0, 1)} />);

    expect(screen.getByText('The chart starts after the next trading day.')).toBeVisible();
  });
});

describe('getAxisLabels', () => {
  it('labels every close of a week', () => {
    const dates = ['2026-03-02', '2026-03-03', '2026-03-04', '2026-03-05', '2026-03-06', '2026-03-09'];

    expect(getAxisLabels(dates).map(({ date }) => date)).toEqual(dates);
  });

  it('labels a year with five months', () => {
    const dates = Array.from({ length: 12 }, (_, index) => `2026-${String(index + 1).padStart(2, '0')}-05`);

    expect(getAxisLabels([...dates, '2027-01-05']).map(({ label }) => label)).toEqual([
      'Jan',
      'Apr',
      'Jul',
      'Oct',
      'Jan',
    ]);
  });
});

it('keeps the cents of small contributions', () => {
  render(<ContributionBars currency="USD" items={[{ label: 'KO', amount: '-0.42' }]} />);

  expect(screen.getByText('−$0.42')).toBeVisible();
});

it('shows a missing analyst target as unknown', () => {
  render(<AnalystRange low={null} mean="214" high={null} price="187.3" currency="USD" />);

  expect(screen.getByText('Low —')).toBeVisible();
});
