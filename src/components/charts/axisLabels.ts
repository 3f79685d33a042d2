import { countDaysUntil, formatMonth, formatMonthDay, formatMonthYear } from '@/formatting/dates';

import type { Series } from './series';

const MIN_DAYS_FOR_MONTH_LABELS = 180;
const MIN_DAYS_FOR_YEAR_LABELS = 400;
const MAX_WEEK_POINT_COUNT = 6;

interface AxisFormat {
  labelCount: number;
  formatLabel: (date: string) => string;
}

function getAxisFormat({ points, firstPoint, lastPoint }: Series): AxisFormat {
  const dayCount = countDaysUntil(lastPoint.date) - countDaysUntil(firstPoint.date);
  if (dayCount >= MIN_DAYS_FOR_YEAR_LABELS) return { labelCount: 2, formatLabel: formatMonthYear };
  if (dayCount >= MIN_DAYS_FOR_MONTH_LABELS) return { labelCount: 5, formatLabel: formatMonth };
  // With so few points, omitting one label would put the others under the wrong points.
  if (points.length <= MAX_WEEK_POINT_COUNT) return { labelCount: points.length, formatLabel: formatMonthDay };
  return { labelCount: 5, formatLabel: formatMonthDay };
}

/** Picks evenly spaced dates, because the labels are laid out at equal distances below the plot. */
export function getAxisLabels(series: Series): { date: string; label: string }[] {
  const { labelCount, formatLabel } = getAxisFormat(series);
  const step = (series.points.length - 1) / (labelCount - 1);
  const labelIndexes = Array.from({ length: labelCount }, (_, index) => Math.round(index * step));
  return series.points
    .filter((_, index) => labelIndexes.includes(index))
    .map(({ date }) => ({ date, label: formatLabel(date) }));
}
