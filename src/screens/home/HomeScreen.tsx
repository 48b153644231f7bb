import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AddButton } from '../../components/AddButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { HomeSwitcher } from './HomeSwitcher';
import { RoomList } from './RoomList';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { home } = useOpenHome();
  return (
    <ScreenFrame hasOwnList>
      <HomeSwitcher />
      <RoomList key={home.id} />
      <AddButton label="Add device" onPress={() => navigation.navigate('Setup', {})} />
    </ScreenFrame>
  );
}
