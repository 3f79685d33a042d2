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

function calculateArcs(slices: readonly DonutSlice[]): { start: number; sweep: number; color: string }[] {
  const positiveSlices = slices.filter(({ value }) => value > 0);
  const total = positiveSlices.reduce((sum, { value }) => sum + value, 0);
  const gap = positiveSlices.length > 1 ? GAP_DEGREES : 0;
  let angle = START_DEGREES;
  return positiveSlices.map(({ value, color }) => {
    const start = angle;
    angle += (value / total) * FULL_CIRCLE_DEGREES;
    return { start: start + gap / 2, sweep: Math.max(angle - start - gap, 0), color };
  });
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
