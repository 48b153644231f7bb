import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Calls `onBack` in place of going back. Jumps that the app makes itself, as after a delete, go ahead. */
export function useBackInterceptor(
  isEnabled: boolean,
  onBack: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack(action);
    else navigation.dispatch(action);
  });
}
