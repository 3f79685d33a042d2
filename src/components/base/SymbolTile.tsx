import type { ReactElement } from 'react';

import { View } from 'react-native';

import type { Tint } from '@/constants/colors';
import { getTint, useTintColors } from '@/hooks/useColors';

import { Text } from './Text';

const FONT_SIZES_BY_LENGTH = [16, 16, 13, 11, 10, 9];
const MAX_LENGTH = FONT_SIZES_BY_LENGTH.length - 1;

export function SymbolTile({ symbol, tint }: { symbol: string; tint?: Tint }): ReactElement {
  const { background, foreground } = useTintColors(tint ?? getTint(symbol));
  const text = symbol.slice(0, MAX_LENGTH);
  return (
    <View
      className="h-[38px] w-[38px] items-center justify-center rounded-[11px]"
      style={{ backgroundColor: background }}
    >
      <Text
        variant="span"
        allowFontScaling={false}
        className="font-bold tracking-[-0.2px]"
        style={{ color: foreground, fontSize: FONT_SIZES_BY_LENGTH[text.length] }}
      >
        {text}
      </Text>
    </View>
  );
}
