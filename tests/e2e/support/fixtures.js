import { test as base, expect } from '@playwright/test';
import { Phone } from './Phone.js';

export const test = base.extend({
  /** Opens another browser. An error on any phone's console fails the test. */
  async newPhone({ browser }, provide) {
    const phones = [];
    await provide(async () => {
      const phone = new Phone(await (await browser.newContext()).newPage());
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap((phone) => phone.unexpectedErrors())).toEqual([]);
  },

  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});

export { expect };
