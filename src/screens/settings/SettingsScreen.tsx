import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { selectAllHomes } from '../../stores/recordsStore';
import { selectIsRoutineRunning } from '../../stores/runsStore';
import { describeHome } from '../../utils/deviceText';
import { DisplaySection } from './DisplaySection';
import { UpdatesSection } from './UpdatesSection';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const hasServer = useServices().platform.backend !== null;
  const { home, devices } = useOpenHome();
  const allHomes = useAppStore('records', selectAllHomes);
  const email = useAppStore('account', (account) => account.session && account.email);
  // A new home opens at once, which would interrupt the routine.
  const isRoutineRunning = useAppStore('runs', selectIsRoutineRunning);
  return (
    <ScreenFrame title="Settings">
      {hasServer && (
        <Card>
          <ListRow
            title={email ? 'Account' : 'Sign in'}
            detail={email ?? 'For remote control, sync and sharing'}
            leading={<Icon name="person-circle-outline" size={32} />}
            onPress={() => navigation.navigate(email ? 'Account' : 'SignIn')}
          />
        </Card>
      )}
      <Card title={home.name} icon="home-outline" isFoldable>
        <ListRow
          title="Name and rooms"
          onPress={() => navigation.navigate('HomeSettings', { homeId: home.id })}
        />
        <ListRow
          title="Home & Away routines"
          onPress={() => navigation.navigate('Routine', { kind: 'leaving' })}
        />
        {hasServer && (
          <ListRow title="Remote control" onPress={() => navigation.navigate('RemoteControl')} />
        )}
        {hasServer && <ListRow title="Sharing" onPress={() => navigation.navigate('Sharing')} />}
      </Card>
      <DisplaySection />
      {devices.length > 0 && <UpdatesSection />}
      <Card title="Homes" icon="business-outline" isFoldable>
        {allHomes.map((contents) => (
          <ListRow
            key={contents.home.id}
            title={contents.home.name}
            detail={describeHome(contents)}
            onPress={() => navigation.navigate('HomeSettings', { homeId: contents.home.id })}
          />
        ))}
        <Button
          label="Add a home"
          icon="add"
          variant="outlined"
          isCompact
          isDisabled={isRoutineRunning}
          onPress={() => navigation.navigate('CreateHome')}
        />
      </Card>
    </ScreenFrame>
  );
}
