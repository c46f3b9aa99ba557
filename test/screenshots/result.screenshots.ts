import { saveScreenshot } from './save-screenshot';
import { pressButton, pressCalculate } from '../browser/calculator-actions';
import { expect, test } from '../browser/fixtures';
import { openResult, RESULT_PARAMS, scrollToHeading } from '../browser/result-actions';

const HEADINGS = {
  quantities: 'Quantities',
  'key-points': 'Key points to sketch it',
  steps: 'Steps',
  proofs: 'Proofs',
  circle: 'Unit circle',
};

async function saveSectionScreenshots(page, name) {
  await openResult(page, RESULT_PARAMS[name]);
  await saveScreenshot(page, `result-${name}`);
  for (const [sectionName, title] of Object.entries(HEADINGS)) {
    await scrollToHeading(page, title);
    await saveScreenshot(page, `result-${name}-${sectionName}`);
  }
}

for (const name of ['cosine', 'longest-x']) {
  test(`result sections: ${name}`, { tag: '@all-devices' }, ({ page }) => saveSectionScreenshots(page, name));
}

test('result sections: shifted', ({ page }) => saveSectionScreenshots(page, 'shifted'));

for (const name of ['pole', 'step', 'longest-step']) {
  test(`result answer: ${name}`, { tag: '@all-devices' }, async ({ page }) => {
    await openResult(page, RESULT_PARAMS[name]);

    await saveScreenshot(page, `result-${name}`);
  });
}

for (const fn of ['sin', 'tan', 'csc', 'sec', 'cot']) {
  test(`result unit circle: ${fn}`, async ({ page }) => {
    await openResult(page, { fn, xText: '2π/3' });
    await scrollToHeading(page, HEADINGS.circle);

    await saveScreenshot(page, `result-circle-${fn}`);
  });
}

test('result that was not saved', async ({ page }) => {
  await page.goto('/?storage=save-fails');
  await pressCalculate(page);

  await expect(page.getByText('Not saved to History.')).toBeVisible();
  await saveScreenshot(page, 'result-not-saved');
});

test('result as shared text', async ({ page }) => {
  await openResult(page, RESULT_PARAMS.cosine);
  await pressButton(page, 'Share');

  await expect(page.getByText('Angles in radians')).toBeVisible();
  await saveScreenshot(page, 'result-shared-text');
});

test('result of an invalid link', async ({ page }) => {
  await page.goto('/result?bText=0');

  await expect(page.getByRole('heading', { name: 'No result for this link' })).toBeVisible();
  await saveScreenshot(page, 'result-invalid-link');
});
