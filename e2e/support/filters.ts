import type { Locator } from '@playwright/test';

/** Taps the position of `slider` that has the zero-based `stopIndex`. */
export async function selectSliderStop(slider: Locator, stopIndex: number) {
  const thumbRadius = 10;
  const lastIndex = Number(await slider.getAttribute('aria-valuemax'));
  const { width } = await slider.boundingBox();
  const x = thumbRadius + ((width - 2 * thumbRadius) * stopIndex) / lastIndex;
  await slider.click({ position: { x, y: thumbRadius } });
}
