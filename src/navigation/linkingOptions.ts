import type { LinkingOptions } from '@react-navigation/native';

import { LINK_PREFIX } from './linking';
import { signedInRoutes } from './routes';
import type { RootStackParamList } from './types';

const stackPaths = Object.entries(signedInRoutes).flatMap(([name, { path }]) => (path ? [[name, path]] : []));

export const linkingOptions: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    // Puts the tabs under a linked screen on a cold start, so that it has a screen to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Portfolio: 'portfolio', Ask: 'ask', Ideas: 'ideas', Alerts: 'alerts', Settings: 'settings' } },
      ...Object.fromEntries(stackPaths),
    },
  },
};
