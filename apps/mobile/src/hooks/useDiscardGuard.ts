import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Intercepts leaving a screen that has unsaved input. Render the result in a `DiscardDialog`. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isReleasedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  /** Call after a save, before navigating away. */
  function allowLeaving() {
    isReleasedRef.current = true;
  }

  /** Call after a save, to go back without the question. */
  function leaveScreen() {
    allowLeaving();
    navigation.goBack();
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    isConfirming: blockedAction !== null,
    allowLeaving,
    leaveScreen,
    discardChanges,
    keepEditing: () => setBlockedAction(null),
  };
}

export type DiscardGuard = ReturnType<typeof useDiscardGuard>;
