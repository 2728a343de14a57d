import { selectSliderStop } from '../support/filters';
import { defineScreenshots } from '../support/screenshots';
import { expect } from '../support/test';

/** Shows each category's form without scrolling. */
const FULL_FORM_HEIGHT = 2050;

defineScreenshots('filters', async ({ page, t, captureScreen }) => {
  const selectCategory = (category) =>
    page.getByRole('radio', { name: t(`listing.categoryShort.${category}`) }).click();
  const selectChip = (key) => page.getByRole('checkbox', { name: t(key), exact: true }).click();
  const switchOn = (key) => page.getByRole('switch', { name: t(key) }).click();
  async function enterNumber(label, bound, text) {
    const name = `${t(`filters.label.${label}`)} ${t(`filters.bound.${bound}`)}`;
    await page.getByRole('textbox', { name }).fill(text);
    await page.getByRole('textbox', { name }).blur();
  }
  async function captureWithCount(name) {
    await expect(page.getByRole('button').last()).toHaveText(/\d/);
    await captureScreen(name);
  }

  await page.goto('/filters?from=search');
  await captureWithCount('28-filters-all-categories');

  await selectCategory('property');
  await page.getByRole('radio', { name: t('listing.offer.rent') }).click();
  await enterNumber('ceilingHeight', 'min', '10');
  await switchOn('filters.label.heated');
  await enterNumber('hallArea', 'min', '10000');
  await enterNumber('hallArea', 'max', '5000');
  await captureScreen('07-filters-property');

  await enterNumber('hallArea', 'max', '');
  await selectCategory('park');
  await enterNumber('freeArea', 'min', '20000');
  await enterNumber('freeArea', 'max', '500000');
  await enterNumber('tradeTax', 'max', '480');
  await selectChip('listing.landUse.gi');
  await selectChip('listing.landUse.ge');
  await selectSliderStop(page.getByRole('slider', { name: t('filters.label.motorway') }), 3);
  await switchOn('listing.poiType.fuel');
  await switchOn('listing.poiType.airport');
  await captureWithCount('08-filters-park');

  await page.setViewportSize({ width: page.viewportSize().width, height: FULL_FORM_HEIGHT });
  await captureWithCount('28-filters-park');

  await selectCategory('property');
  await captureWithCount('28-filters-property');

  await selectCategory('provider');
  await selectChip('listing.industry.food');
  await selectChip('listing.process.cold_chain');
  await captureWithCount('28-filters-provider');

  await selectCategory('warehouse');
  await enterNumber('freePallets', 'min', '2000');
  await selectChip('listing.tempZone.chilled');
  await captureWithCount('28-filters-warehouse');
});
