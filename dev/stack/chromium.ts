import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const BROWSER_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Finds the installed Chromium. It can resolve no name, so it reaches nothing but loopback. */
export function getChromiumOptions(): LaunchOptions {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : BROWSER_COMMANDS;
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found; install it, or set CHROMIUM_PATH to its executable.');
  return { executablePath, args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'] };
}
