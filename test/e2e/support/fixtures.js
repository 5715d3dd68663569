import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../support/server.js';
import { APP_FOLDER } from './exportApp.js';
import { openPhone } from './phone.js';

export { expect };

export const test = base.extend({
  serverOptions: [{}, { option: true }],

  /** Each test has a server and a database of its own, so it may move the clock, and its map holds only its people. */
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({ appFolder: APP_FOLDER, ...serverOptions });
    await provide(server);
    await server.close();
  },

  /** `openPhone(member, options)`. An error in any phone's console fails the test. */
  openPhone: async ({ browser, server }, provide) => {
    const phones = [];
    await provide(async (member, options) => {
      const phone = await openPhone(browser, server, member, options);
      phones.push(phone);
      return phone;
    });
    const errors = phones.flatMap((phone) => phone.errors);
    await Promise.all(phones.map((phone) => phone.context().close()));
    expect(errors).toEqual([]);
  },
});
