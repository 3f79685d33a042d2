import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { DisclaimerPoints } from '@/components/features/auth/DisclaimerPoints';
import { Screen } from '@/components/global/Screen';
import { formatDate } from '@/formatting/dates';
import { useMeQuery } from '@/hooks/settings/me';

export function DisclaimerDetailScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const acceptedAt = useMeQuery().data?.disclaimer_accepted_at;

  return (
    <Screen title={t('disclaimer.screenTitle')}>
      <DisclaimerPoints
        footer={acceptedAt ? t('disclaimer.acceptedOn', { date: formatDate(acceptedAt) }) : undefined}
      />
    </Screen>
  );
}
