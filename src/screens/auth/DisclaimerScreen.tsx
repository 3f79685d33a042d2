import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { DisclaimerPoints } from '@/components/features/auth/DisclaimerPoints';
import { Banner } from '@/components/global/Banner';
import { Screen } from '@/components/global/Screen';
import { ScreenIntro } from '@/components/global/ScreenIntro';
import { useSession } from '@/hooks/auth/session';
import { useAcceptDisclaimerMutation } from '@/hooks/settings/me';
import { getErrorMessage } from '@/services/api/errors';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const session = useSession();
  const acceptance = useAcceptDisclaimerMutation();

  const footer = (
    <>
      {acceptance.isError && <Banner tone="error" message={getErrorMessage(acceptance.error)} />}
      <Button label={t('disclaimer.accept')} isLoading={acceptance.isPending} onPress={acceptance.mutate} />
      <Button variant="plain" label={t('signOut')} onPress={() => session.signOut()} />
    </>
  );

  return (
    <Screen title={t('disclaimer.screenTitle')} footer={footer}>
      <ScreenIntro icon="shield-check" title={t('disclaimer.title')}>
        {t('disclaimer.summary')}
      </ScreenIntro>
      <DisclaimerPoints />
    </Screen>
  );
}
