import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { findAccessibilityProblems } from './accessibility';
import { expect, test } from './test';
import { de } from '../../mobile/src/shared/i18n/de';
import { en } from '../../mobile/src/shared/i18n/en';

const LOCALES = { de: 'de-DE', en: 'en-GB' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 740 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

const translations = createInstance({
  resources: { de: { translation: de }, en: { translation: en } },
  interpolation: { escapeValue: false },
});
void translations.init();

interface Scenario {
  page: Page;
  /** The app's texts in the language of the variant, for locating controls. */
  t: TFunction;
  captureScreen: (name: string, options?: { isDragging: boolean }) => Promise<void>;
}

/** Resolves once nothing has moved for 600 ms and every picture has loaded. */
function waitUntilSettled(page: Page) {
  return page.waitForFunction(
    (previous) => {
      const layout = [...document.querySelectorAll('#root div')]
        .map((element) => JSON.stringify(element.getBoundingClientRect()))
        .join();
      const isSettled =
        layout === previous.layout &&
        [...document.images].every((image) => image.complete || image.loading === 'lazy');
      previous.layout = layout;
      return isSettled;
    },
    { layout: '' },
    { polling: 600 },
  );
}

/** Runs a scenario once per language, colour scheme and width, writing to `screenshots/`. */
export function defineScreenshots(
  title: string,
  runScenario: (scenario: Scenario) => Promise<void>,
) {
  for (const [language, locale] of Object.entries(LOCALES)) {
    for (const colorScheme of COLOR_SCHEMES) {
      for (const viewport of VIEWPORTS) {
        const variant = `${language}-${colorScheme}-${viewport.width}`;
        test.describe(variant, () => {
          test.use({ locale, colorScheme, viewport, deviceScaleFactor: 2 });
          test(title, async ({ page }) => {
            async function captureScreen(name: string, { isDragging = false } = {}) {
              // A phone has no hover state.
              if (!isDragging) await page.mouse.move(0, 0);
              await waitUntilSettled(page);
              await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
              // German has the longest words, so its narrow variants are the hardest cases.
              if (language === 'de' && viewport.width === 360) {
                expect.soft(await findAccessibilityProblems(page), name).toEqual([]);
              }
            }
            await runScenario({ page, t: translations.getFixedT(language), captureScreen });
          });
        });
      }
    }
  }
}
