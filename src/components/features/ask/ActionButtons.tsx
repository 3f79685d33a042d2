import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { AnswerAction } from '@/services/api/generated';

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

export function ActionButtons({ actions }: { actions: AnswerAction[] }): ReactElement[] {
  const navigation = useAppNavigation();
  return actions.map((action, index) => (
    <Button
      key={index}
      variant={action.kind === 'connect_broker' ? 'primary' : 'secondary'}
      label={action.label}
      onPress={() => openAction(navigation, action)}
    />
  ));
}
