import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import logo from '../../assets/logo.svg';
import { Button } from '../components/Button';
import { ScreenFrame } from '../components/ScreenFrame';
import { SignedOutNotice } from '../components/SignedOutNotice';
import { StorageNotices } from '../components/StorageNotices';
import { Text } from '../components/Text';
import { useServices } from '../contexts/ServicesContext';
import { useAppStore } from '../hooks/useAppStore';
import type { ScreenProps } from '../navigation/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { platform } = useServices();
  const { session, isSessionRevoked } = useAppStore('account', (state) => state);
  return (
    <ScreenFrame>
      <StorageNotices />
      {isSessionRevoked && (
        <SignedOutNotice message="Sign in again to see the homes that are shared with you." />
      )}
      <View className="grow items-center justify-center gap-1 py-6">
        <View className="mb-4 overflow-hidden rounded-[36px] border-2 border-outline bg-wall">
          <Image source={logo} accessibilityLabel="" style={{ width: 152, height: 152 }} />
        </View>
        <Text role="heading" variant="hero">
          Sconce
        </Text>
        <Text color="muted" className="text-center">
          Your outlets, lights and rooms, at a touch.
        </Text>
      </View>
      <Button label="Add a device" icon="add" onPress={() => navigation.navigate('CreateHome')} />
      {platform.backend && (
        <>
          {session ? (
            <Button
              label="Account"
              variant="outlined"
              onPress={() => navigation.navigate('Account')}
            />
          ) : (
            <Button
              label="Sign in (for remote)"
              variant="outlined"
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
          <Button
            label="Join a home"
            variant="link"
            isCompact
            onPress={() => navigation.navigate('JoinHome')}
          />
        </>
      )}
    </ScreenFrame>
  );
}
