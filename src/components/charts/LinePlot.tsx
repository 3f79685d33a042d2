import { type ReactElement, memo, useMemo } from 'react';

import { Circle, DashPathEffect, Group, LinearGradient, Rect, Line as Segment, vec } from '@shopify/react-native-skia';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { Area, CartesianChart, type CartesianChartRenderArg, Line } from 'victory-native';

import { Text } from '@/components/base/Text';
import { applyOpacity } from '@/constants/colors';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/layout';
import { type ThemeColors, useColors } from '@/hooks/useColors';

import { getAxisLabels } from './axisLabels';
import type { PlotPoint, Series } from './series';
import { type ScrubState, useScrubGesture } from './useScrubbing';

export const PLOT_HEIGHT = 140;
const DOT_RADIUS = 4.5;
const BENCHMARK_DOT_RADIUS = 3;
const DOT_OUTLINE_WIDTH = 2;
const PLOT_PADDING = { top: 8, bottom: 6, left: 1, right: DOT_RADIUS + 1 };
const Y_KEYS: YKey[] = ['value', 'benchmark'];
const DOMAIN: { y: [number, number] } = { y: [0, 1] };
const HIDDEN_X_AXIS = { lineWidth: 0, labelOffset: 0 };
const HIDDEN_Y_AXES = [{ lineWidth: 0, labelOffset: 0 }];

type YKey = 'value' | 'benchmark';
type NormalizedPoint = { index: number; value: number; benchmark: number | null };

interface LayerProps {
  chart: CartesianChartRenderArg<NormalizedPoint, YKey>;
  colors: ThemeColors;
}

interface LinePlotProps {
  series: Series;
  summary: string;
  scrubState: ScrubState;
  markerDate?: string;
}

/** Scales both lines to the range 0 to 1. The chart rounds its domain outwards, which would flatten raw values. */
function normalizePoints(points: PlotPoint[]): NormalizedPoint[] {
  const values = points.flatMap(({ value, benchmark }) => [value, benchmark ?? value]);
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  const normalizeValue = (value: number): number => (range === 0 ? 0.5 : (value - minimum) / range);
  return points.map(({ value, benchmark }, index) => ({
    index,
    value: normalizeValue(value),
    benchmark: benchmark === null ? null : normalizeValue(benchmark),
  }));
}

function Lines({ chart: { points, chartBounds }, colors }: LayerProps): ReactElement {
  const { top, bottom, left, right } = chartBounds;
  const startY = points.value.at(0)?.y ?? bottom;
  const endY = points.value.at(-1)?.y ?? bottom;
  return (
    <>
      <Segment p1={vec(left, startY)} p2={vec(right, startY)} color={colors.border} />
      <Area points={points.value} y0={bottom}>
        <LinearGradient
          start={vec(0, top)}
          end={vec(0, bottom)}
          colors={[applyOpacity(colors.accent, 0.22), applyOpacity(colors.accent, 0)]}
        />
      </Area>
      <Line points={points.benchmark} color={colors.chartBenchmark} strokeWidth={1.2} connectMissingData>
        <DashPathEffect intervals={[4, 3]} />
      </Line>
      <Line points={points.value} color={colors.accent} strokeWidth={1.8} strokeJoin="round" strokeCap="round" />
      <Circle cx={right} cy={endY} r={DOT_RADIUS} color={colors.accent} />
    </>
  );
}

function DateMarker({ chart, colors, index }: LayerProps & { index: number }): ReactElement {
  const x = chart.xScale(index);
  return (
    <Segment p1={vec(x, 0)} p2={vec(x, chart.chartBounds.bottom)} color={colors.accent}>
      <DashPathEffect intervals={[2, 3]} />
    </Segment>
  );
}

/** Follows the finger through shared values, on the UI thread. */
function ScrubCursor({ chart, colors, scrubState }: LayerProps & { scrubState: ScrubState }): ReactElement {
  const { isActive, x, y } = scrubState;
  const opacity = useDerivedValue(() => (isActive.get() ? 1 : 0));
  const hasBenchmark = chart.points.benchmark.every(({ yValue }) => yValue !== null);
  return (
    <Group opacity={opacity}>
      <Rect x={x.position} y={0} width={1} height={chart.chartBounds.bottom} color={colors.chartBenchmark} />
      {hasBenchmark && (
        <Circle cx={x.position} cy={y.benchmark.position} r={BENCHMARK_DOT_RADIUS} color={colors.chartBenchmark} />
      )}
      <Circle cx={x.position} cy={y.value.position} r={DOT_RADIUS + DOT_OUTLINE_WIDTH} color={colors.card} />
      <Circle cx={x.position} cy={y.value.position} r={DOT_RADIUS} color={colors.accent} />
    </Group>
  );
}

function DateAxis({ series }: { series: Series }): ReactElement {
  return (
    <View className="flex-row justify-between">
      {getAxisLabels(series).map(({ date, label }) => (
        <Text key={date} variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} className="text-[11px]">
          {label}
        </Text>
      ))}
    </View>
  );
}

/** A filled line with an optional dashed benchmark. Points are evenly spaced, so closed days leave no gaps. */
export const LinePlot = memo(function LinePlot(props: LinePlotProps): ReactElement {
  const { series, summary, scrubState, markerDate } = props;
  const colors = useColors();
  const { gesture, chartActions } = useScrubGesture(scrubState);
  const data = useMemo(() => normalizePoints(series.points), [series]);
  const markerIndex = markerDate === undefined ? -1 : series.points.findIndex(({ date }) => date >= markerDate);
  return (
    <View accessible role="img" aria-label={summary} className="gap-1">
      <View style={{ height: PLOT_HEIGHT }}>
        <CartesianChart
          data={data}
          xKey="index"
          yKeys={Y_KEYS}
          domain={DOMAIN}
          padding={PLOT_PADDING}
          xAxis={HIDDEN_X_AXIS}
          yAxis={HIDDEN_Y_AXES}
          customGestures={gesture}
          actionsRef={chartActions}
          // The chart clips its children to the data's bounds, which would cut the dots and the strokes.
          renderOutside={(chart) => (
            <>
              {markerIndex > 0 && <DateMarker chart={chart} colors={colors} index={markerIndex} />}
              <Lines chart={chart} colors={colors} />
              <ScrubCursor chart={chart} colors={colors} scrubState={scrubState} />
            </>
          )}
        >
          {() => null}
        </CartesianChart>
      </View>
      <DateAxis series={series} />
    </View>
  );
});
