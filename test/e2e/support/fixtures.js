import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../support/server.js';
import { APP_DIRECTORY } from './exportApp.js';
import { launchApp } from './phone.js';
import { createPhonePool } from './phonePool.js';

export { expect };

export const test = base.extend({
  serverOptions: [{}, { option: true }],

  phonePool: [({ browser }, provide) => provide(createPhonePool(browser)), { scope: 'worker' }],

  /** Each test has a server and a database of its own, so it may move the clock, and its map holds only its people. */
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({ appDirectory: APP_DIRECTORY, ...serverOptions });
    await provide(server);
    await server.close();
  },

  /** `openPhone(member, options)`. An error in any phone's console fails the test. */
  openPhone: async ({ phonePool, server }, provide) => {
    const phones = [];
    await provide(async (member, { context, ...options } = {}) => {
      const phone = await phonePool.acquirePhone(context);
      phones.push(phone);
      await launchApp(phone, server, member, options);
      return phone;
    });
    const errors = phones.flatMap((phone) => phone.errors);
    await Promise.all(phones.map(phonePool.releasePhone));
    expect(errors).toEqual([]);
  },
});
