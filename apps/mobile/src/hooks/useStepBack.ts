import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes Android's back button and iOS's swipe call `onBack` instead of closing the screen. */
export function useStepBack(hasPreviousStep: boolean, onBack: () => void) {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasPreviousStep, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type) && !isLeavingRef.current) onBack();
    else navigation.dispatch(action);
  });

  /** Closes the screen, whatever the step. */
  function leaveScreen() {
    isLeavingRef.current = true;
    navigation.goBack();
  }

  return { leaveScreen };
}
