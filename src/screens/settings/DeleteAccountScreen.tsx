import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { PointRow } from '@/components/base/PointRow';
import { Section } from '@/components/base/Section';
import { TextField } from '@/components/base/TextField';
import { Banner } from '@/components/global/Banner';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { Screen } from '@/components/global/Screen';
import { ScreenIntro } from '@/components/global/ScreenIntro';
import { SlowRequestBanner } from '@/components/global/SlowRequestBanner';
import { useDeleteAccountMutation } from '@/hooks/settings/me';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';

const POINTS = [
  { key: 'connections', icon: 'link-variant-off', tint: 'indigo' },
  { key: 'data', icon: 'eraser', tint: 'amber' },
  { key: 'money', icon: 'bank', tint: 'teal' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const deletion = useDeleteAccountMutation();
  const [typedText, setTypedText] = useState('');
  const word = t('deletion.confirmationWord');
  const isConfirmed = typedText.trim().toUpperCase() === word;

  // The field is beside the button that it enables, so that a small screen shows both.
  const footer = (
    <>
      {deletion.isError && <Banner tone="error" message={getErrorMessage(deletion.error)} />}
      {deletion.isPending && <SlowRequestBanner onRetry={deletion.mutate} />}
      <TextField
        label={t('deletion.confirmationLabel', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        variant="danger"
        label={t('deletion.confirm')}
        disabled={!isConfirmed || !isOnline}
        isLoading={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );

  return (
    <Screen title={t('rows.deleteAccount')} footer={footer}>
      <OfflineBanner message={t('offline')} />
      <ScreenIntro icon="delete" tint="pink" title={t('deletion.heading')}>
        {t('deletion.summary')}
      </ScreenIntro>
      <Section>
        {POINTS.map(({ key, icon, tint }) => (
          <PointRow
            key={key}
            icon={icon}
            tint={tint}
            title={t(`deletion.points.${key}.title`)}
            text={t(`deletion.points.${key}.text`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
