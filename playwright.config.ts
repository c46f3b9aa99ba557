import { defineConfig, type PlaywrightTestOptions, type Project } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './test/browser/chromium';
import { type DeviceName, type DeviceOptions } from './test/browser/devices';

const PREVIEW_PORT = 8090;
const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Address of a running `npm run dev`. When it is set, the static preview is neither built nor served. */
const devServerUrl = process.env.DEV_SERVER_URL;

function createScreenshotProject(
  deviceName: DeviceName,
  colorScheme: (typeof COLOR_SCHEMES)[number],
): Project<PlaywrightTestOptions & DeviceOptions> {
  return {
    name: `screenshots-${deviceName}-${colorScheme}`,
    testDir: 'test/screenshots',
    testMatch: '*.screenshots.ts',
    grep: deviceName === 'phone' ? undefined : /@all-devices/,
    use: { deviceName, colorScheme, deviceScaleFactor: 2 },
  };
}

export default defineConfig<DeviceOptions>({
  outputDir: 'dist/playwright',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: devServerUrl ?? `http://localhost:${PREVIEW_PORT}`,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
  },
  webServer: devServerUrl
    ? undefined
    : {
        command: `npm run build:preview && serve --single --no-clipboard --listen tcp://localhost:${PREVIEW_PORT} dist/preview`,
        env: { NO_UPDATE_CHECK: '1' },
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.e2e.ts' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', workers: 1 },
    ...COLOR_SCHEMES.map((colorScheme) => createScreenshotProject('phone', colorScheme)),
    createScreenshotProject('small-phone', 'light'),
    createScreenshotProject('landscape', 'light'),
    createScreenshotProject('tablet', 'light'),
  ],
});
