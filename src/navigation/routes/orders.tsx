import type { FeatureRoutes } from '../types';

export type OrdersParamList = {
  OrderForm: { symbol: string; side?: 'buy' | 'sell'; quantity?: string; accountId?: string };
  OrderReview: { batchId: string };
  Orders: undefined;
  EnableTrading: { connectionId: string };
};

export const ordersRoutes: FeatureRoutes<OrdersParamList> = {};
