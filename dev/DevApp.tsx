import { type ReactElement, use, useEffect } from 'react';

import { NavigationContainerRefContext } from '@react-navigation/native';

import { App, type AppProps } from '@/App';

import { OutboxBanners } from './tools/OutboxBanners';
import { SampleSignIn } from './tools/SampleSignIn';
import { SystemPrompt } from './tools/SystemPrompt';

declare global {
  interface Window {
    devNavigation?: React.ContextType<typeof NavigationContainerRefContext>;
  }
}

/** Lets Playwright and the debugger's console open any screen. */
function NavigationHandle(): null {
  const navigation = use(NavigationContainerRefContext);
  useEffect(() => {
    window.devNavigation = navigation;
  }, [navigation]);
  return null;
}

export function DevApp(props: AppProps): ReactElement {
  return (
    <App {...props}>
      <SampleSignIn />
      <OutboxBanners />
      <SystemPrompt />
      <NavigationHandle />
    </App>
  );
}
