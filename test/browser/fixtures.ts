import { test as baseTest, expect } from '@playwright/test';

import { DEVICES, type DeviceOptions } from './devices';

/** Playwright's `test` on an emulated device with safe areas. An uncaught error fails the test. */
export const test = baseTest.extend<DeviceOptions>({
  deviceName: ['phone', { option: true }],
  viewport: async ({ deviceName }, provideFixture) => {
    await provideFixture(DEVICES[deviceName].viewport);
  },
  page: async ({ page, deviceName }, provideFixture) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: DEVICES[deviceName].insets });
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    await provideFixture(page);

    expect(pageErrors).toEqual([]);
  },
});

export { expect };
