import { type ReactElement, useEffect } from 'react';

import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lazy } from 'yup';

import { Button } from '@/components/base/Button';
import { Note } from '@/components/base/Note';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { Banner } from '@/components/global/Banner';
import { DiscardChangesSheet } from '@/components/global/DiscardChangesSheet';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { Screen } from '@/components/global/Screen';
import { formatPrice } from '@/formatting/numbers';
import { useCreateOrderMutation } from '@/hooks/orders/orders';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import type { OrderAccount, OrderContext } from '@/services/api/generated';

import { OrderFields } from './OrderFields';
import { RestrictionBanner } from './RestrictionBanner';
import { type OrderFormValues, buildOrderRequest, createOrderSchema, describeSizeError } from './orderFormValues';

interface OrderFormProps {
  context: OrderContext;
  options: [OrderAccount, ...OrderAccount[]];
  initialValues: OrderFormValues;
}

export function OrderForm({ context, options, initialValues }: OrderFormProps): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const mutation = useCreateOrderMutation();
  const findOption = ({ accountId }: OrderFormValues): OrderAccount =>
    options.find(({ account }) => account.id === accountId) ?? options[0];

  const formik = useFormik({
    initialValues,
    validationSchema: lazy((values: OrderFormValues) => createOrderSchema(values, findOption(values).account.currency)),
    onSubmit: async (values, { setFieldError, setStatus }) => {
      const option = findOption(values);
      setStatus(undefined);
      try {
        await mutation.mutateAsync(buildOrderRequest(context.symbol, values, option));
      } catch (error) {
        const sizeError = describeSizeError(getErrorCode(error), option);
        if (sizeError) setFieldError('size', sizeError);
        else setStatus(getErrorMessage(error));
      }
    },
  });
  const guard = useDiscardGuard(formik.values.size !== formik.initialValues.size && !mutation.isSuccess);

  // In an effect, because the guard lets the screen close only after a render with isSuccess.
  const batchId = mutation.data?.batch_id;
  useEffect(() => {
    if (batchId) navigation.replace('OrderReview', { batchId });
  }, [batchId, navigation]);

  const selectedOption = findOption(formik.values);
  const { account, price, restriction } = selectedOption;

  return (
    <FormikProvider value={formik}>
      <Screen
        variant="modal"
        title={t('form.title')}
        footer={
          <Button
            label={t('form.submit')}
            isLoading={formik.isSubmitting}
            disabled={!isOnline || restriction !== null}
            onPress={formik.submitForm}
          />
        }
      >
        <View className="flex-row items-center gap-3 px-1 py-2">
          <SymbolTile symbol={context.symbol} />
          <View className="flex-1">
            <Text variant="heading" role="heading">
              {context.name}
            </Text>
            <Text variant="secondary">
              {t('form.lastPrice', { symbol: context.symbol, price: formatPrice(price, account.currency) })}
            </Text>
          </View>
        </View>
        <OfflineBanner message={t('form.offline')} />
        <RestrictionBanner
          restriction={restriction}
          connectionId={account.connection_id}
          brokerName={account.broker_name}
        />
        {formik.status && <Banner tone="error" message={formik.status} />}
        <OrderFields options={options} selectedOption={selectedOption} />
        <Note>{t('form.note')}</Note>
      </Screen>
      <DiscardChangesSheet guard={guard} />
    </FormikProvider>
  );
}
