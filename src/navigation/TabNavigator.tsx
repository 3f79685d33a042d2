import type { ReactElement } from 'react';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { createTabIcon, useTabBarOptions } from '@/components/global/tabBar';
import { usePushNotifications } from '@/hooks/alerts/usePushNotifications';
import { useConnectBrokerPrompt } from '@/hooks/brokers/connectBrokerPrompt';
import { useInvalidateAfterOrdersFinish } from '@/hooks/orders/orders';
import { useTimeZoneSync } from '@/hooks/settings/timeZone';
import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { AskScreen } from '@/screens/ask/AskScreen';
import { IdeasScreen } from '@/screens/ideas/IdeasScreen';
import { PortfolioScreen } from '@/screens/portfolio/PortfolioScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Portfolio: createTabIcon('chart-pie'),
  Ask: createTabIcon('forum'),
  Ideas: createTabIcon('lightbulb'),
  Alerts: createTabIcon('bell'),
  Settings: createTabIcon('cog'),
};

/** Stays mounted under every other screen while the user is signed in. */
export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  useConnectBrokerPrompt();
  useTimeZoneSync();
  usePushNotifications();
  useInvalidateAfterOrdersFinish();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        ...tabBarOptions,
        title: t(`tabs.${route.name}`),
        tabBarIcon: TAB_ICONS[route.name],
      })}
    >
      <Tab.Screen name="Portfolio" component={PortfolioScreen} />
      <Tab.Screen name="Ask" component={AskScreen} />
      <Tab.Screen name="Ideas" component={IdeasScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
