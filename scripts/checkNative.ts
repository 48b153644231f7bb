import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { runCommand } from '../dev/stack/runCommand';
import { checkAndroidProject } from './native/androidChecks';
import { checkBundles } from './native/bundleChecks';
import { formatResult } from './native/checkResult';
import type { CheckResult } from './native/checkResult';
import { checkIosProject } from './native/iosChecks';
import { generateNativeProjects } from './native/prebuild';

function reportResults(results: CheckResult[]): void {
  console.log(results.map(formatResult).join('\n'));
  if (results.some(({ violations }) => violations.length > 0)) process.exitCode = 1;
}

runCommand(async () => {
  const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'sconce-native-'));
  const projectDirectory = path.join(temporaryDirectory, 'project');
  try {
    await generateNativeProjects(projectDirectory);
    reportResults(await checkAndroidProject(projectDirectory));
    reportResults(await checkIosProject(projectDirectory));
    reportResults(await checkBundles(path.join(temporaryDirectory, 'bundles')));
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
});
