import { limits } from '@porchlight/domain/limits';
import { auth, db } from '../../backend/src/platform/firestore';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import {
  aPhoto,
  isInStore,
  member,
  members,
  moderator,
  postsFor,
  stored,
  storedWhere,
  unique,
} from '../support/community';
import { expect, test } from '../support/fixtures';

async function queueOf(phoneOf) {
  // Tall, since other tests' cases share the queue.
  const phone = await phoneOf(await moderator(), {
    viewport: { width: 390, height: 2400 },
  });
  await phone.tap(/^My profile/);
  await phone.tap(/^Moderation/);
  return phone;
}

const report = (reporter, targetType, id) =>
  reporter.write({ act: 'report', id, targetType, reason: 'spam', note: '' });

test('acceptance 10: a reported post that a moderator removes vanishes from feeds and caches', async ({
  phoneOf,
}) => {
  const [ada, ben, cy] = await members('Ada', 'Ben', 'Cy');
  const words = unique('Buy ');
  await cy.follow(ada.id);
  await postsFor(ben, ada, words);
  const [bens, cys, mods] = await Promise.all([
    phoneOf(ben),
    phoneOf(cy),
    queueOf(phoneOf),
  ]);
  await expect.poll(cys.stored).toContain(words);

  await bens.tap('Post options');
  await bens.tap('Report post');
  await bens.tap('Send report');
  await expect(bens.alert('Choose a reason')).toBeVisible();
  await bens.choose('Spam');
  await bens.fill({ 'Note (optional)': 'Third time today' });
  await bens.tap('Send report');
  await expect(bens.heading('Block Ada?')).toBeVisible();
  await bens.tap('Not now');

  await expect(mods.card(words)).toContainText('SpamThird time today');
  await mods.tap('Remove', mods.card(words));
  for (const phone of [bens, cys, mods]) {
    await expect(phone.card(words)).toBeHidden();
  }
  await expect.poll(cys.stored).not.toContain(words);

  await mods.choose('Log');
  await mods.tap('Undo removal', mods.card(words));
  await expect(cys.card(words)).toBeVisible();
});

test('a suspension signs the member out and hides them, and lifting it brings all back', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  const insult = unique('Rude ');
  await postsFor(ben, ada, 'A harmless post');
  await ada.message(ben.id, 'Not for moderators');
  await report(ben, 'message', await ada.message(ben.id, insult));
  const [adas, bens, mods] = await Promise.all([
    phoneOf(ada),
    phoneOf(ben),
    queueOf(phoneOf),
  ]);
  adas.expectErrors();
  await adas.tap('New post');
  await adas.fill({ Text: 'Half a thought' });
  await expect(bens.tab('Messages, 1 new')).toBeVisible();
  await expect(mods.card(insult)).not.toContainText('Not for moderators');

  await mods.tap('Suspend', mods.card(insult));
  await mods.fill({ Reason: 'Insults' });
  await mods.tap('Suspend until lifted');

  await expect(adas.text('suspended: “Insults”')).toBeVisible();
  await expect(bens.card('A harmless post')).toBeHidden();
  await expect(bens.tab('Messages')).toHaveAccessibleName('Messages');
  await adas.page.reload();
  await adas.signIn(ada);
  await expect(adas.text('suspended: “Insults”')).toBeVisible();

  await mods.choose('Suspended');
  await mods.tap('Lift suspension', mods.card(ada.handle));
  await expect(bens.card('A harmless post')).toContainText(`@${ada.handle}`);
  await expect(bens.tab('Messages, 1 new')).toBeVisible();
  await adas.signIn(ada);
  await adas.tap('New post');
  await expect(adas.field('Text')).toHaveValue('Half a thought');
});

test('three reports put a profile under review until a moderator dismisses them', async ({
  phoneOf,
}) => {
  const [ada, ...reporters] = await members('Ada', 'Ben', 'Cy', 'Di');
  const [adas, bens, mods] = await Promise.all([
    phoneOf(ada),
    phoneOf(reporters[0]),
    queueOf(phoneOf),
  ]);
  await bens.openLink('profile', ada.id);

  await Promise.all(
    reporters.map(reporter => report(reporter, 'user', ada.id)),
  );
  await expect(adas.text('Hidden until a moderator reviews it')).toBeVisible();
  await expect(bens.heading('This profile is under review')).toBeVisible();

  await mods.tap('Dismiss', mods.card(ada.handle));
  await expect(bens.heading('Ada')).toBeVisible();

  await mods.tap('Make invite codes');
  await mods.tap('Make codes');
  await expect(mods.sheet).toContainText(/(\w{8}\s+){9}\w{8}/);

  // Breaks the browser's share sheet.
  await mods.page.evaluate(() => delete HTMLDialogElement.prototype.showModal);
  mods.expectErrors(/showModal/);
  await mods.tap('Share all');
  await expect(mods.sheet).toContainText('Something went wrong');
});

test('a block past the limit is refused at once, with the limit', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  await postsFor(ada, ben, 'Ben writes');
  await db.doc(`access/${ada.id}`).update({
    hidden: Array.from({ length: limits.blocks }, (_, index) => `gone${index}`),
  });
  const adas = await phoneOf(ada);

  await adas.tap('Post options');
  await adas.tap(/^Block/);

  await expect(adas.text('the limit of 1,000 blocks')).toBeVisible();
  await expect(adas.card('Ben writes')).toBeVisible();
});

test('a block works both ways at once, and is undone in Settings', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  const [adasPost] = await postsFor(ben, ada, 'Ada writes');
  await postsFor(ada, ben, 'Ben writes');
  await ben.comment(adasPost, 'Ben comments');
  await ben.message(ada.id, 'Ben whispers');
  const [adas, bens] = await Promise.all([phoneOf(ada), phoneOf(ben)]);
  await expect(adas.button('Notifications, 2 new')).toBeVisible();
  await adas.tab('Messages, 1 new').click();
  await expect.poll(adas.stored).toContain('Ben whispers');
  await expect.poll(bens.stored).toContain('Ada writes');

  await adas.tab('Feed').click();
  await adas.tap('Post options', adas.card('Ben writes'));
  await adas.tap('Block Ben');
  await adas.tap('Block');

  await expect(adas.card('Ben writes')).toBeHidden();
  await expect(adas.button('Notifications')).toBeVisible();
  await expect(adas.tab('Messages')).toHaveAccessibleName('Messages');
  await expect(bens.card('Ada writes')).toBeHidden();
  await expect.poll(adas.stored).not.toMatch(/Ben (writes|whispers|comments)/);
  await expect.poll(bens.stored).not.toContain('Ada writes');
  expect(await storedWhere('follows', 'followerId', ben.id)).toEqual([]);
  await bens.openLink('profile', ada.id);
  await expect(bens.heading('This profile isn’t available')).toBeVisible();
  await adas.tap(/^Comment,/);
  await expect(adas.heading('No comments yet')).toBeVisible();
  await adas.tap('Back');

  await adas.openSettings();
  await adas.tap('Blocked members');
  await adas.tap('Unblock Ben');
  await expect(bens.button('Follow Ada')).toBeVisible();
  for (let depth = 0; depth < 3; depth++) {
    await adas.tap('Back');
  }
  await adas.tab('Messages').click();
  await expect(adas.button(/Ben whispers/)).toBeVisible();
});

test('a member changes their password, then deletes their account and their media', async ({
  phoneOf,
}) => {
  const [ada, photo] = [await member('Ada'), aPhoto()];
  await ada.post('Soon gone', { media: [photo] });
  const phone = await phoneOf(ada);
  phone.expectErrors();
  await phone.openSettings();
  await phone.tap('Change password');
  await phone.fill({
    'Current password': TEST_PASSWORD,
    'New password': 'something else',
  });
  await phone.tap('Save');

  await phone.tap('Delete my account');
  await phone.fill({ Password: TEST_PASSWORD });
  await phone.tap('Delete for good');
  await expect(phone.alert('don’t match')).toBeVisible();
  await phone.fill({ Password: 'something else' });
  await phone.tap('Delete for good');

  await expect(phone.text('Your account has been deleted')).toBeVisible();
  expect(isInStore(photo.url)).toBe(false);
  await expect.poll(() => stored(`access/${ada.id}`)).toBeUndefined();
  expect(await storedWhere('posts', 'authorId', ada.id)).toEqual([]);
  await expect(auth.getUser(ada.id)).rejects.toThrow('no user record');
  expect(await phone.stored()).not.toContain(ada.id);
});
