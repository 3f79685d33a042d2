import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { CenteredScreen } from '@/components/global/CenteredScreen';
import { useDeviceServices } from '@/hooks/useDeviceServices';

export function UpdateRequiredScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { system } = useDeviceServices();

  return (
    <CenteredScreen>
      <EmptyState
        icon="cellphone-arrow-down"
        title={t('update.title')}
        message={t('update.message')}
        action={{ label: t('update.action'), onPress: () => system.openStoreListing() }}
      />
    </CenteredScreen>
  );
}
