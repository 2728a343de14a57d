import { getExternalCalls } from '../support/externalCalls';
import { defineScreenshots } from '../support/screenshots';
import { expect } from '../support/test';

/** A4 without its margins, in CSS pixels. */
const PRINTABLE_SIZE = { width: 697, height: 1026 };

const COMPARISONS = {
  '15-compare': 'property-0001,property-0006,property-0010',
  '15-compare-four-parks': 'park-0001,park-0002,park-0004,park-0017',
  '15-compare-warehouses': 'warehouse-0001,warehouse-0002,warehouse-0003',
  '29-compare-providers': 'provider-0003,provider-0005',
};

for (const [name, ids] of Object.entries(COMPARISONS)) {
  defineScreenshots(`comparison of ${ids}`, async ({ page, t, captureScreen }) => {
    await page.goto(`/compare?ids=${ids}`);
    const shareButton = page.getByRole('button', { name: t('compare.share') });
    await expect(shareButton).toBeVisible();
    await captureScreen(name);

    await page.getByRole('group').last().scrollIntoViewIfNeeded();
    await captureScreen(`${name}-scrolled`);

    await shareButton.click();
    await expect.poll(() => getExternalCalls(page)).toHaveLength(1);
    const [{ payload }] = await getExternalCalls(page);
    const documentUrl = await page.evaluate(
      (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
      payload.html,
    );
    await page.setViewportSize(PRINTABLE_SIZE);
    await page.goto(documentUrl);
    await captureScreen(`${name}-document`);
  });
}

defineScreenshots('comparison of one listing', async ({ page, t, captureScreen }) => {
  await page.goto('/compare?ids=park-0001');
  await expect(page.getByText(t('compare.invalid.title'))).toBeVisible();
  await captureScreen('21-compare-invalid');
});
