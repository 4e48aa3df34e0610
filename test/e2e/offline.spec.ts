import { limits } from '@porchlight/domain/limits';
import { db } from '../../backend/src/platform/firestore';
import {
  member,
  members,
  postsFor,
  stored,
  storedWhere,
} from '../support/community';
import { expect, test } from '../support/fixtures';

const postsBy = async ({ id }) =>
  (await storedWhere('posts', 'authorId', id)).map(({ text }) => text);

test('a post written offline survives a restart without Firebase, and arrives once', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  const [postId] = await postsFor(ben, ada, 'Read this on the train');
  const phone = await phoneOf(ben);
  await expect.poll(phone.stored).toContain('Read this on the train');

  await phone.setAirplaneMode(true);
  await expect(phone.offlineBanner).toBeVisible();
  await phone.tap('Like, 0 likes');
  await phone.publish('From the tunnel');
  await expect(phone.card('From the tunnel')).toContainText('Queued');

  await phone.setFirebaseReachable(false);
  await phone.setAirplaneMode(false);
  await phone.page.reload();
  await expect(phone.card('Read this on the train')).toContainText('Ada');
  await expect(phone.button('Unlike, 1 like')).toBeVisible();
  await expect(phone.offlineBanner).toBeVisible();
  await expect(phone.card('From the tunnel')).toContainText('Queued');
  await phone.tab('Rooms').click();
  await expect(phone.heading('Couldn’t load this')).toBeVisible();
  await phone.tab('Feed').click();
  expect(await postsBy(ben)).toEqual([]);

  await phone.setFirebaseReachable(true);
  await expect(phone.offlineBanner).toBeHidden({ timeout: 60000 });
  await expect(phone.card('From the tunnel')).not.toContainText('Queued');
  expect(await postsBy(ben)).toEqual(['From the tunnel']);
  await expect
    .poll(() => stored(`posts/${postId}`))
    .toMatchObject({ likeCount: 1 });
});

test('a refused like rolls back, and a refused comment waits without blocking the rest', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  const [postId] = await postsFor(ben, ada, 'Going soon');
  const phone = await phoneOf(ben);
  phone.expectErrors();
  await phone.tap('Comment, 0 comments');
  await phone.setAirplaneMode(true);
  await phone.tap('Like, 0 likes');
  await phone.fill({ 'Add a comment': 'Too late' });
  await phone.tap('Send');
  await phone.tap('Back');
  await phone.publish('This one goes');
  await db.doc(`posts/${postId}`).delete();

  await phone.setAirplaneMode(false);
  await expect(phone.text('Your comment didn’t go through')).toBeVisible();
  await expect.poll(() => postsBy(ben)).toEqual(['This one goes']);
  await phone.tap(/^1 item couldn’t be sent/);
  await expect(phone.sheet).toContainText('Too late');
  await expect(phone.button('Retry', phone.sheet)).toBeVisible();
  await phone.tap('Discard');
  await expect.poll(phone.stored).not.toContain('Too late');
});

test('past the write budget the app says so, and sends when it renews', async ({
  phoneOf,
}) => {
  const ada = await member('Ada');
  const budget = db.doc(`budgets/${ada.id}`);
  await budget.set({ count: limits.writeBudget, windowStart: new Date() });
  const phone = await phoneOf(ada);
  phone.expectErrors();

  await phone.publish('One too many');
  await expect(phone.text('You’ve sent a lot at once')).toBeVisible();
  expect(await postsBy(ada)).toEqual([]);

  await budget.update({
    windowStart: new Date(Date.now() - limits.writeBudgetWindowMs),
  });
  await expect.poll(() => postsBy(ada)).toEqual(['One too many']);
  await expect(phone.text('You’ve sent a lot at once')).toBeHidden();
});

test('signing out asks about unsent work, and leaves nothing for the next member', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  await ada.post('Ada’s own news');
  const phone = await phoneOf(ada);
  await expect.poll(phone.stored).toContain('own news');
  await phone.setAirplaneMode(true);
  await phone.publish('Ada’s secret');

  await phone.openSettings();
  await phone.tap(/^Sign out/);
  await expect(phone.sheet).toContainText('1 unsent item');
  await phone.tap('Delete and sign out');
  await expect.poll(phone.stored).not.toContain(ada.id);
  await phone.setAirplaneMode(false);

  await phone.signIn(ben);
  await expect(phone.heading('Your feed is quiet')).toBeVisible();
  await phone.publish('Ben’s first');
  await expect.poll(() => postsBy(ben)).toEqual(['Ben’s first']);
  expect(await postsBy(ada)).toEqual(['Ada’s own news']);
});

test('a failed save is shown, and a failed read offers a way back with the draft intact', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(await member('Ada'), {
    prepare: page =>
      page.addInitScript(() => {
        for (const method of ['getItem', 'setItem']) {
          const real = Storage.prototype[method];
          Storage.prototype[method] = function (key, value) {
            if (window.name === method && key.endsWith(':drafts')) {
              throw new Error('Disk trouble');
            }
            return real.call(this, key, value);
          };
        }
      }),
  });
  phone.expectErrors(/Disk trouble/);
  const breakStorage = method =>
    phone.page.evaluate(name => (window.name = name), method);

  await breakStorage('setItem');
  await phone.tap('New post');
  await phone.fill({ Text: 'Keep' });
  await expect(phone.alert('Couldn’t save to this phone')).toBeVisible();
  await breakStorage('getItem');
  await phone.fill({ Text: 'Keep me' });
  await expect(phone.alert('Couldn’t save to this phone')).toBeHidden();

  await phone.page.reload();
  await expect(phone.heading('Something went wrong')).toBeVisible();
  await breakStorage('');
  await phone.tap('Start again');
  await phone.tap('New post');
  await expect(phone.field('Text')).toHaveValue('Keep me');
});
