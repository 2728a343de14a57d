import { test as baseTest, expect } from '@playwright/test';

/** Chromium logs every failed request, including those that a test fails on purpose. */
const NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

/** Playwright's `test`, which also fails on a warning or an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type()) && !NETWORK_MESSAGE.test(message.text()))
        problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
