import AxeBuilder from '@axe-core/playwright';
import { newOwnedId } from '@porchlight/domain/ids';
import { DAY } from '@porchlight/domain/limits';
import { db } from '../../backend/src/platform/firestore';
import { addInvitee, unusedCodeOf } from '../../dev/seed/actors';
import {
  aClip,
  aPhoto,
  aPlace,
  member,
  members,
  postsFor,
} from '../support/community';
import { expect, test } from '../support/fixtures';

const SMALLEST = { viewport: { width: 320, height: 568 } };
const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley the 3rd';

/** Checks what is on screen with axe, and that no control sticks out of the narrowest phone. */
const inspector = ({ page }) => {
  let count = 10;
  return async name => {
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }),
    ).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    await page.screenshot({
      path: test.info().outputPath(`${count++}-${name}.png`),
    });
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
      );
    const clipped = await page.getByRole('button').evaluateAll(buttons =>
      buttons
        .filter(button => {
          let scrolls = false;
          for (let box = button; box; box = box.parentElement) {
            const { overflowX, overflowY } = getComputedStyle(box);
            scrolls ||=
              (overflowX === 'auto' && overflowY === 'hidden') ||
              box.ariaLabel === 'Map of places';
          }
          return (
            !scrolls &&
            button.getBoundingClientRect().right > window.innerWidth + 1
          );
        })
        .map(button => `clipped: ${button.ariaLabel ?? button.textContent}`),
    );
    expect.soft([...findings, ...clipped], name).toEqual([]);
  };
};

/** Taps through to each named screen and inspects it. A step with no name is only passed through. */
async function tour(phone, steps) {
  const inspect = (phone.inspect ??= inspector(phone));
  for (const [go, name] of steps) {
    await (typeof go === 'function' ? go() : phone.tap(go));
    await (name && inspect(name));
  }
}

test('every screen on the way in is accessible', async ({ phoneOf }) => {
  const [unverified, verified, inviter] = await Promise.all([
    addInvitee(`u${Date.now()}`, false),
    addInvitee(`v${Date.now()}`),
    member('Iris'),
  ]);
  const phone = await phoneOf(null, SMALLEST);
  await tour(phone, [
    [() => phone.heading('Porchlight').waitFor(), 'welcome'],
    ['Create account'],
    ['Sign up', 'sign-up'],
    ['Read the rules', 'rules'],
    ['Close'],
    ['Back'],
    ['Sign in', 'sign-in'],
    ['Forgot password?', 'forgot'],
    [() => phone.launch()],
    [() => phone.signIn(unverified)],
    [() => phone.heading('Verify your email').waitFor(), 'verify'],
    ['Sign out'],
    [() => phone.signIn(verified)],
    [
      async () => phone.fill({ 'Invite code': await unusedCodeOf(inviter.id) }),
      'code',
    ],
    ['Join'],
    [
      () => phone.fill({ Handle: verified.handle, 'Display name': 'Vi' }),
      'setup',
    ],
    ['Enter Porchlight'],
    [() => phone.heading('People to follow').waitFor(), 'empty-feed'],
    [() => phone.tab('Messages').click(), 'empty-messages'],
    ['Notifications', 'empty-notifications'],
  ]);
});

async function busyPair() {
  const [reader, author] = await Promise.all([
    member(LONG_NAME, { moderator: true }),
    member(LONG_NAME, { bio: 'W'.repeat(160) }),
  ]);
  await db
    .doc(`users/${author.id}`)
    .update({ followingCount: 1234567, postCount: 98765 });
  return [reader, author];
}

test('posts, stories and messages are accessible with long names and large counts', async ({
  phoneOf,
}) => {
  const [reader, author] = await busyPair();
  await author.story(aPhoto());
  await author.follow(reader.id);
  const [photoPost, postId] = await postsFor(
    reader,
    author,
    { text: 'A photo', media: [aPhoto(), aPhoto()] },
    {
      kind: 'voice_bulletin',
      title: 'Roadworks',
      text: 'See example.com',
      media: [aClip()],
    },
  );
  await db
    .doc(`posts/${postId}`)
    .update({ likeCount: 123456, commentCount: 98765 });
  await reader.comment(postId, 'An answer', {
    parentId: await author.comment(postId, 'W'.repeat(60)),
  });
  await author.message(reader.id, 'Have you seen this?', {
    sharedPostId: photoPost,
  });
  const phone = await phoneOf(reader, SMALLEST);

  await tour(phone, [
    [() => phone.tap('Play'), 'feed'],
    ['Close player'],
    [/^Comment, 98K/],
    [() => phone.card('An answer').waitFor(), 'post'],
    ['Post options', 'menu'],
    ['Report post'],
    [() => phone.choose('Spam'), 'report'],
    ['Close'],
    ['Share in a message', 'share'],
    ['Close'],
    ['Post options'],
    [/^Block/],
    [() => phone.button('Not now').hover(), 'dialog'],
    ['Not now'],
    [
      () =>
        phone
          .button(/^Maximiliana/)
          .first()
          .click(),
      'profile',
    ],
    [/ followers?$/, 'followers'],
    [() => phone.launch()],
    ['New post'],
    [
      () =>
        phone.pickFiles(
          'Add photos',
          'sideways-with-gps.jpg',
          'sideways-with-gps.jpg',
        ),
    ],
    [() => phone.button('Remove photo 1').waitFor(), 'composer'],
    [() => phone.choose('Bulletin'), 'recorder'],
    ['Back'],
    ['Search', 'search'],
    ['Back'],
    [/^Notifications/, 'notifications'],
    ['Back'],
    [() => phone.tab('Messages').click(), 'messages'],
    [/Have you seen this/, 'conversation'],
    [() => phone.launch('?screenReader')],
    [() => phone.openGrid(), 'grid'],
    [/^Story by/, 'story'],
    ['Close stories'],
    ['New story', 'new-story'],
  ]);
});

test('rooms, places, moderation and settings are accessible with long names', async ({
  phoneOf,
}) => {
  const [reader, author] = await busyPair();
  const far = { lat: 51.35, lng: 0.1 };
  const placeId = await author.suggest(aPlace(LONG_NAME, far));
  await reader.call('approvePlace', { placeId });
  await author.suggest(aPlace(LONG_NAME, far));
  const meetup = { placeId, startsAt: Date.now() + 30 * DAY, cancelled: false };
  const meetupId = await author.post('', {
    kind: 'meetup',
    title: 'Picnic',
    meetup,
  });
  await reader.write({
    act: 'report',
    id: meetupId,
    targetType: 'post',
    reason: 'other',
    note: 'A note',
  });
  const roomId = newOwnedId(author.id);
  await author.call('startRoom', { roomId, title: LONG_NAME });
  const phone = await phoneOf(reader, SMALLEST);

  await tour(phone, [
    [() => phone.tab('Rooms').click(), 'rooms'],
    [() => phone.openLink('room', roomId)],
    [() => phone.button('Back').waitFor()],
    [`Join ${LONG_NAME}`],
    [() => phone.button('Raise hand').waitFor(), 'room'],
    [() => author.call('roomAction', { roomId, action: 'end' })],
    [() => phone.button('Done').waitFor(), 'room-ended'],
    ['Done'],
    [() => phone.openLink('meetup', meetupId)],
    [() => phone.card('Picnic').waitFor(), 'meetup'],
    ['0 going', 'going'],
    ['Back'],
    [/ at \d\d:\d\d/],
    [() => phone.button('Withdraw').waitFor(), 'place'],
    ['Plan a meetup here', 'plan'],
    ['Back', 'map'],
    [() => phone.choose('List'), 'list'],
    ['Suggest a place', 'suggest'],
    ['Back'],
    [/^My profile/, 'own-profile'],
    [/^Moderation/, 'queue'],
    [() => phone.choose('Places'), 'pending-places'],
    [() => phone.choose('Log'), 'log'],
    ['Back'],
    ['My invites', 'invites'],
    ['Back'],
    ['Edit profile', 'edit-profile'],
    ['Back'],
    ['Settings', 'settings'],
    ['Blocked members', 'blocked'],
    ['Back'],
    ['Change password', 'password'],
  ]);
});

test('each action of a post is reached in order, and a sheet holds the focus', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  await postsFor(ben, ada, 'Hello');
  const phone = await phoneOf(ben);
  const { keyboard } = phone.page;

  await phone.button(/^Ada @/).focus();
  for (const name of [
    'Post options',
    'Like, 0 likes',
    'Comment, 0 comments',
    'Share in a message',
  ]) {
    await keyboard.press('Tab');
    await expect(phone.button(name)).toBeFocused();
  }

  await phone.button('Post options').press('Enter');
  await phone.button('Report post').waitFor();
  for (let presses = 0; presses < 8; presses++) {
    await keyboard.press('Tab');
    await expect(phone.sheet.locator(':focus')).toHaveCount(1);
  }
  await keyboard.press('Escape');
  await expect(phone.button('Post options')).toBeFocused();
});
