import { inspect } from './inspect.js';
import { openSignal } from './signal.js';

export const TOWN_CENTRE = { lat: 41.8835, lng: -87.6285 };

// Chromium itself reports each refused or cut request, which tests cause on purpose.
const BROWSER_NOISE = /^(Failed to load resource|WebSocket connection to)/;

function storedState(origin, member, conditions) {
  const items = { 'phone1:conditions': JSON.stringify({ permission: 'granted', ...conditions }) };
  if (member) {
    items['phone1:storage:signedInAs'] = member.id;
    items['phone1:keychain:tokens'] = JSON.stringify({
      accessToken: member.accessToken,
      refreshToken: member.refreshToken,
    });
  }
  return {
    cookies: [],
    origins: [{ origin, localStorage: Object.entries(items).map(([name, value]) => ({ name, value })) }],
  };
}

/**
 * Opens the app as one phone, with its own storage and signal. Gives its Playwright page, with helpers added.
 * @param {object} [member] From `server.signUp()`. With none, the phone starts signed out.
 * @param {{ link?: string, position?: object, permission?: string, hasFix?: boolean, context?: object }} [options]
 *   A link that starts the app, the simulated phone's conditions, and Playwright's context options.
 * @param {boolean} [options.streets] Renders the street layer under the map's markers, which takes seconds.
 */
export async function openPhone(browser, server, member, options = {}) {
  const { link, streets = false, context: contextOptions, ...conditions } = options;
  const signal = await openSignal(server.url);
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    reducedMotion: 'reduce',
    storageState: storedState(server.url, member, conditions),
    ...contextOptions,
  });
  context.setDefaultTimeout(30_000);
  context.on('close', signal.close);

  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on(
    'console',
    (message) => message.type() === 'error' && !BROWSER_NOISE.test(message.text()) && errors.push(message.text()),
  );
  const query = { framed: '', api: signal.url, streets: streets ? 'on' : 'off', ...(link && { link }) };
  await page.goto(`${server.url}/?${new URLSearchParams(query)}`);

  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });

  return Object.assign(page, {
    signal,
    errors,
    button: byRole('button'),
    field: byRole('textbox'),
    toggle: byRole('switch'),
    heading: byRole('heading'),
    /** Text on the screen in front. Screens behind it are still in the page. */
    text: (text) => page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true }),
    openTab: (name) => page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click(),
    inspect: (name) => inspect(page, name),
    changeConditions: (change) =>
      page.evaluate((changed) => {
        const key = 'phone1:conditions';
        localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...changed }));
        dispatchEvent(new StorageEvent('storage', { key }));
      }, change),
  });
}
