import { limits } from '@porchlight/domain/limits';
import { db } from '../../backend/src/platform/firestore';
import {
  member,
  members,
  postsFor,
  stored,
  storedWhere,
  unique,
  untilStored,
} from '../support/community';
import { expect, test } from '../support/fixtures';

test('acceptance 5: a like is counted and notified, and a second tap takes it back', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  const [postId] = await postsFor(ben, ada, 'Fresh scones');
  const [adas, bens] = await Promise.all([phoneOf(ada), phoneOf(ben)]);
  const likeNotices = async () =>
    (await storedWhere('notifications', 'targetId', postId)).length;

  await bens.button('Like, 0 likes').click({ clickCount: 7, delay: 20 });

  await expect(
    adas.page.getByRole('status', { name: 'New notification' }),
  ).toContainText('Ben liked your post');
  await expect(adas.button('Like, 1 like')).toBeVisible();
  await expect(bens.button('Unlike, 1 like')).toBeVisible();
  await expect.poll(likeNotices).toBe(1);
  await adas.tap('Notifications, 2 new');
  await expect(adas.heading('Today')).toBeVisible();
  await adas
    .button(/Ben liked your post/)
    .last()
    .click();
  await expect(adas.field('Add a comment')).toBeVisible();

  await bens.tap('Unlike, 1 like');
  await expect(adas.button('Like, 0 likes')).toBeVisible();
  await expect.poll(likeNotices).toBe(0);
  expect(await stored(`posts/${postId}`)).toMatchObject({ likeCount: 0 });
  await expect
    .poll(() => storedWhere('notifications', 'userId', ada.id))
    .toMatchObject([{ type: 'follow', read: true }]);
});

test('the feed pages, holds its place when posts arrive, and refreshes on a pull', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  await postsFor(
    ben,
    ada,
    ...Array.from({ length: 25 }, (_, index) => `Note ${index}.`),
  );
  const phone = await phoneOf(ben, { hasTouch: true });
  await expect(phone.card('Note').first()).toContainText('Note 24.');

  await phone.page.mouse.move(200, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    await expect(phone.card('Note 0.')).toBeInViewport({
      ratio: 1,
      timeout: 400,
    });
  }).toPass({ intervals: [0] });
  await phone.page.mouse.wheel(0, -300);
  await phone.card('Note 3.').hover();
  const before = await phone.card('Note 3.').boundingBox();

  await ada.post('Just in');
  await expect(phone.button('New posts')).toBeVisible();
  expect(await phone.card('Note 3.').boundingBox()).toEqual(before);
  await phone.tap('New posts');
  await expect(phone.card('Just in')).toBeInViewport({ ratio: 1 });

  await ada.post('And another');
  await expect(phone.button('New posts')).toBeVisible();
  for (const [type, y] of [
    ['touchStart', 250],
    ['touchMove', 450],
    ['touchEnd'],
  ]) {
    await phone.devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: y ? [{ x: 300, y }] : [],
    });
  }
  await expect(phone.card('And another')).toBeInViewport({ ratio: 1 });
});

test('a new follower scrolls past the posts that the follow brought in, down to the very first', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  const count = limits.postsPerBackfill + 5;
  for (let index = 0; index < count; index++) {
    await ada.post(`Note ${index}.`);
  }
  await untilStored(`users/${ada.id}/timeline/${await ada.post('Latest')}`);
  const phone = await phoneOf(ben);

  await test.step('the feed reads one page while it lies under the profile', async () => {
    await phone.openLink('profile', ada.id);
    await phone.tap('Follow Ada');
    await expect.poll(phone.stored).toContain('Latest');
    // Time for a list that would go on paging to do so, and to be saved.
    await phone.page.waitForTimeout(3000);
    expect(await phone.stored()).not.toContain(`Note ${count - 25}.`);
    await phone.tap('Back');
  });

  const seen = new Set();
  await phone.page.mouse.move(200, 400);
  await expect(async () => {
    for (const text of await phone.text(/^Note \d+\.$/).allTextContents()) {
      seen.add(text);
    }
    await phone.page.mouse.wheel(0, seen.size > 0 ? 300 : 0);
    expect(seen.size).toBe(count);
  }).toPass({ intervals: [150] });
});

test('a feed that begins with pages of hidden posts stops reading, and goes on when asked', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  await postsFor(ben, ada, 'Before the spam');
  const spam = db.batch();
  for (let index = 0; index < 130; index++) {
    spam.set(db.doc(`users/${ben.id}/timeline/spammer_${index}`), {
      createdAt: new Date(),
    });
  }
  await spam.commit();
  const phone = await phoneOf(ben);

  await expect(phone.heading('Nothing to show yet')).toBeVisible();
  await phone.tap('Load more');
  await expect(phone.card('Before the spam')).toBeVisible();
});

test('a discussion takes comments, replies, mentions, edits and deletions', async ({
  phoneOf,
}) => {
  const [ada, ben, cy] = await members('Ada', 'Ben', 'Cy');
  await ben.follow(ada.id);
  const [adas, bens] = await Promise.all([phoneOf(ada), phoneOf(ben)]);
  const comment = async (phone, words) => {
    await phone.fill({ 'Add a comment': words });
    await phone.tap('Send');
  };

  await adas.tap('New post');
  await adas.choose('Discussion');
  await adas.tap('Publish');
  await expect(adas.alert('a title')).toBeVisible();
  await adas.fill({ Title: 'Benches?', Text: 'Where should they go' });
  await adas.tap('Publish');

  await bens.tap(/0 replies/i);
  await comment(bens, `By the pond, says @${cy.handle}`);
  await adas.tap(/1 reply/i);
  await adas.tap('Reply');
  await comment(adas, 'Good spot');
  await expect(bens.card('Good spot')).toBeVisible();
  await expect(bens.button('Comment, 2 comments')).toBeVisible();
  await expect
    .poll(() => storedWhere('notifications', 'userId', ben.id))
    .toMatchObject([{ type: 'reply' }]);
  await expect
    .poll(() => storedWhere('notifications', 'userId', cy.id))
    .toMatchObject([{ type: 'mention' }]);

  await adas.tap('Comment options', adas.card('Good spot'));
  await adas.tap('Edit');
  await adas.fill({ Comment: 'Great spot' });
  await adas.tap('Save');
  await expect(bens.card('Great spot')).toContainText('edited');
  await bens.tap('Comment options', bens.card('By the pond'));
  await bens.tap('Delete comment');
  await bens.tap('Delete');
  await expect(adas.text('This comment is no longer available')).toBeVisible();
  await expect(adas.button('Comment, 1 comment')).toBeVisible();

  await adas.tap('Post options');
  await adas.tap('Edit');
  await adas.fill({ Text: 'Where should the new ones go?' });
  await adas.tap('Save');
  await expect(bens.card('the new ones')).toContainText('edited');
  await adas.tap('Post options');
  await adas.tap('Delete post');
  await adas.tap('Delete');
  await expect(bens.heading('This post is no longer available')).toBeVisible();
});

test('text stays text: links, handles, direction, folding, and a malformed neighbour', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  const [broken] = await postsFor(
    ben,
    ada,
    'Broken',
    `${'A line\n'.repeat(12)}The end`,
    '123 مرحبا',
    `<b>example.com’s</b> menu, by @${ada.handle}`,
  );
  await db.doc(`posts/${broken}`).update({ likeCount: 'many' });
  const phone = await phoneOf(ben);

  await expect(phone.card('<b>example.com’s</b>').getByRole('link')).toHaveText(
    ['example.com', `@${ada.handle}`],
  );
  await expect(phone.text('123 مرحبا')).toHaveCSS('direction', 'rtl');
  await expect(phone.page.getByRole('article')).toHaveCount(3);
  const height = async () => (await phone.card('A line').boundingBox()).height;
  const folded = await height();
  await phone.tap('Show more');
  await expect.poll(height).toBeGreaterThan(folded + 50);

  await phone.page.getByRole('link', { name: `@${ada.handle}` }).click();
  await expect(phone.heading('Ada')).toBeVisible();
});

test('a post past the limit is refused and kept, and 2,000 emoji go through', async ({
  phoneOf,
}) => {
  const ada = await member('Ada');
  const phone = await phoneOf(ada);
  await phone.publish('a'.repeat(2001));
  await expect(phone.alert('at most 2,000')).toBeVisible();

  await phone.page.reload();
  await phone.tap('New post');
  await expect(phone.field('Text')).toHaveValue('a'.repeat(2001));
  await phone.fill({ Text: '👨‍👩‍👧‍👦'.repeat(2000) });
  await expect(phone.text('2,000 / 2,000')).toBeVisible();
  await phone.tap('Publish');
  await expect
    .poll(() => storedWhere('posts', 'authorId', ada.id))
    .toMatchObject([{ text: '👨‍👩‍👧‍👦'.repeat(2000) }]);
});

test('members are found, followed and unfollowed, and a new name shows everywhere', async ({
  phoneOf,
}) => {
  const surname = unique('l');
  const [zoe, ben] = await members(`Zoë ${surname}`, 'Ben');
  await zoe.post('From the allotment');
  const [zoes, bens] = await Promise.all([phoneOf(zoe), phoneOf(ben)]);

  await bens.tap('Search');
  await bens.fill({ 'Name or handle': ` ZOE ${surname}` });
  await bens.tap(new RegExp(`@${zoe.handle}`));
  await bens.tap(`Follow ${zoe.name}`);
  await bens.tap('1 follower');
  await expect(bens.button(new RegExp(`@${ben.handle}`))).toBeVisible();
  await bens.page.reload();
  await expect(bens.card('From the allotment')).toContainText(zoe.name);

  await zoes.tap('My profile');
  await zoes.tap('Edit profile');
  await zoes.fill({ 'Display name': 'Zo' });
  await zoes.tap('Save');
  await bens.tap(/^Zo @/);
  await bens.tap('Unfollow Zo');
  await bens.tap('Back');
  await expect(bens.heading('Your feed is quiet')).toBeVisible();
  await expect
    .poll(() => storedWhere(`users/${ben.id}/timeline`, 'authorId', zoe.id))
    .toEqual([]);
});
