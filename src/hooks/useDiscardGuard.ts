import { useRef, useState } from 'react';

import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';

export interface DiscardGuard {
  isConfirming: boolean;
  keepEditing: () => void;
  discardChanges: () => void;
  /** Goes back without asking, for use after a save or a deletion. */
  closeScreen: () => void;
}

/** Holds back the close button, the back button and the back swipe while a form has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isClosingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isConfirming: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    discardChanges: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    closeScreen: () => {
      isClosingRef.current = true;
      navigation.goBack();
    },
  };
}
