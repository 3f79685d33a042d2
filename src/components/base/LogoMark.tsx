import type { ReactElement } from 'react';

import { Canvas, Circle, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import { View } from 'react-native';

import { LOGO_COLORS } from '@/constants/colors';

// The same geometry as assets/logo.svg, on a 100 × 100 grid.
const GRID_SIZE = 100;
const LETTER_PATH = 'M31 78V45a21 21 0 1 1 21 21h-5';

export function LogoMark({ size = 52 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Canvas style={{ width: size, height: size }}>
        <Group transform={[{ scale: size / GRID_SIZE }]}>
          <RoundedRect x={0} y={0} width={GRID_SIZE} height={GRID_SIZE} r={26} color={LOGO_COLORS.tile} />
          <Path path={LETTER_PATH} style="stroke" strokeWidth={10} strokeCap="round" color={LOGO_COLORS.letter} />
          <Circle cx={52} cy={45} r={7} color={LOGO_COLORS.dot} />
        </Group>
      </Canvas>
    </View>
  );
}
