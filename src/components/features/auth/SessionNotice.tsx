import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { Banner } from '@/components/global/Banner';
import { useSessionState } from '@/hooks/auth/session';
import { useReconnectMutation } from '@/hooks/auth/signIn';

/** Explains on Welcome why the user is there, unless they chose to sign out. */
export function SessionNotice(): ReactElement | null {
  const { t } = useTranslation(['auth', 'common']);
  const sessionState = useSessionState();
  const reconnection = useReconnectMutation();

  if (sessionState.status === 'unreachable') {
    return (
      <>
        <Banner
          tone="warning"
          icon="cloud-alert"
          title={t('welcome.unreachableTitle')}
          message={t(reconnection.isError ? 'welcome.stillUnreachable' : 'welcome.unreachable')}
        />
        <Button label={t('common:actions.tryAgain')} isLoading={reconnection.isPending} onPress={reconnection.mutate} />
      </>
    );
  }

  const reason = sessionState.status === 'signedOut' ? sessionState.reason : undefined;
  if (reason === 'expired') return <Banner message={t('welcome.expired')} />;
  if (reason === 'deleted') return <Banner icon="check-circle" message={t('welcome.deleted')} />;
  return null;
}
