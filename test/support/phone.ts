import { setTimeout as delay } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { TEST_LOGIN } from '../../dev/testLogin';

const TOUCH_STEP_COUNT = 12;
const FRAME_MS = 16;

/** Drives the app in a browser page as a user would. Locators match visible elements only. */
export class Phone {
  constructor(page, simulation, name) {
    this.page = page;
    this.simulation = simulation;
    this.name = name;
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getByText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getRoomCard(roomName) {
    return this.getByTestId('room-card').filter({ hasText: roomName });
  }

  getDeviceRow(serial) {
    return this.getByTestId(`device-${serial}`);
  }

  /** Recycled and sortable rows keep their DOM order, so they are sorted by position. */
  listTextsFromTop(testId) {
    return this.getByTestId(testId).evaluateAll((elements) =>
      elements
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
  }

  readStorage() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  async tapButton(name) {
    await this.getByRole('button', name).click();
  }

  async tapDialogButton(name) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async openTab(name) {
    await this.getByRole('tab', name).click();
  }

  async fillField(label, text) {
    await this.getByRole('textbox', label).fill(text);
  }

  async goBack(screenCount = 1) {
    for (let count = 0; count < screenCount; count++) await this.tapButton('Back');
  }

  async openDevice(serial) {
    await this.getDeviceRow(serial).getByRole('button').click();
  }

  async openDeviceSettings(serial) {
    await this.openDevice(serial);
    await this.tapButton('Device settings');
  }

  /** Starts from Device settings. */
  async startFirmwareUpdate(componentName) {
    await this.tapButton('Check updates');
    await this.tapButton(componentName);
    await this.tapButton('Update');
    await this.tapButton('Start update');
  }

  async openSettingsRow(name) {
    await this.openTab('Settings');
    await this.tapButton(name);
  }

  async submitCredentials({ email, password }, buttonName = 'Sign in') {
    await this.fillField('Email', email);
    await this.fillField('Password', password);
    await this.tapButton(buttonName);
  }

  async signInFromSettings(credentials = TEST_LOGIN) {
    await this.openSettingsRow(/^Sign in/);
    await this.submitCredentials(credentials);
    await this.openTab('Home');
  }

  async signInFromWelcome(credentials = TEST_LOGIN) {
    await this.tapButton('Sign in (for remote)');
    await this.submitCredentials(credentials);
  }

  async expectStatus(serial, status) {
    await expect(this.getDeviceRow(serial).getByText(status, { exact: true })).toBeVisible();
  }

  async expectEverythingSaved() {
    await this.openSettingsRow(/^Account/);
    await expect(this.getByText('Everything is saved')).toBeVisible();
    await this.goBack();
    await this.openTab('Home');
  }

  changeSettings(changes) {
    this.simulation.setPhoneSettings(this.name, changes);
  }

  async relaunch() {
    await this.page.reload();
  }

  async relaunchAwayFromHome() {
    this.changeSettings({ isAway: true });
    await this.relaunch();
  }

  async setInForeground(isInForeground) {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isInForeground ? 'visible' : 'hidden',
    );
  }

  /** Returns the point at the given fractions of the element's width and height. */
  async getPoint(locator, xFraction = 0.5, yFraction = 0.5) {
    await locator.scrollIntoViewIfNeeded();
    // Waits until nothing covers the element.
    await locator.hover({ trial: true });
    const box = await locator.boundingBox();
    return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
  }

  /** Drags a finger between two points. `beforeRelease` runs while it is still down. */
  async dragFinger(start, end, beforeRelease) {
    const session = await this.page.context().newCDPSession(this.page);
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await sendTouch('touchStart', [start]);
    for (let step = 1; step <= TOUCH_STEP_COUNT; step++) {
      const fraction = step / TOUCH_STEP_COUNT;
      await delay(FRAME_MS);
      await sendTouch('touchMove', [
        { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction },
      ]);
    }
    await beforeRelease?.();
    await sendTouch('touchEnd', []);
    await session.detach();
  }
}
