import { inspect } from './inspect.js';
import { startProxy } from './proxy.js';

// Chromium itself logs each failed request, which tests cause on purpose.
const IGNORED_ERRORS = /^(Failed to load resource|WebSocket connection to)/;

const CONDITIONS_KEY = 'phone1:conditions';

function createStorageItems(member, conditions) {
  const items = { [CONDITIONS_KEY]: JSON.stringify({ permission: 'granted', ...conditions }) };
  if (member) {
    const { id, accessToken, refreshToken } = member;
    items['phone1:storage:signedInAs'] = id;
    items['phone1:keychain:tokens'] = JSON.stringify({ accessToken, refreshToken });
  }
  return items;
}

function createPageHelpers(page) {
  const createRoleLocator = (role) => (name) => page.getByRole(role, { name, exact: true });
  return {
    button: createRoleLocator('button'),
    field: createRoleLocator('textbox'),
    toggle: createRoleLocator('switch'),
    heading: createRoleLocator('heading'),
    /** Locates text on the focused screen. The screens below it are still in the page. */
    text: (text) => page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true }),
    openTab: (name) => page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click(),
    inspect: (name) => inspect(page, name),
    changeConditions: (conditions) =>
      page.evaluate(
        ([key, changes]) => {
          localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...changes }));
          dispatchEvent(new StorageEvent('storage', { key }));
        },
        [CONDITIONS_KEY, conditions],
      ),
  };
}

/**
 * Returns a Playwright page that acts as one phone, with helpers added. API traffic goes through its `signal` proxy,
 * which a test can cut. The app's files come through `assetProxy`, so the page keeps its origin from server to server.
 */
export async function createPhone(browser, contextOptions) {
  const [signal, assetProxy] = await Promise.all([startProxy(), startProxy()]);
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  context.setDefaultTimeout(30_000);
  context.on('close', signal.close).on('close', assetProxy.close);

  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !IGNORED_ERRORS.test(message.text())) errors.push(message.text());
  });
  return Object.assign(page, { signal, assetProxy, errors, ...createPageHelpers(page) });
}

/**
 * Starts the app on `phone` as a fresh install that uses `server`.
 * @param {object} [member] From `server.signUp()`. Without one, the app starts signed out.
 * @param {{ link?: string, position?: object, permission?: string, hasFix?: boolean }} [options] A link that starts the
 *   app, and the simulated phone's conditions.
 * @param {boolean} [options.streets] Renders the street layer under the map's markers, which takes seconds.
 */
export async function launchApp(phone, server, member, { link, streets = false, ...conditions } = {}) {
  phone.signal.setTarget(server.url);
  phone.assetProxy.setTarget(server.url);

  await phone.goto(`${phone.assetProxy.url}/health`);
  await phone.evaluate(
    (items) => {
      localStorage.clear();
      Object.assign(localStorage, items);
    },
    createStorageItems(member, conditions),
  );

  const query = { framed: '', api: phone.signal.url, streets: streets ? 'on' : 'off', ...(link && { link }) };
  await phone.goto(`${phone.assetProxy.url}/?${new URLSearchParams(query)}`);
}

/** Returns a new phone that runs the app. Takes the options of `launchApp`, and Playwright's as `context`. */
export async function openPhone(browser, server, member, { context, ...options } = {}) {
  const phone = await createPhone(browser, context);
  await launchApp(phone, server, member, options);
  return phone;
}
