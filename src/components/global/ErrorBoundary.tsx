import { Component, type ContextType, type ReactElement, type ReactNode } from 'react';

import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { DeviceServicesContext } from '@/hooks/useDeviceServices';
import { useIsOnline } from '@/hooks/useIsOnline';

import { CenteredScreen } from './CenteredScreen';

function ErrorFallback({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function restartNavigation(): void {
    // Cached data may be what failed to render. Offline it is kept, because it could not be fetched again.
    if (isOnline) queryClient.removeQueries();
    onReset();
  }

  return (
    <CenteredScreen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: restartNavigation }}
      />
    </CenteredScreen>
  );
}

/** Reports a rendering error, and offers to mount its children again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  static contextType = DeviceServicesContext;
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    (this.context as ContextType<typeof DeviceServicesContext>)?.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onReset={() => this.setState({ hasError: false })} />;
  }
}
