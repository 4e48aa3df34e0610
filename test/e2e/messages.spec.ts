import { conversationIdOf } from '@porchlight/domain/ids';
import { members, postsFor, storedWhere } from '../support/community';
import { expect, test } from '../support/fixtures';

async function send(phone, words) {
  await phone.fill({ Message: words });
  await phone.tap('Send');
}

async function openConversation(phone, name) {
  await phone.tab('Messages').click();
  await phone.tap(new RegExp(`^${name}[.,]`));
}

const sentBy = async (sender, peer) =>
  (
    await storedWhere(
      `conversations/${conversationIdOf(sender.id, peer.id)}/messages`,
      'senderId',
      sender.id,
    )
  ).map(({ text }) => text);

test('acceptance 11: a message sent in airplane mode is queued, then delivered and read', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  const [adas, bens] = await Promise.all([phoneOf(ada), phoneOf(ben)]);
  await adas.openLink('profile', ben.id);
  await adas.button('Message').waitFor();

  await adas.setAirplaneMode(true);
  await adas.tap('Message');
  await send(adas, 'On the train');
  await expect(adas.card('On the train')).toContainText('Queued');
  await expect(adas.offlineBanner).toBeVisible();
  expect(await sentBy(ada, ben)).toEqual([]);

  await adas.setAirplaneMode(false);
  await expect(adas.button(/^Sent,/)).toBeVisible();
  await expect(bens.tab('Messages, 1 new')).toBeVisible();
  await openConversation(bens, 'Ada');
  await expect(bens.card('On the train')).toBeVisible();
  await expect(adas.button(/^Read,/)).toBeVisible();
  await bens.tap('Back');
  await expect(bens.tab('Messages')).toHaveAccessibleName('Messages');
});

test('messages, drafts and the queue are all there after a restart without Firebase', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  await ben.message(ada.id, 'Which platform?');
  const phone = await phoneOf(ada);
  await openConversation(phone, 'Ben');
  await expect.poll(phone.stored).toContain('sharedPostId');
  await phone.setFirebaseReachable(false);
  await send(phone, 'Platform two');
  await phone.fill({ Message: 'And bring' });
  await expect.poll(phone.stored).toContain('And bring');

  await phone.page.reload();
  await phone.tab('Messages').click();
  await phone.tap(/^Ben\. Queued: Platform two/);
  await expect(phone.page.getByRole('article')).toHaveText([
    /Which platform/,
    /Platform twoQueued/,
  ]);
  await expect(phone.field('Message')).toHaveValue('And bring');

  await phone.setFirebaseReachable(true);
  await expect(phone.button(/^Sent,/)).toBeVisible({ timeout: 60000 });
  expect(await sentBy(ada, ben)).toEqual(['Platform two']);
});

test('posts and photos are shared, copied and deleted', async ({ phoneOf }) => {
  const [ada, ben, cy] = await members('Ada', 'Ben', 'Cy');
  const [postId] = await postsFor(ada, cy, 'Fair on Saturday');
  const [adas, bens] = await Promise.all([phoneOf(ada), phoneOf(ben)]);

  await adas.tap('Share in a message');
  await adas.fill({ 'Name or handle': ben.handle });
  await adas.tap(new RegExp(`@${ben.handle}`));
  await adas.tap('Open');
  await openConversation(bens, 'Ada');
  await expect(bens.button('Post by Cy: Fair on Saturday')).toBeVisible();
  await cy.write({
    act: 'editPost',
    id: postId,
    wording: { text: 'Fair on Sunday' },
  });
  await expect(bens.button('Post by Cy: Fair on Sunday')).toBeVisible();
  await cy.write({ act: 'block', id: ben.id, on: true, name: 'Ben' });
  await expect(bens.text('This post is no longer available')).toBeVisible();
  await expect(adas.button('Post by Cy: Fair on Sunday')).toBeVisible();

  await adas.pickFiles('Add photos', 'sideways-with-gps.jpg');
  await adas.button(/^Remove photo/).waitFor();
  await send(adas, 'Last year’s');
  await expect(bens.card('Last year’s').locator('img').last()).toHaveJSProperty(
    'complete',
    true,
  );
  await bens.tap(/Message options/, bens.card('Last year’s'));
  await bens.tap('Copy text');
  await expect
    .poll(() => bens.page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Last year’s');

  await adas.tap(/Message options/, adas.card('Last year’s'));
  await adas.tap('Delete message');
  await adas.tap('Delete');
  await expect(bens.card('Last year’s')).toBeHidden();
});

test('a conversation opens at its end, pages back, and follows only near the end', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  for (let index = 0; index < 36; index++) {
    await ben.message(ada.id, `Line ${index}.`, {
      at: new Date(Date.now() - (36 - index) * 3600000),
    });
  }
  const phone = await phoneOf(ada);
  await openConversation(phone, 'Ben');
  await expect(phone.card('Line 35.')).toBeInViewport();
  await ben.message(ada.id, 'Followed');
  await expect(phone.card('Followed')).toBeInViewport({ ratio: 0.9 });

  await phone.page.mouse.move(200, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, -900);
    await expect(phone.card('Line 0.')).toBeInViewport({ timeout: 400 });
  }).toPass({ intervals: [0] });
  await ben.message(ada.id, 'Waiting below');
  await expect(phone.button('New messages')).toBeVisible();
  await expect(phone.card('Line 0.')).toBeInViewport();
  await phone.tap('New messages');
  await expect(phone.card('Waiting below')).toBeInViewport();
});
