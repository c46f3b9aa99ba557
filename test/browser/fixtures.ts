import { test as baseTest, expect } from '@playwright/test';

import { DEVICES, type DeviceOptions } from './devices';
import { RENDER_FAULT_MESSAGE } from '../fakes/render-fault';

/** The error screen's scenario, and a notice that Reanimated prints in a development bundle. */
const EXPECTED_MESSAGES = [RENDER_FAULT_MESSAGE, '[Reanimated] Reduced motion setting is enabled'];

function isUnexpectedMessage(message: string) {
  return !EXPECTED_MESSAGES.some((expectedMessage) => message.includes(expectedMessage));
}

/** Playwright's `test` on an emulated device with safe areas. An uncaught error or a console warning fails the test. */
export const test = baseTest.extend<DeviceOptions>({
  deviceName: ['phone', { option: true }],
  viewport: async ({ deviceName }, provideFixture) => {
    await provideFixture(DEVICES[deviceName].viewport);
  },
  page: async ({ page, deviceName }, provideFixture) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: DEVICES[deviceName].insets });
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    // Unlike the `console` event, this one omits the browser's own reports of failed requests.
    await devTools.send('Runtime.enable');
    devTools.on('Runtime.consoleAPICalled', ({ type, args }) => {
      const message = args.map((argument) => argument.value ?? argument.description).join(' ');
      if (type === 'warning' || type === 'error') errorMessages.push(message);
    });

    await provideFixture(page);

    expect(errorMessages.filter(isUnexpectedMessage)).toEqual([]);
  },
});

export { expect };
