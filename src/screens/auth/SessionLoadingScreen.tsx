import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/base/Button';
import { CenteredScreen } from '@/components/global/CenteredScreen';
import { QueryState } from '@/components/global/QueryState';
import { useSession } from '@/hooks/auth/session';
import { useMeQuery } from '@/hooks/settings/me';
import { useColors } from '@/hooks/useColors';

/** Shown while there is a session but no cached user. The user decides whether the disclaimer comes next. */
export function SessionLoadingScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const colors = useColors();
  const session = useSession();
  const meQuery = useMeQuery();

  return (
    <CenteredScreen>
      <QueryState
        query={meQuery}
        skeleton={<ActivityIndicator size="large" color={colors.accent} />}
        errorMessage={t('accountLoadFailed')}
      >
        {() => null}
      </QueryState>
      {!meQuery.isFetching && <Button variant="plain" label={t('signOut')} onPress={() => session.signOut()} />}
    </CenteredScreen>
  );
}
