import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_ROOT } from '../../dev/stack/expoCli';

/** Runs a TypeScript entry point as its own process, and collects its output. */
export function spawnEntry(entryPath, { args = [], env = {}, nodeArgs = [] } = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...nodeArgs, entryPath, ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, NATS_URL: '', ...env },
  });
  const exit = once(child, 'close').then(([exitCode]) => exitCode);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));

  return {
    child,
    exit,
    getOutput: () => output,
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exit;
    },
    async waitForOutput(pattern) {
      while (!pattern.test(output)) {
        const hasExited = await Promise.race([
          once(child.stdout, 'data').then(() => false),
          exit.then(() => true),
        ]);
        if (hasExited)
          throw new Error(`${entryPath} exited without printing ${pattern}:\n${output}`);
      }
      return pattern.exec(output);
    },
  };
}

/** Starts the production server, on a free port unless `env` names one. */
export async function spawnServer(env, nodeArgs) {
  const server = spawnEntry('server/main.ts', {
    nodeArgs,
    env: { HOST: '127.0.0.1', PORT: '0', AUTH_REQUESTS_PER_MINUTE: '100000', ...env },
  });
  const [, url] = await server.waitForOutput(/listening at (http:[^"]+)/);
  return { ...server, url };
}
