import { getKeepOnSockets, isJobActive, listOutdatedComponents } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { StatusChip } from '../../components/device/StatusChip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MissingRecord } from '../../components/MissingRecord';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useCommandMutation } from '../../hooks/useCommandMutation';
import { useLiveDevice } from '../../hooks/useLiveDevice';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import type { ScreenProps } from '../../navigation/routes';
import type { DeviceStatus } from '../../stores/liveStore';
import { COMPONENT_LABELS } from '../../utils/deviceText';
import { UNREACHABLE_TITLE } from '../../utils/resultText';
import { JobProgressCard } from './JobProgressCard';

const RESTART_WARNING =
  'The outlet restarts during the update, so whatever is plugged in may lose power for a moment.';

function getIdleNotice(status: DeviceStatus): { title: string; message: string } {
  if (status === 'offline')
    return {
      title: UNREACHABLE_TITLE,
      message: 'If an update had started, it may still be running. Keep the outlet powered.',
    };
  if (status === 'updating')
    return { title: 'Another update is running', message: 'You can start this one when it ends.' };
  return { title: 'The outlet will restart', message: RESTART_WARNING };
}

function renderVersion(label: string, version: string | null | undefined): ReactNode {
  return (
    <View accessible className="flex-1 items-center rounded-xl bg-page p-3">
      <Text variant="caption" color="muted" className="text-center">
        {label}
      </Text>
      <Text variant="title">{version ?? 'Latest'}</Text>
    </View>
  );
}

export function FirmwareUpdateScreen({
  navigation,
  route,
}: ScreenProps<'FirmwareUpdate'>): ReactNode {
  const { deviceId, component } = route.params;
  const device = useOpenHome().deviceById.get(deviceId);
  const { profile, job: latestJob, status } = useLiveDevice(deviceId);
  const start = useCommandMutation(deviceId);
  useScreenAwake(status === 'updating');
  if (!device || !profile) return <MissingRecord noun="device" />;

  const isOutdated = listOutdatedComponents(profile).includes(component);
  const isObsoleteJob =
    latestJob?.component !== component || (latestJob.stage === 'done' && isOutdated);
  const job = isObsoleteJob ? undefined : latestJob;
  const keepOnWarning =
    getKeepOnSockets(device).length > 0 ? ' That includes its Keep on socket.' : '';

  const startButton = (
    <ConfirmButton
      label={job?.stage === 'failed' ? 'Retry' : 'Update'}
      isBusy={start.isPending}
      isDisabled={!job && status === 'offline'}
      question={{
        title: `Update ${device.name}?`,
        message: RESTART_WARNING + keepOnWarning,
        confirmLabel: 'Start update',
      }}
      onConfirm={() => start.mutate({ property: 'installFirmware', value: component })}
    />
  );
  const footer =
    isOutdated || job?.stage === 'failed' ? (
      startButton
    ) : (
      <Button label="Close" onPress={navigation.goBack} />
    );

  return (
    <ScreenFrame title="Firmware update" footer={status === 'updating' ? null : footer}>
      <Card title={device.name} accessory={<StatusChip deviceId={deviceId} />}>
        <ListRow title="Component" detail={COMPONENT_LABELS[component]} />
        <View className="flex-row items-center gap-2">
          {renderVersion(
            job?.stage === 'done' ? 'Previous version' : 'Current version',
            job?.fromVersion ?? profile.firmware[component],
          )}
          <Icon name="arrow-forward" color="muted" />
          {renderVersion(
            job?.stage === 'done' ? 'Installed version' : 'Target version',
            job ? job.targetVersion : profile.availableFirmware[component],
          )}
        </View>
      </Card>
      {job ? (
        <JobProgressCard job={job} />
      ) : (
        <Notice tone="warning" icon="power" {...getIdleNotice(status)} />
      )}
      {isJobActive(job) && (
        <Notice
          tone="brand"
          icon="information-circle"
          title="Keep the outlet powered"
          message="You can leave this screen. The update carries on, and controls return when it ends."
        />
      )}
      {job?.stage === 'failed' && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title="The update didn’t finish"
          message="The outlet hasn’t reported the new version. Controls are back, and you can try again."
          actions={[
            {
              label: 'Get help',
              onPress: () => navigation.navigate('Article', { articleId: 'updates' }),
            },
          ]}
        />
      )}
    </ScreenFrame>
  );
}
