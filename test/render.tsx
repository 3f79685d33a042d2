import { type ReactElement, type ReactNode, use, useEffect } from 'react';

import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';

import { AppProviders } from '@/AppProviders';
import { OverlayProvider } from '@/components/global/OverlayProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { TabNavigator } from '@/navigation/TabNavigator';
import { signedInRoutes } from '@/navigation/routes';
import { Stack, useStackScreens } from '@/navigation/stack';
import type { RootStackParamList, ScreenName, TabParamList } from '@/navigation/types';
import { createSession } from '@/services/api/createSession';
import { getCurrentUserOptions } from '@/services/api/generated';
import type { Session } from '@/services/api/session';

import { TEST_API_URL } from './api';
import { type FakeServices, createFakeServices } from './services';

type ParamList = RootStackParamList & TabParamList;
type NavigationRef = React.ContextType<typeof NavigationContainerRefContext>;

interface RenderOptions {
  services?: FakeServices;
}

const TAB_NAMES = ['Portfolio', 'Ask', 'Ideas', 'Alerts', 'Settings'];

/** Restores a session from the fake token storage. Its queries are not retried. */
export async function createTestSession(services: FakeServices) {
  const session = createSession(TEST_API_URL, services);
  const defaultOptions = session.queryClient.getDefaultOptions();
  session.queryClient.setDefaultOptions({ ...defaultOptions, queries: { ...defaultOptions.queries, retry: false } });
  await session.restore();
  return session;
}

function NavigationProbe({ onMount }: { onMount: (navigation: NavigationRef) => void }) {
  const navigation = use(NavigationContainerRefContext);
  useEffect(() => onMount(navigation), [navigation, onMount]);
  return null;
}

/** The real signed-in routes, above an `Origin` route that shows `children`. */
function TestNavigator({ children }: { children?: ReactNode }) {
  const { screenOptions, renderScreens } = useStackScreens();
  return (
    <Stack.Navigator screenOptions={{ ...screenOptions, animation: 'none' }}>
      <Stack.Screen name={'Origin' as ScreenName}>{() => children}</Stack.Screen>
      {renderScreens({ Tabs: { component: TabNavigator }, ...signedInRoutes })}
    </Stack.Navigator>
  );
}

async function renderInProviders(element: ReactElement, services: FakeServices, session: Session) {
  let navigation: NavigationRef;
  render(
    <AppProviders services={services} session={session}>
      <OverlayProvider>{element}</OverlayProvider>
      <NavigationProbe onMount={(mountedNavigation) => void (navigation = mountedNavigation)} />
    </AppProviders>,
  );
  // NavigationContainer renders its children once it has resolved the initial link.
  await act(async () => {});

  return {
    services,
    session,
    queryClient: session.queryClient,
    navigate: (name: string, params?: object) => act(async () => navigation?.navigate(name, params)),
    getCurrentRoute: () => navigation?.getCurrentRoute() as Route<string> | undefined,
  };
}

/** Renders a component for a signed-in user. It can navigate to any real screen. */
export async function renderWithProviders(element: ReactNode, { services = createFakeServices() }: RenderOptions = {}) {
  const session = await createTestSession(services);
  if (onlineManager.isOnline()) await session.queryClient.prefetchQuery(getCurrentUserOptions());
  return renderInProviders(<TestNavigator>{element}</TestNavigator>, services, session);
}

/** Opens a stack screen or a tab for a signed-in user. Going back leads to the route `Origin`. */
export async function renderScreen<Name extends keyof ParamList>(
  name: Name,
  { params, ...options }: RenderOptions & { params?: ParamList[Name] } = {},
) {
  const result = await renderWithProviders(null, options);
  await (TAB_NAMES.includes(name) ? result.navigate('Tabs', { screen: name, params }) : result.navigate(name, params));
  return result;
}

/** Renders the root navigator, which chooses the first screen. `createFakeServices(null)` starts signed out. */
export async function renderApp({ services = createFakeServices() }: RenderOptions = {}) {
  return renderInProviders(<RootNavigator />, services, await createTestSession(services));
}

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}
