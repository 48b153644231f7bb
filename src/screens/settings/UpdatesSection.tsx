import { useIsFocused, useNavigation } from '@react-navigation/native';
import { isJobActive, listOutdatedComponents } from '@sconce/core/model';
import { useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Announcement } from '../../components/Announcement';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeviceBadge } from '../../components/device/DeviceBadge';
import { ListRow } from '../../components/ListRow';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { COMPONENT_LABELS } from '../../utils/deviceText';
import { formatCount } from '../../utils/text';

const RECHECK_AFTER_MS = 3_600_000;

function describeCheck(updateCount: number, uncheckedCount: number): string {
  const found =
    updateCount > 0 ? `${formatCount(updateCount, 'update')} waiting.` : 'No updates found.';
  return uncheckedCount > 0
    ? `${found} ${formatCount(uncheckedCount, 'device')} couldn’t be checked.`
    : found;
}

/** Lists every update that is waiting in the open home. It checks when Settings is opened. */
export function UpdatesSection(): ReactNode {
  const navigation = useNavigation();
  const { control } = useServices();
  const { devices } = useOpenHome();
  const profiles = useAppStore('live', (live) =>
    devices.map((device) => live.devices[device.id]?.profile),
  );
  const updatingComponents = useAppStore('live', (live) =>
    devices.map(({ id }) => {
      const job = live.devices[id]?.job;
      return isJobActive(job) ? job?.component : undefined;
    }),
  );
  const deviceIds = devices.map((device) => device.id);
  const {
    data: uncheckedCount,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['updateCheck', deviceIds],
    queryFn: async () => {
      const results = await Promise.all(
        deviceIds.map((id) => control.sendCommand(id, { property: 'checkFirmware', value: true })),
      );
      return results.filter(({ result }) => result !== 'ok').length;
    },
    enabled: useIsFocused(),
    staleTime: RECHECK_AFTER_MS,
  });

  const rows = devices.flatMap((device, index) => {
    const profile = profiles[index];
    if (!profile) return [];
    return listOutdatedComponents(profile).map((component) => (
      <ListRow
        key={`${device.id}/${component}`}
        title={device.name}
        detail={`${COMPONENT_LABELS[component]} · ${updatingComponents[index] === component ? 'Updating' : profile.firmware[component]} to ${profile.availableFirmware[component]}`}
        leading={<DeviceBadge device={device} />}
        onPress={() => navigation.navigate('FirmwareUpdate', { deviceId: device.id, component })}
      />
    ));
  });

  return (
    <Card title="Updates" icon="download-outline" isFoldable>
      {rows}
      {uncheckedCount !== undefined && (
        <Announcement variant="caption" color="muted">
          {describeCheck(rows.length - compact(updatingComponents).length, uncheckedCount)}
        </Announcement>
      )}
      <Button
        label="Check updates"
        variant="outlined"
        isCompact
        isBusy={isFetching}
        onPress={refetch}
      />
    </Card>
  );
}
