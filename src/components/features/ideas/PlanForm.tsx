import { type ReactElement, useState } from 'react';

import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';

import { Button } from '@/components/base/Button';
import { Note } from '@/components/base/Note';
import { Section } from '@/components/base/Section';
import { ValueRow } from '@/components/base/ValueRow';
import { AccountRow } from '@/components/features/orders/AccountRow';
import { Banner } from '@/components/global/Banner';
import { DiscardChangesSheet } from '@/components/global/DiscardChangesSheet';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { Screen } from '@/components/global/Screen';
import { formatShortDate, formatWeekday } from '@/formatting/dates';
import { createNumberSchema, requireNumberInput } from '@/formatting/numberInput';
import { UNKNOWN_VALUE, formatCurrency } from '@/formatting/numbers';
import { usePermissionPrompt } from '@/hooks/alerts/permissionPrompt';
import { usePlanPreviewQuery, useSavePlanMutation } from '@/hooks/ideas/plans';
import { useNotificationPermission } from '@/hooks/settings/notificationPermission';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
import type { BasketDetail, LinkedAccount } from '@/services/api/generated';

import { AmountField } from './AmountField';
import { BasketIdentity } from './BasketIdentity';
import { DeletePlanSection, PlanStatusSection } from './PlanControls';
import { PlanRuns } from './PlanRuns';
import { ScheduleFields } from './ScheduleFields';
import { TradingBanner } from './TradingBanner';
import { checkAmount, parseAmount } from './amounts';
import { formatPlanSummary, toAccountOption } from './basketText';
import { type PlanFormValues, findAmountWarning, toPlanValues, toSchedule } from './planFormValues';

function NotificationsBanner(): ReactElement | null {
  const { t } = useTranslation('ideas');
  const { system } = useDeviceServices();
  if (useNotificationPermission().permission !== 'denied') return null;
  const action = { label: t('plan.openSettings'), onPress: () => void system.openAppSettings() };
  return <Banner tone="warning" icon="bell-off" message={t('plan.notificationsOff')} action={action} />;
}

interface PlanFormProps {
  basket: BasketDetail;
  basketAccount: LinkedAccount;
  /** The accounts that the plan can use. */
  accounts: LinkedAccount[];
  /** Whether the user has accounts that the plan cannot use. */
  hasOtherAccounts: boolean;
}

export function PlanForm({ basket, basketAccount, accounts, hasOtherAccounts }: PlanFormProps): ReactElement {
  const { t } = useTranslation(['ideas', 'orders', 'common']);
  const isOnline = useIsOnline();
  const promptForPermission = usePermissionPrompt();
  const saving = useSavePlanMutation(basket.id);
  const { plan } = basket;
  const [initialValues] = useState(() => toPlanValues(plan, basketAccount.id));
  const formik = useFormik({
    initialValues,
    validationSchema: object({ amount: createNumberSchema(validateAmount) }),
    onSubmit: savePlan,
  });
  const guard = useDiscardGuard(formik.dirty);
  const previewQuery = usePlanPreviewQuery(basket.id, toSchedule(formik.values));
  const preview = previewQuery.data;
  const account = accounts.find(({ id }) => id === formik.values.accountId) ?? basketAccount;
  const amountWarning = preview && findAmountWarning(parseAmount(formik.values.amount, account.currency), preview);
  const nextRunDate = previewQuery.isPlaceholderData ? undefined : preview?.next_run_date;
  const nextRun = nextRunDate ? `${formatWeekday(nextRunDate)}, ${formatShortDate(nextRunDate)}` : UNKNOWN_VALUE;

  function validateAmount(amount: number): string | undefined {
    return checkAmount(amount, account.currency);
  }

  function handleSaved(): void {
    guard.closeScreen();
    promptForPermission();
  }

  function savePlan(values: PlanFormValues): void {
    saving.mutate({ ...toSchedule(values), amount: requireNumberInput(values.amount) }, { onSuccess: handleSaved });
  }

  const footer = (
    <>
      {saving.isError && <Banner tone="error" message={getErrorMessage(saving.error)} />}
      <View className="-my-2 px-1">
        <ValueRow
          isTotal
          label={t('plan.nextRun')}
          value={plan?.status === 'paused' ? t('plan.pausedValue') : nextRun}
        />
      </View>
      <Button
        label={t(plan ? 'plan.save' : 'plan.start')}
        disabled={!isOnline || !account.can_trade}
        isLoading={saving.isPending}
        onPress={formik.submitForm}
      />
    </>
  );

  return (
    <FormikProvider value={formik}>
      <Screen variant="modal" title={t('plan.title')} footer={footer}>
        <BasketIdentity basket={basket} subtitle={plan ? formatPlanSummary(plan) : undefined} />
        <OfflineBanner message={t('plan.offline')} />
        <TradingBanner account={account} />
        <NotificationsBanner />
        {previewQuery.isError && (
          <Banner
            tone="warning"
            message={t('plan.previewFailed')}
            action={{ label: t('common:actions.tryAgain'), onPress: previewQuery.refetch }}
          />
        )}
        {plan && <PlanStatusSection basketId={basket.id} plan={plan} />}
        <AmountField currency={account.currency} minimumAmount={preview?.minimum_amount} />
        {amountWarning && <Banner tone="warning" message={amountWarning} />}
        <ScheduleFields />
        <Section footer={hasOtherAccounts ? t('plan.fixedAccount') : undefined}>
          <AccountRow
            options={accounts.map(toAccountOption)}
            accountId={account.id}
            onChange={(accountId) => void formik.setFieldValue('accountId', accountId)}
          />
          <ValueRow
            label={t('orders:availableCash')}
            value={formatCurrency(preview?.available_cash, preview?.currency ?? account.currency)}
          />
        </Section>
        <Note>{t('plan.note')}</Note>
        {plan && plan.recent_runs.length > 0 && <PlanRuns runs={plan.recent_runs} />}
        {plan && <DeletePlanSection basketId={basket.id} onDeleted={guard.closeScreen} />}
        <DiscardChangesSheet guard={guard} />
      </Screen>
    </FormikProvider>
  );
}
