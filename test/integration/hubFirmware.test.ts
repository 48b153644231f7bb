import { uniq } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { connectOutlet, startHub } from '../support/hubs';

const UPDATABLE = { availableFirmware: { mcu: '1.3.0', faceplate: '2.1.0' }, updateStepMs: 20 };

test.each([
  ['ws', 'mcu', '1.3.0'],
  ['tcp', 'mcu', '1.3.0'],
  ['ws', 'faceplate', '2.1.0'],
  ['tcp', 'faceplate', '2.1.0'],
])(
  'over %s, an update of %s passes every stage with one start request',
  async (transport, component, targetVersion) => {
    const { outlet, events, sendCommand, getJob, getProfile } = await connectOutlet({
      ...UPDATABLE,
      transport,
    });
    const sendRemotely = vi.fn();
    expect(await sendCommand('installFirmware', component, { sendRemotely })).toEqual({
      result: 'ok',
    });
    await expect.poll(getJob).toMatchObject({ stage: 'done', progress: 100, targetVersion });
    expect(uniq(events.flatMap((event) => event.job?.stage ?? []))).toEqual([
      'downloading',
      'installing',
      'rebooting',
      'done',
    ]);
    await expect.poll(() => getProfile().firmware[component]).toBe(targetVersion);
    expect(outlet.writes).toHaveLength(1);
    expect(sendRemotely).not.toHaveBeenCalled();
  },
);

test('controls are refused during an update', async () => {
  const { outlet, sendCommand } = await connectOutlet({ ...UPDATABLE, updateOutcome: 'stall' });
  await sendCommand('installFirmware', 'mcu');
  expect(await sendCommand('outletOn', true)).toEqual({ result: 'failed', reason: 'updating' });
  expect(outlet.sockets).toEqual([false, false]);
});

test('an outlet that is up to date gets no start request', async () => {
  const { outlet, sendCommand } = await connectOutlet();
  expect(await sendCommand('installFirmware', 'mcu')).toEqual({
    result: 'failed',
    reason: 'up_to_date',
  });
  expect(outlet.writes).toEqual([]);
});

test('a download that stalls at 40 % fails at that stage after a restart, and unlocks controls', async () => {
  const { fleet, sendCommand, getJob, storage, stop } = await connectOutlet({
    ...UPDATABLE,
    updateOutcome: 'stall',
  });
  await sendCommand('installFirmware', 'faceplate');
  await expect.poll(() => getJob().progress).toBe(40);
  await stop();

  const restarted = startHub(fleet, {
    storage,
    timings: { downloadStallMs: 200, jobRestoreGraceMs: 100 },
  });
  await expect
    .poll(restarted.getJob)
    .toMatchObject({ stage: 'failed', failedStage: 'downloading', progress: 40 });
  expect(await restarted.sendCommand('outletOn', true)).toEqual({ result: 'ok' });
});

test('an outlet that returns on the old version has failed', async () => {
  const { sendCommand, getJob } = await connectOutlet(
    { ...UPDATABLE, updateOutcome: 'rollback' },
    { timings: { rebootTimeoutMs: 1500 } },
  );
  await sendCommand('installFirmware', 'mcu');
  await expect
    .poll(getJob)
    .toMatchObject({ stage: 'failed', failedStage: 'rebooting', progress: 100 });
});

test('a failed faceplate update is retried through the outlet', async () => {
  const { outlet, sendCommand, getJob } = await connectOutlet({
    ...UPDATABLE,
    updateOutcome: 'fail',
  });
  await sendCommand('installFirmware', 'faceplate');
  await expect.poll(() => getJob().stage).toBe('failed');
  await outlet.setConditions({ updateOutcome: 'succeed' });
  await sendCommand('installFirmware', 'faceplate');
  await expect.poll(() => getJob().stage).toBe('done');
  expect(outlet.writes.map((write) => write.callbackArgs)).toEqual([
    [2, 0],
    [2, 1],
  ]);
});

test('a second hub follows an update that it did not start', async () => {
  const { fleet, sendCommand } = await connectOutlet(UPDATABLE);
  const watcher = startHub(fleet);
  await watcher.waitForStatus('online');
  await sendCommand('installFirmware', 'mcu');
  await expect
    .poll(watcher.getJob)
    .toMatchObject({ stage: 'done', fromVersion: '1.2.0', targetVersion: '1.3.0' });
});
