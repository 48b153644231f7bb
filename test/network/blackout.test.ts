import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { PATH_WITH_SBIN } from './systemPath';

test.each(['tcp', 'ws'])(
  'over %s, the kernel does not deliver a command after it was reported offline',
  async (transport) => {
    const args = [
      '-rn',
      process.execPath,
      '--import',
      'tsx',
      'test/network/namespacedBlackout.ts',
      transport,
    ];
    const { stdout } = await promisify(execFile)('unshare', args, {
      env: { ...process.env, PATH: PATH_WITH_SBIN },
    });
    expect(JSON.parse(stdout)).toEqual({ result: 'offline', writes: [] });
  },
);
