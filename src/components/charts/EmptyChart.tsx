import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/base/IconTile';
import { Text } from '@/components/base/Text';

import { PLOT_HEIGHT } from './LinePlot';

export function EmptyChart(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center justify-center gap-3 px-4" style={{ minHeight: PLOT_HEIGHT }}>
      <IconTile icon="chart-line" />
      <Text tone="secondary" className="text-center">
        {t('charts.tooShort')}
      </Text>
    </View>
  );
}
