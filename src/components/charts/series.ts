import { type Numeric, toNumber } from '@/formatting/numbers';

export interface ChartPoint {
  date: string;
  value: Numeric;
  benchmark?: Numeric;
}

export interface PlotPoint {
  date: string;
  value: number;
  benchmark: number | null;
}

export interface Series {
  points: PlotPoint[];
  firstPoint: PlotPoint;
  lastPoint: PlotPoint;
}

/** Omits points whose value is unknown, so that none is drawn as zero. Returns null if fewer than two remain. */
export function buildSeries(chartPoints: readonly ChartPoint[]): Series | null {
  const points = chartPoints.flatMap((point) => {
    const value = toNumber(point.value);
    return value === null ? [] : [{ date: point.date, value, benchmark: toNumber(point.benchmark) }];
  });
  const firstPoint = points.at(0);
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || points.length < 2) return null;
  return { points, firstPoint, lastPoint };
}
