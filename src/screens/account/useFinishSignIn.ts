import { StackActions, useNavigation } from '@react-navigation/native';
import { useServices } from '../../contexts/ServicesContext';
import { getOpenHome } from '../../services/homes';

const SIGN_IN_SCREENS = ['SignIn', 'ResetPassword'];

/** Returns a function that fetches the account's homes, then leaves the sign-in screens. */
export function useFinishSignIn(): () => Promise<void> {
  const navigation = useNavigation();
  const { sync, stores } = useServices();
  return async () => {
    const hadHome = getOpenHome(stores) !== undefined;
    await sync.waitForPull();
    // When the first home arrives, the navigator shows Home by itself.
    if ((!hadHome && getOpenHome(stores)) || !navigation.isFocused()) return;

    const routes = navigation.getState()?.routes ?? [];
    const earlierRoutes = routes.filter(({ name }) => !SIGN_IN_SCREENS.includes(name));
    navigation.dispatch(StackActions.pop(routes.length - earlierRoutes.length));
    if (earlierRoutes.at(-1)?.name === 'Welcome') navigation.navigate('CreateHome');
  };
}
