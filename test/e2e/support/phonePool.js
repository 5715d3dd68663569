import { createPhone } from './phone.js';

/** Reuses phones between tests. A page that has already compiled the app's bundle starts it in a third of the time. */
export function createPhonePool(browser) {
  const reusablePhones = new Set();
  const idlePhones = [];

  return {
    /** A phone with `contextOptions` is always new, and is not reused. */
    async acquirePhone(contextOptions) {
      if (contextOptions) return createPhone(browser, contextOptions);
      const phone = idlePhones.pop() ?? (await createPhone(browser));
      reusablePhones.add(phone);
      return phone;
    },

    async releasePhone(phone) {
      const context = phone.context();
      const isOnlyPage = !phone.isClosed() && context.pages().length === 1;
      if (!reusablePhones.delete(phone) || !isOnlyPage) {
        await context.close();
        return;
      }
      await phone.goto('about:blank');
      phone.signal.drop();
      phone.assetProxy.drop();
      await Promise.all([phone.unrouteAll(), context.unrouteAll(), context.clearPermissions()]);
      phone.errors.length = 0;
      idlePhones.push(phone);
    },
  };
}
