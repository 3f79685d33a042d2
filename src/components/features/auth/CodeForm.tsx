import { type ReactElement, useState } from 'react';

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { FieldError } from '@/components/base/FieldError';
import { Text } from '@/components/base/Text';
import { ScreenIntro } from '@/components/global/ScreenIntro';
import { useToast } from '@/components/global/Toast';
import { useCountdown } from '@/hooks/auth/countdown';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { getErrorCode, getErrorMessage, getErrorStatus } from '@/services/api/errors';

import { CODE_LENGTH, CodeInput } from './CodeInput';

const RESEND_DELAY_SECONDS = 30;
const UNUSABLE_CODE_ERRORS = ['code_expired', 'code_attempts_exceeded'];

interface CodeFormProps {
  email: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

/** Takes the code sent to `email`, and submits it as soon as it is complete. */
export function CodeForm({ email, onSubmit, onResend }: CodeFormProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const colors = useColors();
  const showToast = useToast();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');

  const submission = useMutation({
    mutationFn: onSubmit,
    onError(error) {
      if (getErrorCode(error) === 'code_incorrect') setCode('');
    },
  });
  const resending = useMutation({
    mutationFn: onResend,
    onError: (error) => showToast({ message: getErrorMessage(error) }),
    onSuccess() {
      setCode('');
      submission.reset();
      countdown.restart();
      showToast({ message: t('code.resent') });
    },
  });
  useAnnouncement(submission.isPending ? t('code.checking') : undefined);

  function changeCode(newCode: string): void {
    if (submission.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submission.mutate(newCode);
    else submission.reset();
  }

  const isRetryable = submission.isError && getErrorStatus(submission.error) !== 400;
  const canResend = countdown.remainingSeconds === 0 || UNUSABLE_CODE_ERRORS.includes(getErrorCode(submission.error));

  return (
    <>
      <ScreenIntro icon="email-fast" title={t('code.title')}>
        {t('code.sentTo')}{' '}
        <Text variant="span" tone="primary" className="font-semibold">
          {email}
        </Text>
      </ScreenIntro>
      <CodeInput label={t('code.label')} value={code} hasError={submission.isError} onChange={changeCode} />
      {submission.isError ? (
        <FieldError message={getErrorMessage(submission.error)} />
      ) : (
        <View className="min-h-5 flex-row items-center gap-2 px-1">
          {submission.isPending && <ActivityIndicator color={colors.accent} />}
          <Text variant="secondary" className="shrink">
            {t(submission.isPending ? 'code.checking' : 'code.lifetime')}
          </Text>
        </View>
      )}
      {isRetryable && <Button label={t('common:actions.tryAgain')} onPress={() => submission.mutate(code)} />}
      {canResend ? (
        <Button variant="plain" label={t('code.resend')} isLoading={resending.isPending} onPress={resending.mutate} />
      ) : (
        <Text tone="secondary" tabular className="py-[11px] text-center">
          {t('code.resendIn', { seconds: countdown.remainingSeconds })}
        </Text>
      )}
    </>
  );
}
