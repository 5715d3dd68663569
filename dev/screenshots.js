// Makes docs/screenshots.png from the running app, with the demo town on a scratch database.
import { fileURLToPath } from 'node:url';
import { openDemoTown } from '@pinfolk/dev-server/demo/index';
import { DEMO_LOGINS } from '@pinfolk/dev-server/demo/logins';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions } from '../test/e2e/support/chromium.js';
import exportApp, { APP_DIRECTORY } from '../test/e2e/support/exportApp.js';
import { openPhone } from '../test/e2e/support/phone.js';
import { signIn, startTestServer } from '../test/support/server.js';

const OUTPUT_PATH = fileURLToPath(new URL('../docs/screenshots.png', import.meta.url));

const VIEWPORT = { width: 390, height: 800 };
const CORNER_RADIUS = 36;
const GAP = 28;
const BACKGROUND_COLOUR = '#D5DAE1';

// Covers the fade-in of images, which has no state to wait for.
const SETTLE_DELAY_MS = 1500;

async function openEventRow(phone, sectionName, eventTitle) {
  await phone.openTab('Events');
  await phone.getByRole('tab', { name: sectionName }).click();
  await phone.getByRole('button', { name: eventTitle }).click();
}

async function showMap(phone) {
  await phone.locator('.map-streets[aria-busy=false]').waitFor();
}

async function showEvent(phone) {
  await openEventRow(phone, 'Discover', 'Rooftop Jazz Night');
  await phone.button('Buy tickets').waitFor();
}

async function showTicket(phone) {
  await openEventRow(phone, 'My Tickets', 'Rooftop Jazz Night');
  await phone.getByRole('img', { name: 'Ticket QR code' }).waitFor();
}

async function showDeck(phone) {
  await phone.openTab('Dating');
  await phone.button('Chat request').waitFor();
}

async function showChat(phone) {
  await phone.openTab('Chats');
  await phone.getByRole('button', { name: 'Femi' }).click();
  await phone.getByRole('log', { name: 'Messages' }).waitFor();
}

async function showDashboard(phone) {
  await openEventRow(phone, 'Hosting', 'Rooftop Jazz Night');
  await phone.getByRole('group', { name: 'Revenue' }).waitFor();
}

const SCREENS = [
  { login: DEMO_LOGINS.member, colorScheme: 'light', showScreen: showMap },
  { login: DEMO_LOGINS.dater, colorScheme: 'dark', showScreen: showEvent },
  { login: DEMO_LOGINS.member, colorScheme: 'light', showScreen: showTicket },
  { login: DEMO_LOGINS.dater, colorScheme: 'dark', showScreen: showDeck },
  { login: DEMO_LOGINS.member, colorScheme: 'light', showScreen: showChat },
  { login: DEMO_LOGINS.organiser, colorScheme: 'dark', showScreen: showDashboard },
];

async function captureScreen(browser, server, { login, colorScheme, showScreen }) {
  const member = await signIn(server.url, login.email);
  const phone = await openPhone(browser, server, member, {
    streets: showScreen === showMap,
    context: { colorScheme, viewport: VIEWPORT, deviceScaleFactor: 2 },
  });
  await showScreen(phone);
  await phone.waitForTimeout(SETTLE_DELAY_MS);
  const screenshot = await phone.screenshot();
  await phone.context().close();
  return screenshot;
}

function roundCorners(screenshot) {
  const { width, height } = VIEWPORT;
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`;
  return sharp(screenshot)
    .resize(width, height)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

async function writeStrip(screenshots) {
  const tiles = await Promise.all(screenshots.map(roundCorners));
  await sharp(tiles, { join: { across: tiles.length, shim: GAP, background: BACKGROUND_COLOUR } })
    .flatten({ background: BACKGROUND_COLOUR })
    .extend({ top: GAP, right: GAP, bottom: GAP, left: GAP, background: BACKGROUND_COLOUR })
    .png({ palette: true, effort: 10 })
    .toFile(OUTPUT_PATH);
}

await exportApp();
const browser = await chromium.launch(launchOptions());
const server = await startTestServer({ appDirectory: APP_DIRECTORY, populate: openDemoTown });
try {
  const screenshots = [];
  for (const screen of SCREENS) screenshots.push(await captureScreen(browser, server, screen));
  await writeStrip(screenshots);
  console.log(`Wrote ${OUTPUT_PATH}`);
} finally {
  await browser.close();
  await server.close();
}
