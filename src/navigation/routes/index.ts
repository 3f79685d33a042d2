import { alertsRoutes } from './alerts';
import { askRoutes } from './ask';
import { brokersRoutes } from './brokers';
import { goalsRoutes } from './goals';
import { ideasRoutes } from './ideas';
import { ordersRoutes } from './orders';
import { portfolioRoutes } from './portfolio';
import { researchRoutes } from './research';
import { settingsRoutes } from './settings';

/** The stack screens that open above the tabs. */
export const signedInRoutes = {
  ...alertsRoutes,
  ...askRoutes,
  ...brokersRoutes,
  ...goalsRoutes,
  ...ideasRoutes,
  ...ordersRoutes,
  ...portfolioRoutes,
  ...researchRoutes,
  ...settingsRoutes,
};
