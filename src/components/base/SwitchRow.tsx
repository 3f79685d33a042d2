import type { ReactElement } from 'react';

import { Switch } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ title, subtitle, ...switchProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      titleLines={0}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          trackColor={{ true: colors.button, false: colors.chartBenchmark }}
          thumbColor={colors.onButton}
          {...switchProps}
        />
      }
    />
  );
}
