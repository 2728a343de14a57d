import { expect, type Locator, type Page } from '@playwright/test';

import { API_URL } from './addresses';

/** Taps the position of `slider` that has the zero-based `stopIndex`. */
export async function selectSliderStop(slider: Locator, stopIndex: number) {
  const thumbRadius = 10;
  const lastIndex = Number(await slider.getAttribute('aria-valuemax'));
  const { width } = await slider.boundingBox();
  const x = thumbRadius + ((width - 2 * thumbRadius) * stopIndex) / lastIndex;
  await slider.click({ position: { x, y: thumbRadius } });
}

export async function selectChips(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
}

/**
 * Presses the button that announces a number of results, and waits for the list to show that
 * number. Returns the details of the listings on its first page, of which there is at least one.
 */
export async function showResults(page: Page) {
  const button = page.getByRole('button', { name: /show [1-9][\d,]* results?$/i });
  const [announcedCount] = (await button.innerText()).match(/[\d,]+ results?/);
  const listResponse = page.waitForResponse(
    (response) =>
      response.url().endsWith('/within') && response.request().postDataJSON()?.page === 1,
  );
  await button.click();
  await expect(page.getByRole('heading', { name: announcedCount, exact: true })).toBeVisible();
  await expect(page.getByRole('link').first()).toBeInViewport({ ratio: 0.9 });

  const { items } = await (await listResponse).json();
  return Promise.all(
    items.map(async ({ id }) => (await page.request.get(`${API_URL}/listings/${id}`)).json()),
  );
}
