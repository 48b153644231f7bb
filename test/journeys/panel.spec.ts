import { listDefaultOutlets } from '../../dev/outlets/defaultFleet';
import { startStack } from '../../dev/stack/startStack';
import { expect, test as journeyTest } from '../support/journey';

const test = journeyTest.extend({
  /** The app inside the panel's page, with the sample home loaded. It runs without a database. */
  sampleApp: async ({ page, exportedApp }, provide) => {
    const stack = await startStack({ outlets: listDefaultOutlets() });
    stack.simulation.appUrl = new URL(exportedApp.getUrl(stack.panelUrl, {})).origin;
    await page.goto(stack.panelUrl);
    await page.getByRole('button', { name: 'Load sample home' }).click();
    const app = page.frameLocator('iframe');
    await expect(app.getByText('6 devices · 5 online')).toBeVisible();
    await provide(app);
    await stack.stop();
  },
});

test('the panel presses an outlet’s button', async ({ page, sampleApp }) => {
  await expect(sampleApp.getByRole('switch', { name: 'Bedside power' })).toBeChecked();
  await page
    .getByRole('region', { name: 'SIM-P1' })
    .getByRole('button', { name: 'Press button' })
    .click();
  await expect(sampleApp.getByRole('switch', { name: 'Bedside power' })).not.toBeChecked();
});

test('Start over returns to a fresh install', async ({ page, sampleApp }) => {
  await page.getByRole('button', { name: 'Start over' }).click();
  await expect(sampleApp.getByRole('heading', { name: 'Sconce' })).toBeVisible();
});
