import type { LinkingOptions } from '@react-navigation/native';

import { signedInRoutes } from './routes';
import type { RootStackParamList } from './types';

export const LINK_PREFIX = 'plainstake://';

const stackPaths = Object.entries(signedInRoutes).flatMap(([name, { path }]) => (path ? [[name, path]] : []));

export const linkingOptions: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  // LinkHandler receives the links, because the container drops one that arrives while the user is signed out.
  getInitialURL: () => null,
  subscribe: () => () => {},
  config: {
    // Puts the tabs under a linked screen, so that it has a screen to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Portfolio: 'portfolio', Ask: 'ask', Ideas: 'ideas', Alerts: 'alerts', Settings: 'settings' } },
      ...Object.fromEntries(stackPaths),
    },
  },
};
