import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { useConnectionsQuery } from '@/hooks/brokers/connections';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { AnswerAction, LinkedConnection } from '@/services/api/generated';

function openAction(navigation: ReturnType<typeof useAppNavigation>, action: AnswerAction): void {
  // The server sets every field that the action's kind needs.
  const symbol = action.symbol ?? '';
  const connectionId = action.connection_id ?? '';
  switch (action.kind) {
    case 'connect_broker':
      return navigation.navigate('ConnectBroker');
    case 'reconnect_broker':
      return navigation.navigate('ConnectionDetail', { connectionId });
    case 'enable_trading':
      return navigation.navigate('EnableTrading', { connectionId });
    case 'prepare_order':
      return navigation.navigate('OrderForm', {
        symbol,
        side: action.side ?? undefined,
        quantity: action.quantity ?? undefined,
        accountId: action.account_id ?? undefined,
      });
    case 'open_holding':
      return navigation.navigate('HoldingDetail', { symbol });
    case 'open_research':
      return navigation.navigate('Research', { symbol });
    case 'open_basket':
      return navigation.navigate('BasketDetail', { basketId: action.basket_id ?? '' });
    case 'open_ideas':
      return navigation.popTo('Tabs', { screen: 'Ideas' });
    case 'open_goals':
      return navigation.navigate('Goals');
    case 'open_alert_form':
      return navigation.navigate('AlertForm', { symbol: action.symbol ?? undefined });
  }
}

/** True once the connection is in the state that `action` leads to. */
function isActionDone(action: AnswerAction, connections: LinkedConnection[]): boolean {
  const connection = connections.find(({ id }) => id === action.connection_id);
  switch (action.kind) {
    case 'connect_broker':
      return connections.length > 0;
    case 'reconnect_broker':
      return connection?.status === 'active';
    case 'enable_trading':
      return connection?.mode === 'trading';
    default:
      return false;
  }
}

interface ActionButtonsProps {
  actions: AnswerAction[];
  /** Offered in place of the actions that are done, because the answer predates them. */
  onAskAgain?: () => void;
}

export function ActionButtons({ actions, onAskAgain }: ActionButtonsProps): ReactElement {
  const { t } = useTranslation('ask');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { data: connections = [] } = useConnectionsQuery();
  const pendingActions = actions.filter((action) => !isActionDone(action, connections));
  const hasDoneAction = pendingActions.length < actions.length;
  return (
    <>
      {hasDoneAction && onAskAgain && <Button label={t('answer.askAgain')} disabled={!isOnline} onPress={onAskAgain} />}
      {pendingActions.map((action, index) => (
        <Button
          key={index}
          variant={action.kind === 'connect_broker' ? 'primary' : 'secondary'}
          label={action.label}
          onPress={() => openAction(navigation, action)}
        />
      ))}
    </>
  );
}
