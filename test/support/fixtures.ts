import { test as base, expect } from '@playwright/test';
import { openPhone } from './phone';

export { expect };

export const test = base.extend({
  /** Opens the app, signed in if given a member. An unexpected console error fails the test. */
  async phoneOf({ browser }, provide, testInfo) {
    const phones = [];
    await provide(async (member, { prepare, ...options } = {}) => {
      const phone = await openPhone(browser, options);
      phones.push(phone);
      await prepare?.(phone.page);
      await phone.launch();
      if (member) {
        await phone.signIn(member);
        await (member.name && phone.tab('Feed').waitFor());
      }
      return phone;
    });

    const errors = phones.flatMap(phone => phone.unexpectedErrors());
    for (const [index, { page, context }] of phones.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        await page.screenshot({
          path: testInfo.outputPath(`phone-${index}.png`),
        });
      }
      await context.close();
    }
    expect(errors).toEqual([]);
  },
});
