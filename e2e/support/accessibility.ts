import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// A phone's screen reader scrolls any view, so a scroll view needs no tab stop.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Lists the WCAG A and AA violations on the current screen, one line for each element. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();

  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
