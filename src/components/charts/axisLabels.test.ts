import { getAxisLabels } from './axisLabels';
import { buildSeries } from './series';

function getLabels(dates: string[]) {
  const series = buildSeries(dates.map((date) => ({ date, value: 1 })));
  return series && getAxisLabels(series).map(({ label }) => label);
}

it('labels every close of a week', () => {
  const dates = ['2026-03-02', '2026-03-03', '2026-03-04', '2026-03-05', '2026-03-06', '2026-03-09'];

  expect(getLabels(dates)).toEqual(['Mar 2', 'Mar 3', 'Mar 4', 'Mar 5', 'Mar 6', 'Mar 9']);
});

it('labels a year with five months', () => {
  const dates = Array.from({ length: 12 }, (_, index) => `2026-${String(index + 1).padStart(2, '0')}-05`);

  expect(getLabels([...dates, '2027-01-05'])).toEqual(['Jan', 'Apr', 'Jul', 'Oct', 'Jan']);
});

it('gives the years of a longer period', () => {
  expect(getLabels(['2023-03-01', '2025-01-02', '2027-01-05'])).toEqual(['March 2023', 'January 2027']);
});
