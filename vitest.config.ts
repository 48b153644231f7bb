import { defineConfig } from 'vitest/config';

const SHARED_OPTIONS = {
  testTimeout: 40_000,
  hookTimeout: 40_000,
  expect: { poll: { timeout: 15_000, interval: 20 } },
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...SHARED_OPTIONS,
          name: 'default',
          include: ['{core,src,server,bridge,dev,test/integration}/**/*.test.ts'],
        },
      },
      { test: { ...SHARED_OPTIONS, name: 'network', include: ['test/network/*.test.ts'] } },
    ],
  },
});
