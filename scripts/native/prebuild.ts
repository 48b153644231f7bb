import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT, runExpo } from '../../dev/stack/expoCli';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets'];

/** Works on a copy in `projectDirectory`, because prebuild also rewrites package.json. */
export async function generateNativeProjects(projectDirectory: string): Promise<void> {
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  await symlink(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo(['prebuild', '--no-install'], projectDirectory);
}
