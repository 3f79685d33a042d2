import { EnableTradingScreen } from '@/screens/orders/EnableTradingScreen';
import { OrderFormScreen } from '@/screens/orders/OrderFormScreen';
import { OrderReviewScreen } from '@/screens/orders/OrderReviewScreen';
import { OrdersScreen } from '@/screens/orders/OrdersScreen';

import type { FeatureRoutes } from '../types';

export type OrdersParamList = {
  OrderForm: { symbol: string; side?: 'buy' | 'sell'; quantity?: string; accountId?: string };
  OrderReview: { batchId: string };
  Orders: undefined;
  EnableTrading: { connectionId: string };
};

export const ordersRoutes: FeatureRoutes<OrdersParamList> = {
  OrderForm: { component: OrderFormScreen, isModal: true },
  OrderReview: { component: OrderReviewScreen, path: 'orders/review/:batchId', isModal: true },
  Orders: { component: OrdersScreen },
  EnableTrading: { component: EnableTradingScreen, isModal: true },
};
