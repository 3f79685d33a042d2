import { useTranslation } from 'react-i18next';

import type { IconAction } from '@/components/base/IconButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** The header button that starts an alert for `symbol`. */
export function useAlertAction(symbol: string): IconAction {
  const { t } = useTranslation('research');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return {
    icon: 'bell-plus',
    label: t('createAlert', { symbol }),
    disabled: !isOnline,
    onPress: () => navigation.navigate('AlertForm', { symbol }),
  };
}
