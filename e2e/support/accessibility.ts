import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns one line for each element with a serious or critical axe finding. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  // The legacy mode needs no second page, and loses nothing here: the app has no frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}
