import type { Stores } from '../../stores';
import { selectAllHomes } from '../../stores/recordsStore';
import type { FirmwareFinishedMessage, PushChannel } from '../../types/platform';
import type { LiveUpdater } from '../live';

/** Shows one notice when an update ends, whether the outlet, the bridge or a push says so first. */
export function startFirmwareNotices(
  stores: Stores,
  updater: LiveUpdater,
  pushChannel: PushChannel | null,
): void {
  const activeJobKeys = new Set<string>();
  const announcedOutcomes = new Map<string, string>();

  function announceOutcome({
    deviceId,
    component,
    stage,
    targetVersion,
  }: FirmwareFinishedMessage): void {
    const jobKey = `${deviceId}/${component}`;
    const outcome = stage === 'done' ? `done/${targetVersion}` : 'failed';
    const device = selectAllHomes(stores.records.getState())
      .map((contents) => contents.deviceById.get(deviceId))
      .find(Boolean);
    if (!device || announcedOutcomes.get(jobKey) === outcome) return;
    announcedOutcomes.set(jobKey, outcome);

    const { showToast } = stores.notices.getState();
    if (stage === 'done') showToast('success', `${device.name} was updated to ${targetVersion}.`);
    else showToast('error', `The update of ${device.name} failed.`);
  }

  updater.events.on('jobChange', ({ stage, ...job }) => {
    const jobKey = `${job.deviceId}/${job.component}`;
    if (stage !== 'done' && stage !== 'failed') {
      activeJobKeys.add(jobKey);
      if (announcedOutcomes.get(jobKey) === 'failed') announcedOutcomes.delete(jobKey);
    } else if (activeJobKeys.delete(jobKey)) {
      announceOutcome({ ...job, stage });
    }
  });
  pushChannel?.onMessage(announceOutcome);
  // Without push, the notice still comes from the outlet.
  pushChannel?.register().catch(() => {});
}
