import type { ReactElement, ReactNode } from 'react';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';

import { ToastProvider } from './Toast';

/** Hosts sheets above the screens, and toasts above the sheets. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <ToastProvider>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </ToastProvider>
  );
}
