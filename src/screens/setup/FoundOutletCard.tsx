import type { OutletAnnouncement } from '@sconce/core/outlet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DeviceIcon } from '../../components/device/DeviceIcon';
import { IdentifyButton } from '../../components/device/IdentifyButton';
import { StatusChip } from '../../components/device/StatusChip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLiveDevice } from '../../hooks/useLiveDevice';
import { getDefaultIcon, getModelLabel } from '../../utils/deviceText';

interface FoundOutletCardProps {
  outlet: OutletAnnouncement;
  onPick(outlet: OutletAnnouncement): void;
}

export function FoundOutletCard({ outlet, onPick }: FoundOutletCardProps): ReactNode {
  const { profile, status } = useLiveDevice(outlet.serial);
  return (
    <Card className="flex-row flex-wrap items-center">
      <Touchable
        disabled={!profile}
        onPress={() => onPick(outlet)}
        className="min-w-48 flex-1 flex-row items-center gap-3"
      >
        <DeviceIcon name={getDefaultIcon(profile?.model ?? null)} />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="label">{profile ? getModelLabel(profile.model) : 'Outlet'}</Text>
          <Text variant="caption" color="muted">
            {outlet.serial}
          </Text>
          {outlet.discriminator !== null && <Chip label="Pairing mode" icon="radio" tone="brand" />}
        </View>
      </Touchable>
      {status === 'online_local' ? (
        <IdentifyButton deviceId={outlet.serial} />
      ) : (
        <StatusChip deviceId={outlet.serial} />
      )}
    </Card>
  );
}
