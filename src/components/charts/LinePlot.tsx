import { type ReactElement, memo, useMemo } from 'react';

import { Circle, DashPathEffect, Group, LinearGradient, Rect, Line as Segment, vec } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { Area, CartesianChart, type ChartBounds, Line } from 'victory-native';

import { Text } from '@/components/base/Text';
import { applyOpacity } from '@/constants/colors';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/layout';
import { type ThemeColors, useColors } from '@/hooks/useColors';

import { getAxisLabels } from './axisLabels';
import type { ScrubState } from './useScrubbing';

export const PLOT_HEIGHT = 124;
const DOT_RADIUS = 4.5;
const PLOT_PADDING = { top: 8, bottom: 6, left: 1, right: DOT_RADIUS + 1 };
const Y_KEYS: ('value' | 'benchmark')[] = ['value', 'benchmark'];
const DOMAIN: { y: [number, number] } = { y: [0, 1] };
const HIDDEN_X_AXIS = { lineWidth: 0, labelOffset: 0 };
const HIDDEN_Y_AXES = [{ lineWidth: 0, labelOffset: 0 }];
// A horizontal drag scrubs at once, and a vertical one scrolls the screen.
const SCRUB_CONFIG = {
  pan: { activeOffsetX: [-6, 6] as [number, number], failOffsetY: [-10, 10] as [number, number] },
};

export interface PlotPoint {
  date: string;
  value: number;
  benchmark: number | null;
}

interface LinePlotProps {
  points: PlotPoint[];
  summary: string;
  scrubState: ScrubState;
  markerDate?: string;
}

/** Scales both lines to the range 0 to 1. The chart rounds its domain outwards, which would flatten raw values. */
function normalizePoints(points: PlotPoint[]): { index: number; value: number; benchmark: number | null }[] {
  const values = points.flatMap(({ value, benchmark }) => [value, benchmark ?? value]);
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const normalize = (value: number) => (minimum === maximum ? 0.5 : (value - minimum) / (maximum - minimum));
  return points.map(({ value, benchmark }, index) => ({
    index,
    value: normalize(value),
    benchmark: benchmark === null ? null : normalize(benchmark),
  }));
}

function ScrubCursor(props: { scrubState: ScrubState; bounds: ChartBounds; colors: ThemeColors }): ReactElement {
  const { scrubState, bounds, colors } = props;
  const { isActive, x, y } = scrubState;
  const opacity = useDerivedValue(() => (isActive.get() ? 1 : 0));
  return (
    <Group opacity={opacity}>
      <Rect x={x.position} y={0} width={1} height={bounds.bottom} color={colors.chartBenchmark} />
      <Circle cx={x.position} cy={y.value.position} r={DOT_RADIUS + 2.5} color={colors.card} />
      <Circle cx={x.position} cy={y.value.position} r={DOT_RADIUS} color={colors.accent} />
    </Group>
  );
}

/** A filled line with an optional dashed benchmark. Points are evenly spaced, so closed days leave no gaps. */
export const LinePlot = memo(function LinePlot({
  points,
  summary,
  scrubState,
  markerDate,
}: LinePlotProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const data = useMemo(() => normalizePoints(points), [points]);
  const [firstPoint, secondPoint] = data;
  const markerIndex = markerDate === undefined ? -1 : points.findIndex(({ date }) => date >= markerDate);

  if (!firstPoint || !secondPoint) {
    return (
      <View className="items-center justify-center rounded-control bg-background p-4" style={{ height: PLOT_HEIGHT }}>
        <Text variant="secondary" className="text-center">
          {t('charts.tooShort')}
        </Text>
      </View>
    );
  }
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
          chartPressState={scrubState}
          chartPressConfig={SCRUB_CONFIG}
          renderOutside={({ points: series, chartBounds: bounds, xScale, yScale }) => (
            <>
              <Segment
                p1={vec(bounds.left, yScale(firstPoint.value))}
                p2={vec(bounds.right, yScale(firstPoint.value))}
                color={colors.border}
              />
              {markerIndex > 0 && (
                <Segment
                  p1={vec(xScale(markerIndex), 0)}
                  p2={vec(xScale(markerIndex), bounds.bottom)}
                  color={colors.accent}
                >
                  <DashPathEffect intervals={[2, 3]} />
                </Segment>
              )}
              <Area points={series.value} y0={bounds.bottom}>
                <LinearGradient
                  start={vec(0, bounds.top)}
                  end={vec(0, bounds.bottom)}
                  colors={[applyOpacity(colors.accent, 0.22), applyOpacity(colors.accent, 0)]}
                />
              </Area>
              <Line points={series.benchmark} color={colors.chartBenchmark} strokeWidth={1.2} connectMissingData>
                <DashPathEffect intervals={[4, 3]} />
              </Line>
              <Line
                points={series.value}
                color={colors.accent}
                strokeWidth={1.8}
                strokeJoin="round"
                strokeCap="round"
              />
              <Circle cx={bounds.right} cy={series.value.at(-1)?.y ?? 0} r={DOT_RADIUS} color={colors.accent} />
              <ScrubCursor scrubState={scrubState} bounds={bounds} colors={colors} />
            </>
          )}
        >
          {() => null}
        </CartesianChart>
      </View>
      <View className="flex-row justify-between">
        {getAxisLabels(points.map(({ date }) => date)).map(({ date, label }) => (
          <Text key={date} variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} className="text-[11px]">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
});
