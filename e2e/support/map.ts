import { expect, type Page } from '@playwright/test';

/** Presses the mouse button and traces `turns` of a wavy loop, without releasing it. */
export async function traceLoop(page: Page, { x = 185, y = 430, radius = 110, turns = 0.95 } = {}) {
  const stepCount = 36;
  for (let step = 0; step <= stepCount; step += 1) {
    const angle = (2 * Math.PI * turns * step) / stepCount;
    const distance = radius * (1 + 0.08 * Math.sin(3 * angle));
    await page.mouse.move(x + distance * Math.cos(angle), y + distance * Math.sin(angle));
    if (step === 0) await page.mouse.down();
  }
}

/** Opens the app, and waits until the map has moved from all of Germany to the device. */
export async function openNearbyMap(page: Page) {
  const nearbyClusters = page.waitForResponse(
    (response) =>
      response.url().endsWith('/clusters') && response.request().postDataJSON()?.zoom > 7,
  );
  await page.goto('/');
  await nearbyClusters;
  await expect(page.locator('[data-marker="position"]')).toBeVisible();
}
