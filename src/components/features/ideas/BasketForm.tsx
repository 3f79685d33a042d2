import { type ReactElement, type ReactNode, useState } from 'react';

import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';

import { Button } from '@/components/base/Button';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { Banner } from '@/components/global/Banner';
import { DiscardChangesSheet } from '@/components/global/DiscardChangesSheet';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { OptionSheet } from '@/components/global/OptionSheet';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { useAssignableSharesQuery, useSaveBasketMutation } from '@/hooks/ideas/baskets';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorMessage } from '@/services/api/errors';
import type { BasketDetail } from '@/services/api/generated';

import { OwnedSharesFields } from './OwnedSharesFields';
import {
  type BasketFormValues,
  createBasketSchema,
  findFormError,
  listUndecidedSymbols,
  toBasketRequest,
} from './basketFormValues';

interface BasketFormProps {
  title: string;
  /** Undefined for a new basket. */
  basket?: BasketDetail;
  initialValues: BasketFormValues;
  /** Shown in the footer, above the save button. */
  summary?: ReactNode;
  /** The fields above the owned shares. */
  children?: ReactNode;
}

export function BasketForm({ title, basket, summary, children, ...props }: BasketFormProps): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const saving = useSaveBasketMutation(basket?.id);
  const [initialValues] = useState(props.initialValues);
  // The schema is a function because it depends on a query that depends on the form's account.
  const formik = useFormik({ initialValues, validationSchema: createSchema, onSubmit: submitValues });
  const sharesQuery = useAssignableSharesQuery(formik.values.accountId, basket?.id);
  const guard = useDiscardGuard(formik.dirty);
  const sharesQuestion = useDisclosure();
  const undecidedSymbols = basket ? [] : listUndecidedSymbols(formik.values.items, sharesQuery.data ?? []);

  function createSchema(): AnyObjectSchema {
    return createBasketSchema(sharesQuery.data ?? []);
  }

  function handleSaved({ id }: BasketDetail): void {
    guard.closeScreen();
    if (basket) return;
    navigation.popTo('Tabs', { screen: 'Ideas' });
    navigation.navigate('BasketDetail', { basketId: id });
  }

  function saveBasket(includeOwnedShares: boolean): void {
    const body = { ...toBasketRequest(formik.values), include_owned_shares: includeOwnedShares };
    saving.mutate(body, { onSuccess: handleSaved });
  }

  function submitValues(values: BasketFormValues): void {
    if (findFormError(values, {})) return;
    if (undecidedSymbols.length > 0) sharesQuestion.open();
    else saveBasket(false);
  }

  const formError = formik.submitCount > 0 ? findFormError(formik.values, formik.errors) : undefined;
  const errorMessage = formError ?? (saving.isError ? getErrorMessage(saving.error) : undefined);
  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {summary}
      <Button
        label={t(basket ? 'editor.save' : 'editor.create')}
        disabled={!isOnline}
        isLoading={saving.isPending}
        onPress={formik.submitForm}
      />
    </>
  );

  return (
    <FormikProvider value={formik}>
      <Screen variant="modal" title={title} footer={footer}>
        <OfflineBanner message={t('editor.offline')} />
        {children}
        {formik.values.accountId !== null && formik.values.items.length > 0 && (
          <QueryState query={sharesQuery} skeleton={<SkeletonRows count={2} />}>
            {(assignableShares) => <OwnedSharesFields basket={basket} assignableShares={assignableShares} />}
          </QueryState>
        )}
        <OptionSheet
          isOpen={sharesQuestion.isOpen}
          onClose={sharesQuestion.close}
          title={t('shares.question')}
          options={[
            { value: false, icon: 'basket-outline', label: t('shares.exclude'), description: t('shares.excludeHint') },
            {
              value: true,
              icon: 'basket-fill',
              label: t('shares.include'),
              description: t('shares.includeHint', { symbols: undecidedSymbols.join(', ') }),
            },
          ]}
          onSelect={saveBasket}
        />
        <DiscardChangesSheet guard={guard} />
      </Screen>
    </FormikProvider>
  );
}
