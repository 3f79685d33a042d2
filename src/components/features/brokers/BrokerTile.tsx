import type { ReactElement } from 'react';

import { View } from 'react-native';

import { SymbolTile } from '@/components/base/SymbolTile';

export function BrokerTile({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden>
      <SymbolTile symbol={name.charAt(0).toUpperCase()} />
    </View>
  );
}
