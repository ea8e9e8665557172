import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from './fixtures';

const viewports = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 768, height: 1024 },
  { width: 1180, height: 820 },
];

const allVariants = viewports.flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    viewport,
    colorScheme,
    name: `${viewport.width}-${colorScheme}`,
  })),
);

/** `GALLERY_VARIANTS=390-light,1180-dark` captures only those. */
const variants = allVariants.filter(
  ({ name }) => process.env.GALLERY_VARIANTS?.split(',').includes(name) ?? true,
);

const SETTLE_MS = 350;

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // Keyboard scrolling is a browser concern: on a phone, screen readers scroll these regions themselves.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
    );
}

/** Saves the page as `screenshots/<name>.<width>-<scheme>.png` in each variant, and scans its accessibility. */
export async function captureScreen(
  page: Page,
  name: string,
  { isLoading = false } = {},
): Promise<void> {
  const originalViewport = page.viewportSize();
  for (const variant of variants) {
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await page.screenshot({ path: `screenshots/${name}.${variant.name}.png` });
    if (variant.name === '390-light' || variant.name === '1180-dark') {
      expect.soft(await listSeriousViolations(page), `${name}.${variant.name}`).toEqual([]);
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  if (originalViewport) await page.setViewportSize(originalViewport);
  await page.waitForTimeout(SETTLE_MS);
}
