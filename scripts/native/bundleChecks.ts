import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { difference } from 'es-toolkit';
import { runExpo } from '../../dev/stack/expoCli';
import type { CheckResult } from './checkResult';

const PLATFORMS = ['android', 'ios'] as const;
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|bench|scripts|server|bridge)\//;
const ADAPTER_SOURCES = [
  '/src/platform/zeroconf.ts',
  '/src/platform/tcpSocket.ts',
  '/node_modules/react-native-zeroconf/dist/index.js',
  '/node_modules/react-native-tcp-socket/src/Socket.js',
];

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

async function readJson<Value>(directory: string, fileName: string): Promise<Value> {
  return JSON.parse(await readFile(path.join(directory, fileName), 'utf8'));
}

/** `sources` are paths from the project root, each with a leading slash. */
function checkSources(platform: string, sources: string[]): CheckResult[] {
  return [
    {
      title: `${platform} bundle has no development, test, server or bridge source`,
      violations: sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source)),
    },
    {
      title: `${platform} bundle has the mDNS and TCP adapters`,
      violations: difference(ADAPTER_SOURCES, sources),
    },
  ];
}

/** Exports both release bundles into `outputDirectory` and checks their source maps. */
export async function checkBundles(outputDirectory: string): Promise<CheckResult[]> {
  await runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    // The Hermes compiler has no build for Linux on Arm, and bytecode adds nothing to a source map.
    '--no-bytecode',
    '--output-dir',
    outputDirectory,
  ]);
  const { fileMetadata } = await readJson<ExportMetadata>(outputDirectory, 'metadata.json');
  const results = await Promise.all(
    PLATFORMS.map(async (platform) => {
      const mapName = `${fileMetadata[platform].bundle}.map`;
      const { sources } = await readJson<{ sources: string[] }>(outputDirectory, mapName);
      return checkSources(platform, sources);
    }),
  );
  return results.flat();
}
