import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { IdentifyButton } from '../../components/device/IdentifyButton';
import { ListRow } from '../../components/ListRow';
import { useLiveDevice } from '../../hooks/useLiveDevice';
import { isReachable } from '../../stores/liveStore';
import { getModelLabel } from '../../utils/deviceText';
import { formatMoment } from '../../utils/timeText';
import type { DeviceSectionProps } from './deviceSection';

export function DetailsSection({ device }: DeviceSectionProps): ReactNode {
  const navigation = useNavigation();
  const { profile, status, lastSeen } = useLiveDevice(device.id);
  const lastSeenText = lastSeen ? formatMoment(lastSeen) : 'Never';
  return (
    <Card title="About" icon="information-circle-outline">
      <ListRow
        title="Model"
        detail={getModelLabel((profile ?? device).model)}
        trailing={<IdentifyButton deviceId={device.id} />}
      />
      <ListRow title="Serial" detail={device.id} />
      <ListRow title="Address" detail={profile?.lanHost ?? device.lanHost ?? 'Unknown'} />
      <ListRow title="Last seen" detail={isReachable(status) ? 'Now' : lastSeenText} />
      <ListRow
        title="Matter"
        detail={profile?.matterPaired ? 'Paired' : 'Not paired'}
        onPress={() => navigation.navigate('MatterSetup', { deviceId: device.id })}
      />
    </Card>
  );
}
