import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { JoinHomeScreen } from '../screens/account/JoinHomeScreen';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { CreateHomeScreen } from '../screens/CreateHomeScreen';
import { DeviceScreen } from '../screens/device/DeviceScreen';
import { DeviceSettingsScreen } from '../screens/deviceSettings/DeviceSettingsScreen';
import { FirmwareUpdateScreen } from '../screens/deviceSettings/FirmwareUpdateScreen';
import { GroupScreen } from '../screens/groups/GroupScreen';
import { GroupEditorScreen } from '../screens/groups/GroupEditorScreen';
import { ArticleScreen } from '../screens/guide/ArticleScreen';
import { MatterSetupScreen } from '../screens/matter/MatterSetupScreen';
import { ReadingScreen } from '../screens/reading/ReadingScreen';
import { RoomScreen } from '../screens/RoomScreen';
import { RoutineScreen } from '../screens/routines/RoutineScreen';
import { RoutineStepScreen } from '../screens/routines/RoutineStepScreen';
import { HomeSettingsScreen } from '../screens/settings/HomeSettingsScreen';
import { RemoteControlScreen } from '../screens/settings/RemoteControlScreen';
import { SharingScreen } from '../screens/settings/SharingScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { renderScreenLayout } from './renderScreenLayout';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

// From iOS 26 a swipe anywhere goes back, which would take over the sliders and the room swipe.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

interface StackNavigatorProps {
  openHomeId: string | undefined;
}

export const StackNavigator = memo(function StackNavigator({
  openHomeId,
}: StackNavigatorProps): ReactNode {
  const hasHome = openHomeId !== undefined;
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={SCREEN_OPTIONS}>
      {hasHome ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* These act on the open home, so they close when another one takes its place. */}
          <Stack.Group navigationKey={openHomeId}>
            <Stack.Screen name="Room" component={RoomScreen} />
            <Stack.Screen name="Reading" component={ReadingScreen} />
            <Stack.Screen name="Device" component={DeviceScreen} />
            <Stack.Screen name="DeviceSettings" component={DeviceSettingsScreen} />
            <Stack.Screen name="FirmwareUpdate" component={FirmwareUpdateScreen} />
            <Stack.Screen name="MatterSetup" component={MatterSetupScreen} />
            <Stack.Screen name="Setup" component={SetupScreen} />
            <Stack.Screen name="Group" component={GroupScreen} />
            <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
            <Stack.Screen name="Routine" component={RoutineScreen} />
            <Stack.Screen name="RoutineStep" component={RoutineStepScreen} />
            <Stack.Screen name="Article" component={ArticleScreen} />
            <Stack.Screen name="HomeSettings" component={HomeSettingsScreen} />
            <Stack.Screen name="Sharing" component={SharingScreen} />
            <Stack.Screen name="RemoteControl" component={RemoteControlScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {/* The key closes these screens when the first home arrives or the last one goes. */}
      <Stack.Group navigationKey={String(hasHome)}>
        <Stack.Screen name="CreateHome" component={CreateHomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="JoinHome" component={JoinHomeScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
});
