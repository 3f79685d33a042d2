import type { ComponentType } from 'react';

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { AlertsParamList } from './routes/alerts';
import type { AskParamList } from './routes/ask';
import type { AuthParamList } from './routes/auth';
import type { BrokersParamList } from './routes/brokers';
import type { GoalsParamList } from './routes/goals';
import type { IdeasParamList } from './routes/ideas';
import type { OrdersParamList } from './routes/orders';
import type { PortfolioParamList } from './routes/portfolio';
import type { ResearchParamList } from './routes/research';
import type { SettingsParamList } from './routes/settings';

export type TabParamList = {
  Portfolio: undefined;
  Ask: undefined;
  Ideas: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type RootStackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AlertsParamList &
  AskParamList &
  AuthParamList &
  BrokersParamList &
  GoalsParamList &
  IdeasParamList &
  OrdersParamList &
  PortfolioParamList &
  ResearchParamList &
  SettingsParamList;

export type ScreenName = keyof RootStackParamList;

export type ScreenProps<Name extends ScreenName> = StackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

export interface RouteDefinition<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The deep-link path after `plainstake://`, such as `research/:symbol`. */
  path?: string;
  /** Slides up from the bottom edge. */
  isModal?: boolean;
}

export type FeatureRoutes<ParamList> = { [Name in keyof ParamList & ScreenName]?: RouteDefinition<Name> };
