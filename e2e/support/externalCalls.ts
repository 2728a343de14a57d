import type { Page } from '@playwright/test';

/** Returns what the preview has handed to other apps, oldest first. */
export function getExternalCalls(page: Page) {
  return page.evaluate(() => window.externalCalls);
}

/** Makes the preview behave like a phone without apps for `targets`. */
export async function setMissingApps(page: Page, targets: string[]) {
  await page.evaluate((missingApps) => void Object.assign(window, { missingApps }), targets);
}
