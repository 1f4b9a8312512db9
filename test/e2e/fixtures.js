import { test as base, expect } from '@playwright/test';
import { appDriver } from '../support/appDriver.js';

export { expect };

/** `app` is open at Welcome. A test also fails on any error that the page throws or reports. */
export const test = base.extend({
  async app({ page }, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      const isRequestFailure = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isRequestFailure) errors.push(message.text());
    });
    const app = appDriver(page, process.env.TERCET_URL);
    await app.open();
    await provide(app);
    expect(errors).toEqual([]);
  },
});
