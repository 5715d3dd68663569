import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';

const LOOKS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 320, height: 640 },
];

async function photograph(page, folder, name) {
  const viewport = page.viewportSize();
  const pictures = [];
  for (const { colorScheme, ...size } of LOOKS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await page.waitForTimeout(700);
    pictures.push(await page.screenshot());
  }
  await page.setViewportSize(viewport);
  await mkdir(folder, { recursive: true });
  await sharp(pictures, { join: { across: LOOKS.length, shim: 12, background: 'grey' } }).toFile(
    join(folder, `${name}.png`),
  );
}

/**
 * Fails on a serious accessibility fault in what the page shows now. With SCREENSHOTS set to a folder, it also saves
 * the screen there by day, by night and on a small phone.
 */
export async function inspect(page, name) {
  if (process.env.SCREENSHOTS) await photograph(page, process.env.SCREENSHOTS, name);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
  expect.soft(serious, `Accessibility of ${name}`).toEqual([]);
}
