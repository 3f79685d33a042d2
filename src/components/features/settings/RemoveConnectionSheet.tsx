import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { Text } from '@/components/base/Text';
import { Banner } from '@/components/global/Banner';
import { QueryState } from '@/components/global/QueryState';
import { Sheet } from '@/components/global/Sheet';
import { SlowRequestBanner } from '@/components/global/SlowRequestBanner';
import { useConnectionDependentsQuery, useRemoveConnectionMutation } from '@/hooks/brokers/connections';
import { getErrorMessage } from '@/services/api/errors';
import type { ConnectionDependents, LinkedConnection } from '@/services/api/generated';

interface RemovalProps {
  connection: LinkedConnection;
  onRemoved: () => void;
  onClose: () => void;
}

function DependentList({ dependents }: { dependents: ConnectionDependents }): ReactElement | false {
  const { t } = useTranslation('settings');
  const { goal_names, basket_names, plan_basket_names, open_order_count } = dependents;
  const orderTitles = open_order_count > 0 ? [t('removal.openOrders', { count: open_order_count })] : [];
  const groups = [
    { titles: goal_names, icon: 'flag', effect: t('removal.goal') },
    { titles: basket_names, icon: 'basket', effect: t('removal.basket') },
    { titles: plan_basket_names, icon: 'repeat', effect: t('removal.plan') },
    { titles: orderTitles, icon: 'receipt-text', effect: t('removal.openOrdersEffect') },
  ] as const;

  const rows = groups.flatMap(({ titles, icon, effect }) =>
    titles.map((title, index) => (
      <ListRow
        key={`${icon}-${index}`}
        leading={<IconTile icon={icon} tint="amber" />}
        title={title}
        subtitle={effect}
      />
    )),
  );
  return rows.length > 0 && <Section title={t('removal.affects')}>{rows}</Section>;
}

// Mounted with the sheet, so that the dependents are fetched each time it opens.
function RemovalForm({ connection, onRemoved, onClose }: RemovalProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dependentsQuery = useConnectionDependentsQuery(connection.id);
  const removal = useRemoveConnectionMutation(connection.id);
  const removeConnection = (): void => removal.mutate(undefined, { onSuccess: onRemoved });

  return (
    <>
      <Text tone="secondary" className="px-2 text-center">
        {t('removal.message')}
      </Text>
      <QueryState query={dependentsQuery} skeleton={<SkeletonRows count={1} />} errorMessage={t('removal.loadFailed')}>
        {(dependents) => <DependentList dependents={dependents} />}
      </QueryState>
      {removal.isError && <Banner tone="error" message={getErrorMessage(removal.error)} />}
      {removal.isPending && <SlowRequestBanner onRetry={removeConnection} />}
      <Button
        variant="danger"
        className="mt-2"
        label={t('removal.confirm')}
        disabled={!dependentsQuery.data}
        isLoading={removal.isPending}
        onPress={removeConnection}
      />
      <Button
        variant="plain"
        className="-mt-2"
        label={t('common:actions.cancel')}
        disabled={removal.isPending}
        onPress={onClose}
      />
    </>
  );
}

export function RemoveConnectionSheet({ isOpen, ...props }: RemovalProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Sheet isOpen={isOpen} title={t('removal.title', { broker: props.connection.broker_name })} onClose={props.onClose}>
      <RemovalForm {...props} />
    </Sheet>
  );
}
