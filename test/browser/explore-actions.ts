import { type Locator, type Page } from '@playwright/test';

export function getGraph(page: Page): Locator {
  return page.getByRole('slider', { name: 'Point on the graph' });
}

export function getCircle(page: Page): Locator {
  return page.getByRole('img', { name: /^Unit circle/ });
}

export async function openExplore(page: Page, inputs: Record<string, string> = {}): Promise<void> {
  await page.goto(`/explore?${new URLSearchParams(inputs)}`);
  // Chromium would otherwise go back in its history after a drag to the right.
  await page.addStyleTag({ content: 'html, body { overscroll-behavior: none }' });
  // The trial action waits until the layout is stable.
  await getGraph(page).tap({ trial: true });
}
