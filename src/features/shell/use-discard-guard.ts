import { useNavigation, useRouter } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Goes back without the question, for use after a save or a deletion. */
  closeWithoutConfirmation: () => void;
}

/** While `hasChanges`, holds every navigation that would remove the screen until it is confirmed. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const router = useRouter();
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    isConfirming: heldAction !== null,
    confirmDiscard: () => {
      setHeldAction(null);
      if (heldAction !== null) navigation.dispatch(heldAction);
    },
    cancelDiscard: () => setHeldAction(null),
    closeWithoutConfirmation: () => {
      if (isClosingRef.current) return;
      isClosingRef.current = true;
      router.back();
    },
  };
}
