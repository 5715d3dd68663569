import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';

const AXE_SOURCE = await readFile(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

const VARIANTS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 320, height: 640 },
];

async function saveScreenshots(page, directory, name) {
  const viewport = page.viewportSize();
  const screenshots = [];
  for (const { colorScheme, ...size } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await page.waitForTimeout(700);
    screenshots.push(await page.screenshot());
  }
  await page.setViewportSize(viewport);
  await mkdir(directory, { recursive: true });
  await sharp(screenshots, { join: { across: VARIANTS.length, shim: 12, background: 'grey' } }).toFile(
    join(directory, `${name}.png`),
  );
}

async function findViolations(page) {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(AXE_SOURCE);
  return page.evaluate(async () => (await globalThis.axe.run({ reporter: 'no-passes', preload: false })).violations);
}

/**
 * Fails on a serious accessibility fault in what the page shows now. With SCREENSHOTS set to a directory, it also saves
 * the screen there by day, by night and on a small phone.
 */
export async function inspect(page, name) {
  if (process.env.SCREENSHOTS) await saveScreenshots(page, process.env.SCREENSHOTS, name);
  const serious = (await findViolations(page))
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
  expect.soft(serious, `Accessibility of ${name}`).toEqual([]);
}
