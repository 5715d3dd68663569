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

async function findSeriousViolations(page) {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(AXE_SOURCE);
  const { violations } = await page.evaluate(() => globalThis.axe.run({ reporter: 'no-passes', preload: false }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/**
 * Fails on a serious accessibility fault in what the page shows now. With SCREENSHOTS set to a directory, it also saves
 * the screen there by day, by night and on a small phone.
 */
export async function inspect(page, name) {
  if (process.env.SCREENSHOTS) await saveScreenshots(page, process.env.SCREENSHOTS, name);
  // Polled, because text that is fading in or out has too little contrast for a moment.
  await expect.poll(() => findSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
}
