import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The rules that carry over from the preview to a phone: contrast, and a name for each control. */
const RULE_IDS = [
  'color-contrast',
  'button-name',
  'link-name',
  'label',
  'role-img-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
];

export async function findAccessibilityProblems(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(RULE_IDS)
    .analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map((node) => `${node.any[0]?.message}: ${node.html}`),
  );
}
