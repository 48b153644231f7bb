import { useNavigation } from '@react-navigation/native';
import { FIRMWARE_COMPONENTS, isJobActive, listOutdatedComponents } from '@sconce/core/model';
import type { FirmwareComponent } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { Announcement } from '../../components/Announcement';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useCommandMutation } from '../../hooks/useCommandMutation';
import { useLiveDevice } from '../../hooks/useLiveDevice';
import { COMPONENT_LABELS } from '../../utils/deviceText';
import type { DeviceSectionProps } from './deviceSection';

export function FirmwareSection({ device }: DeviceSectionProps): ReactNode {
  const navigation = useNavigation();
  const { profile, job, status } = useLiveDevice(device.id);
  const updateCheck = useCommandMutation(device.id);
  if (!profile) return null;
  const outdatedComponents = listOutdatedComponents(profile);

  function getUpdateLabel(component: FirmwareComponent): string | undefined {
    if (isJobActive(job) && job.component === component) return `Updating, ${job.progress}%`;
    return outdatedComponents.includes(component)
      ? `${profile?.availableFirmware[component]} available`
      : undefined;
  }

  return (
    <Card title="Firmware" icon="download-outline">
      {FIRMWARE_COMPONENTS.filter((component) => profile.firmware[component]).map((component) => {
        const updateLabel = getUpdateLabel(component);
        const updateProps = updateLabel && {
          trailing: <Chip label={updateLabel} icon="arrow-up" tone="brand" />,
          onPress: () => navigation.navigate('FirmwareUpdate', { deviceId: device.id, component }),
        };
        return (
          <ListRow
            key={component}
            title={COMPONENT_LABELS[component]}
            detail={`Version ${profile.firmware[component]}`}
            {...updateProps}
          />
        );
      })}
      {updateCheck.data?.result === 'ok' && outdatedComponents.length === 0 && (
        <Announcement variant="caption" color="successText">
          Everything is up to date.
        </Announcement>
      )}
      <Button
        label="Check updates"
        variant="outlined"
        isCompact
        isBusy={updateCheck.isPending}
        isDisabled={status === 'updating'}
        onPress={() => updateCheck.mutate({ property: 'checkFirmware', value: true })}
      />
    </Card>
  );
}
