import { saveScreenshot } from './save-screenshot';
import { expect, test } from '../browser/fixtures';

const SCREENS = [
  { name: 'about', url: '/about', heading: 'About', tag: '@all-devices' },
  { name: 'about-privacy-options', url: '/about?ads=privacy-options', heading: 'About' },
  { name: 'about-license-list', url: '/licenses', heading: 'Licenses', tag: '@all-devices' },
  { name: 'about-license-text', url: '/license?name=react-native', heading: 'react-native' },
];

for (const { name, url, heading, tag } of SCREENS) {
  test(name, { tag }, async ({ page }) => {
    await page.goto(url);

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await saveScreenshot(page, name);
  });
}
