import {
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  createContext,
  use,
  useEffect,
  useState,
} from 'react';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { ToastProvider } from './Toast';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides the screens from screen readers while `isOpen`. The sheet library leaves them reachable under a sheet. */
export function useModalSheet(isOpen: boolean): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  if (!setOpenSheetCount) throw new Error('useModalSheet must be called inside OverlayProvider');

  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

/** Hosts sheets above the screens, and toasts above the sheets. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <ToastProvider>
        <BottomSheetModalProvider>
          {/* A collapsable view would be created on each change of aria-hidden, and every screen moved into it. */}
          <View aria-hidden={openSheetCount > 0} collapsable={false} className="flex-1">
            {children}
          </View>
        </BottomSheetModalProvider>
      </ToastProvider>
    </SetOpenSheetCountContext>
  );
}
