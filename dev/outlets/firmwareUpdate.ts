import { setTimeout as delay } from 'node:timers/promises';
import type { FirmwareVersions } from './outletSpec';
import type { SimulatedOutlet } from './simulatedOutlet';

const FAULT_PERCENT = 40;
const REBOOT_STEP_COUNT = 4;
const WEB_PARTITION_PART = 3;

/** Plays an update with the quirks of the outlet's hardware revision. */
export async function runFirmwareUpdate(
  outlet: SimulatedOutlet,
  component: keyof FirmwareVersions,
  requestPacketId: number,
): Promise<void> {
  const part = component === 'mcu' ? 1 : 2;
  const { updateOutcome } = outlet.conditions;
  const waitSteps = (count: number): Promise<void> => delay(count * outlet.updateStepMs);
  outlet.setUpdateProgress(0);

  if (outlet.revision === 'B') {
    if (component === 'mcu') await outlet.restart(REBOOT_STEP_COUNT * outlet.updateStepMs);
    await outlet.waitForClient();
    outlet.pushFrame(21, [part, 1], requestPacketId);
  }
  await waitSteps(1);
  // Every update opens with a false failure.
  outlet.pushFrame(23, [part, 0]);

  if (component === 'mcu') {
    for (const percent of [25, 50, 100]) {
      await waitSteps(1);
      outlet.pushFrame(22, [WEB_PARTITION_PART, percent]);
    }
    outlet.pushFrame(23, [WEB_PARTITION_PART, 1]);
  }

  for (let percent = 10; percent <= 100; percent += 10) {
    await waitSteps(1);
    outlet.setUpdateProgress(percent);
    outlet.pushFrame(22, [part, percent]);
    if (percent === FAULT_PERCENT && (updateOutcome === 'fail' || updateOutcome === 'stall')) {
      if (updateOutcome === 'fail') outlet.pushFrame(23, [part, 0]);
      outlet.setUpdateProgress(null);
      return;
    }
  }

  await waitSteps(2);
  outlet.pushFrame(23, [part, 1]);
  await waitSteps(1);
  if (updateOutcome === 'succeed') outlet.firmware[component] = outlet.availableFirmware[component];
  if (component === 'mcu') {
    await outlet.restart(REBOOT_STEP_COUNT * outlet.updateStepMs);
  } else {
    // A faceplate reboot leaves the link up.
    outlet.setFaceplateAttached(false);
    await waitSteps(REBOOT_STEP_COUNT);
    outlet.setFaceplateAttached(true);
  }
  outlet.setUpdateProgress(null);
}
