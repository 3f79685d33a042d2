import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Action } from '@/components/base/Button';
import { Chip } from '@/components/base/Chip';
import { ListRow, type ListRowProps } from '@/components/base/ListRow';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface ActionRowProps extends ListRowProps {
  action?: Action & { disabled?: boolean };
}

/** A row with a button beside it, or below it in large text. The button is a sibling, because screen readers cannot reach a nested one. */
export function ActionRow({ action, ...rowProps }: ActionRowProps): ReactElement {
  const { t } = useTranslation('alerts');
  const hasLargeText = useHasLargeText();
  return (
    <View className={hasLargeText ? undefined : 'flex-row items-center gap-2'}>
      <ListRow titleLines={2} className={hasLargeText ? undefined : 'flex-1'} {...rowProps} />
      {action && (
        <Chip
          {...action}
          accessibilityLabel={t('actions.label', { action: action.label, title: rowProps.title })}
          className={hasLargeText ? 'mb-1 self-end' : undefined}
        />
      )}
    </View>
  );
}
