import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useColors } from '../contexts/ThemeContext';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { renderScreenLayout } from './renderScreenLayout';

const TAB_ICONS = { Home: 'home', Groups: 'layers', Guide: 'book', Settings: 'settings' } as const;
const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<Record<keyof typeof TAB_ICONS, undefined>>();

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.brandText,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: 'Montserrat_600SemiBold', fontSize: 11, lineHeight: 15 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, borderTopWidth: 2 },
        tabBarIcon: ({ focused }) => {
          const icon = TAB_ICONS[route.name];
          return (
            <Icon
              name={focused ? icon : `${icon}-outline`}
              size={24}
              color={focused ? 'brandText' : 'muted'}
            />
          );
        },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Groups" component={GroupsScreen} />
      <Tab.Screen name="Guide" component={GuideScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
