import { test as baseTest, expect } from '@playwright/test';
import { PHONE_CONTEXT, serveExportedApp } from '../../dev/stack/browserPhone';
import { getChromiumOptions } from '../../dev/stack/chromium';
import { createTemporaryDatabase } from '../../dev/stack/databases';
import { startStack } from '../../dev/stack/startStack';
import { Phone } from './phone';

export { expect };

// Chromium logs these itself whenever a request or a socket fails.
const BROWSER_NETWORK_MESSAGE = /^(WebSocket connection to|Failed to load resource)/;

/** Each test gets its own outlets, server and database, and fails if the app logs an error. */
export const test = baseTest.extend({
  launchOptions: [({}, provide) => provide(getChromiumOptions()), { scope: 'worker' }],

  exportedApp: [
    async ({}, provide) => {
      const exportedApp = await serveExportedApp();
      await provide(exportedApp);
      await exportedApp.close();
    },
    { scope: 'worker' },
  ],

  stack: async ({}, provide) => {
    const database = await createTemporaryDatabase();
    const stack = await startStack({ databaseUrl: database.url, hasTestAccount: true });
    await provide(stack);
    await stack.stop();
    await database.drop();
  },

  fleet: ({ stack }, provide) => provide(stack.simulation.fleet),

  /** Opens a fresh install, or one furnished with `layout`. */
  openPhone: async ({ browser, stack, exportedApp }, provide) => {
    const phones = [];
    const consoleProblems = [];
    await provide(async ({ layout, settings = {}, contextOptions, beforeLaunch } = {}) => {
      const context = await browser.newContext({ ...PHONE_CONTEXT, ...contextOptions });
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(String(error.stack)));
      page.on('console', (message) => {
        const isProblem =
          ['error', 'warning'].includes(message.type()) &&
          !BROWSER_NETWORK_MESSAGE.test(message.text());
        if (isProblem) consoleProblems.push(message.text());
      });

      const phone = new Phone(page, stack.simulation, `phone-${phones.length}`);
      phones.push(phone);
      phone.changeSettings(settings);
      if (layout) stack.simulation.homeLayout = layout;
      await beforeLaunch?.(page);
      await page.goto(
        exportedApp.getUrl(stack.panelUrl, {
          phone: phone.name,
          ...(layout && { start: 'furnished' }),
        }),
      );
      await expect(page.getByRole('button').first()).toBeVisible();
      return phone;
    });
    for (const { page } of phones) await page.context().close();
    expect(consoleProblems).toEqual([]);
  },

  /** Starts `outlets` and opens a phone whose home "Flat" has them all in an expanded "Bedroom". */
  openHome: ({ fleet, openPhone }, provide) =>
    provide(async (outlets, { groups, routines, ...phoneOptions } = {}) => {
      await fleet.addOutlets(
        outlets.filter(({ serial }) => !fleet.outlets.some((outlet) => outlet.serial === serial)),
      );
      const devices = outlets.map(({ serial, name, device }) => ({ id: serial, name, ...device }));
      const layout = {
        name: 'Flat',
        rooms: [{ name: 'Bedroom', isExpanded: true, devices }],
        groups,
        routines,
      };
      const phone = await openPhone({ layout, ...phoneOptions });
      await expect(phone.getRoomCard('Bedroom')).toContainText(`${outlets.length} online`);
      return phone;
    }),
});

export const BEDSIDE = { serial: 'P1', model: 'P', name: 'Bedside' };
export const DESK_LAMP = { serial: 'P2', model: 'P', name: 'Desk lamp' };
export const SHELF = { serial: 'A1', model: 'A', name: 'Shelf', lightCount: 4 };

/** Creates an account through the API. Unlike the test user, it gets no bridge. */
export async function createAccount({ serverUrl }, email) {
  const credentials = { email, password: 'correct horse battery' };
  const response = await fetch(`${serverUrl}/auth/sign-up`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(credentials),
  });
  expect(response.status).toBe(200);
  return credentials;
}
