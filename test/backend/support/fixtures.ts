import { expect, test as base } from '@playwright/test';
import { assembleRules } from '../../../backend/build/buildBackend';
import { db } from '../../../backend/src/platform/firestore';
import { observeFirestore } from '../../../dev/probe/traffic';
import { addMember } from '../../../dev/seed/actors';
import { rulesTesting } from './clientSdk';
import { phoneOf } from './phones';
import { watchTriggers } from './triggers';

export { expect };

const { GCLOUD_PROJECT: projectId, FIREBASE_AUTH_EMULATOR_HOST: authHost } =
  process.env;
if (!authHost) {
  throw new Error('Run these tests with `npm run test:backend`.');
}
observeFirestore(db);

const member =
  (name, joining = {}) =>
  async ({ join }, provide) =>
    provide(await join(name, joining));

/** Each test starts with an empty project, and gets the members that it names. */
export const test = base.extend({
  rules: [
    async ({}, provide) => {
      const firestore = { rules: await assembleRules() };
      await provide(
        await rulesTesting.initializeTestEnvironment({ projectId, firestore }),
      );
    },
    { scope: 'worker' },
  ],

  triggers: [
    async ({ rules }, provide) => {
      // The emulator fails this while it still holds a listener whose connection was cut.
      await expect(() => rules.clearFirestore()).toPass({ timeout: 10_000 });
      await fetch(
        `http://${authHost}/emulator/v1/projects/${projectId}/accounts`,
        { method: 'DELETE' },
      );
      await provide(watchTriggers());
    },
    { auto: true },
  ],

  /** Opens a phone, which is signed out if there is no id. */
  async connect({ rules }, provide) {
    const phones = [];
    await provide((id, token = { email_verified: true }) => {
      const context = id
        ? rules.authenticatedContext(id, token)
        : rules.unauthenticatedContext();
      phones.push(phoneOf(context, id));
      return phones.at(-1);
    });
    await Promise.all(phones.map(phone => phone.db.terminate()));
  },

  join: ({ connect }, provide) =>
    provide(async (name, joining) => {
      const actor = await addMember(name, {
        handle: name.toLowerCase(),
        ...joining,
      });
      return { ...actor, phone: connect(actor.id) };
    }),

  ada: member('Ada'),
  ben: member('Ben'),
  cleo: member('Cleo'),
  mod: member('Mod', { moderator: true }),
});
