import { type ReactElement, useState } from 'react';

import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Banner } from '@/components/global/Banner';
import { DiscardChangesSheet } from '@/components/global/DiscardChangesSheet';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { Screen } from '@/components/global/Screen';
import { useToast } from '@/components/global/Toast';
import { formatAlertConfirmation } from '@/formatting/alerts';
import { useCreateAlertMutation, useUpdateAlertMutation } from '@/hooks/alerts/alerts';
import { usePermissionPrompt } from '@/hooks/alerts/permissionPrompt';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
import type { AlertDraft, AlertSummary } from '@/services/api/generated';

import { KindField } from './KindField';
import { PriceFields } from './PriceFields';
import { RecapFields } from './RecapFields';
import { SavedAlertActions } from './SavedAlertActions';
import {
  type AlertFormValues,
  alertFormSchema,
  createBlankValues,
  createValuesFromAlert,
  createValuesFromDraft,
  toAlertDefinition,
} from './alertFormValues';

interface AlertFormProps {
  /** The alert to edit. Without it, the form creates one from `draft` or for `symbol`. */
  alert?: AlertSummary;
  draft?: AlertDraft;
  symbol?: string;
}

function createInitialValues({ alert, draft, symbol }: AlertFormProps): AlertFormValues {
  if (alert) return createValuesFromAlert(alert);
  return draft ? createValuesFromDraft(draft) : createBlankValues(symbol);
}

export function AlertForm(props: AlertFormProps): ReactElement {
  const { alert, draft } = props;
  const { t } = useTranslation(['alerts', 'common']);
  const isOnline = useIsOnline();
  const showToast = useToast();
  const promptForPermission = usePermissionPrompt();
  const createMutation = useCreateAlertMutation();
  const updateMutation = useUpdateAlertMutation();
  const mutation = alert ? updateMutation : createMutation;
  // The other fields and the footer are hidden during a symbol search, so that its results fit above the keyboard.
  const [isSearching, setIsSearching] = useState(false);

  const formik = useFormik({
    initialValues: createInitialValues(props),
    validationSchema: alertFormSchema,
    onSubmit: (values) => {
      const body = { ...toAlertDefinition(values), source_text: draft?.source_text ?? alert?.source_text };
      if (alert) updateMutation.mutate({ body, path: { alert_id: alert.id } }, { onSuccess: handleSaved });
      else createMutation.mutate({ body }, { onSuccess: handleSaved });
    },
  });
  const discardGuard = useDiscardGuard(formik.dirty);

  function handleSaved(savedAlert: AlertSummary): void {
    showToast({ message: formatAlertConfirmation(savedAlert) });
    discardGuard.closeScreen();
    if (!alert) promptForPermission();
  }

  const editLabel = alert?.status === 'triggered' ? t('form.saveAndRearm') : t('common:actions.save');
  const footer = (
    <>
      {mutation.isError && <Banner tone="error" message={getErrorMessage(mutation.error)} />}
      <Button
        label={alert ? editLabel : t('form.create')}
        disabled={!isOnline}
        isLoading={mutation.isPending}
        onPress={() => void formik.submitForm()}
      />
    </>
  );

  return (
    <FormikProvider value={formik}>
      <Screen variant="modal" title={alert ? t('form.editTitle') : t('add')} footer={isSearching ? undefined : footer}>
        <OfflineBanner message={t('offline')} />
        {draft?.reason && !isSearching && (
          <Banner
            icon="message-question"
            title={t('form.quote', { text: draft.source_text })}
            message={t(`reasons.${draft.reason}`)}
          />
        )}
        <View className="gap-4">
          {!isSearching && <KindField />}
          {formik.values.kind === 'recap' ? (
            <RecapFields />
          ) : (
            <PriceFields isSearching={isSearching} onSearchingChange={setIsSearching} />
          )}
          {alert && !isSearching && <SavedAlertActions alert={alert} onDeleted={discardGuard.closeScreen} />}
        </View>
        <DiscardChangesSheet guard={discardGuard} />
      </Screen>
    </FormikProvider>
  );
}
