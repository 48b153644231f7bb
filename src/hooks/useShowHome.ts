import { StackActions, useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { OpenHomeContext } from '../contexts/OpenHomeContext';

/** Returns a function that goes to the Home tab. For the first home, the navigator does that itself. */
export function useShowHome(): () => void {
  const navigation = useNavigation();
  const hasHome = use(OpenHomeContext) !== undefined;
  return () => {
    if (hasHome) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  };
}
