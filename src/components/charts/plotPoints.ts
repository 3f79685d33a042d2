import { useMemo } from 'react';

import { type Numeric, toNumber } from '@/formatting/numbers';

import type { PlotPoint } from './LinePlot';

export interface ChartPoint {
  date: string;
  value: Numeric;
  benchmark?: Numeric;
}

/** Leaves out the days whose value is unknown, so that they are never drawn as zero. */
function toPlotPoints(points: readonly ChartPoint[]): PlotPoint[] {
  return points.flatMap((point) => {
    const value = toNumber(point.value);
    return value === null ? [] : [{ date: point.date, value, benchmark: toNumber(point.benchmark) }];
  });
}

/** Returns the points to draw, and the accessible summary that `formatSummary` makes of the first and last. */
export function usePlotPoints(
  points: readonly ChartPoint[],
  formatSummary: (firstPoint: PlotPoint, lastPoint: PlotPoint) => string,
): { plotPoints: PlotPoint[]; summary: string } {
  const plotPoints = useMemo(() => toPlotPoints(points), [points]);
  const [firstPoint, lastPoint] = [plotPoints[0], plotPoints.at(-1)];
  return { plotPoints, summary: firstPoint && lastPoint ? formatSummary(firstPoint, lastPoint) : '' };
}
