import { type Numeric, toNumber } from '@/formatting/numbers';

import type { PlotPoint } from './LinePlot';

export interface ChartPoint {
  date: string;
  value: Numeric;
  benchmark?: Numeric;
}

/** Leaves out the days whose value is unknown, so that they are never drawn as zero. */
export function toPlotPoints(points: readonly ChartPoint[]): PlotPoint[] {
  return points.flatMap((point) => {
    const value = toNumber(point.value);
    return value === null ? [] : [{ date: point.date, value, benchmark: toNumber(point.benchmark) }];
  });
}
