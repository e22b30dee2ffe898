import { test as base, expect } from '@playwright/test';
import { Phone } from './Phone.js';

// Chromium's own line for any request that is refused or cut off, which tests do on purpose.
const FAILED_REQUEST = /^Failed to load resource/;

export const test = base.extend({
  /** Opens another browser. An error on any phone's console fails the test. */
  async newPhone({ browser }, provide) {
    const phones = [];
    await provide(async () => {
      const page = await (await browser.newContext()).newPage();
      const phone = Object.assign(new Phone(page), { errors: [] });
      page.on('pageerror', (error) => phone.errors.push(error.stack));
      page.on('console', (line) => {
        if (line.type() === 'error' && !FAILED_REQUEST.test(line.text()))
          phone.errors.push(line.text());
      });
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
  },

  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});

export { expect };
