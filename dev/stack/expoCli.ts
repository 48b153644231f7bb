import { spawn } from 'node:child_process';
import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_ROOT = path.join(import.meta.dirname, '../..');
export const WEB_EXPORT_DIRECTORY = path.join(PROJECT_ROOT, 'dist/web');

// Without these, the Expo CLI calls out and announces itself on the network.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};

export function spawnExpo(args: string[], cwd = PROJECT_ROOT): ChildProcessWithoutNullStreams {
  const cliPath = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');
  return spawn(process.execPath, ['--dns-result-order=ipv4first', cliPath, ...args], {
    cwd,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  });
}

/** Rejects with the command's output if it fails. */
export async function runExpo(args: string[], cwd?: string): Promise<void> {
  const child = spawnExpo(args, cwd);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0)
    throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}:\n${output}`);
}

export function exportWebApp(): Promise<void> {
  return runExpo(['export', '--platform', 'web', '--output-dir', WEB_EXPORT_DIRECTORY, 'dev']);
}
