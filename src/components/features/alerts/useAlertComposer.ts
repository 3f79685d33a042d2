import { useState } from 'react';

import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useToast } from '@/components/global/Toast';
import { formatAlertConfirmation } from '@/formatting/alerts';
import { useCreateAlertFromTextMutation } from '@/hooks/alerts/alerts';
import { usePermissionPrompt } from '@/hooks/alerts/permissionPrompt';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorMessage } from '@/services/api/errors';
import type { AlertSummary, AlertTextResult } from '@/services/api/generated';

import { useAlertActions } from './useAlertActions';

interface AlertComposer {
  text: string;
  setText: (text: string) => void;
  submitText: (text: string) => void;
  isSending: boolean;
}

/** The state of the text field on the Alerts screen. Its text stays until an alert is saved from it. */
export function useAlertComposer(alerts: AlertSummary[]): AlertComposer {
  const { t } = useTranslation(['alerts', 'common', 'errors']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const promptForPermission = usePermissionPrompt();
  const { deleteAlert } = useAlertActions();
  const mutation = useCreateAlertFromTextMutation();
  const [text, setText] = useState('');
  const [textInForm, setTextInForm] = useState<string | null>(null);

  if (textInForm !== null && alerts.some(({ source_text }) => source_text === textInForm)) {
    setTextInForm(null);
    setText('');
  }

  const handleResult = ({ outcome, alert, draft }: AlertTextResult): void => {
    Keyboard.dismiss();
    if (alert) {
      setText('');
      const undoAction = { label: t('common:actions.undo'), onPress: () => deleteAlert(alert.id) };
      showToast({ message: formatAlertConfirmation(alert), action: undoAction });
      promptForPermission();
    } else if (outcome === 'limit_reached') {
      showToast({ message: t('errors:alert_limit_reached') });
    } else {
      setTextInForm(draft.source_text);
      navigation.navigate('AlertForm', { draft });
    }
  };

  const submitText = (submittedText: string): void =>
    mutation.mutate(
      { body: { text: submittedText } },
      { onSuccess: handleResult, onError: (error) => showToast({ message: getErrorMessage(error) }) },
    );

  return { text, setText, submitText, isSending: mutation.isPending };
}
