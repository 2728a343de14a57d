import type { Locator } from '@playwright/test';

export async function swipeLeft(row: Locator) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(x + width / 2 - 120, y + height / 2, { steps: 6 });
  await mouse.up();
}
