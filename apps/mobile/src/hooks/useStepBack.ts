import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes Android's back button and iOS's swipe call `onBack` instead of closing the screen. */
export function useStepBack(hasPreviousStep: boolean, onBack: () => void): void {
  const navigation = useNavigation();

  usePreventRemove(hasPreviousStep, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
