import type { ReactElement, ReactNode } from 'react';

import { Canvas, Path, Skia } from '@shopify/react-native-skia';
import { View } from 'react-native';

const FULL_CIRCLE_DEGREES = 360;
const START_DEGREES = -90;
const GAP_DEGREES = 3;
const THICKNESS_RATIO = 0.135;

export interface DonutSlice {
  value: number;
  color: string;
}

interface DonutProps {
  slices: readonly DonutSlice[];
  size?: number;
  /** The accessible summary. A donut without one is decorative. */
  label?: string;
  children?: ReactNode;
}

interface Arc {
  start: number;
  sweep: number;
  color: string;
}

function sumValues(slices: readonly DonutSlice[]): number {
  return slices.reduce((sum, { value }) => sum + Math.max(value, 0), 0);
}

/** Omits negative slices, and those narrower than a gap, which would show as a notch in the ring. */
export function calculateArcs(slices: readonly DonutSlice[]): Arc[] {
  const minimumValue = (sumValues(slices) * GAP_DEGREES) / FULL_CIRCLE_DEGREES;
  const visibleSlices = slices.filter(({ value }) => value > minimumValue);
  const degreesPerUnit = FULL_CIRCLE_DEGREES / sumValues(visibleSlices);
  const gap = visibleSlices.length > 1 ? GAP_DEGREES : 0;
  return visibleSlices.map(({ value, color }, index) => ({
    start: START_DEGREES + sumValues(visibleSlices.slice(0, index)) * degreesPerUnit + gap / 2,
    sweep: value * degreesPerUnit - gap,
    color,
  }));
}

export function Donut({ slices, size = 112, label, children }: DonutProps): ReactElement {
  const thickness = size * THICKNESS_RATIO;
  const oval = { x: thickness / 2, y: thickness / 2, width: size - thickness, height: size - thickness };
  return (
    <View accessible role="img" aria-label={label} aria-hidden={label === undefined}>
      <Canvas style={{ width: size, height: size }}>
        {calculateArcs(slices).map(({ start, sweep, color }) => (
          <Path
            key={start}
            path={Skia.PathBuilder.Make().addArc(oval, start, sweep).build()}
            style="stroke"
            strokeWidth={thickness}
            color={color}
          />
        ))}
      </Canvas>
      <View className="absolute inset-0 items-center justify-center" style={{ padding: thickness + 4 }}>
        {children}
      </View>
    </View>
  );
}
