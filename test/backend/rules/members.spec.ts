import { pairId } from '@porchlight/domain/ids';
import { HOUR, limits } from '@porchlight/domain/limits';
import {
  blockList,
  ownFollows,
  followTable,
  inviteList,
  profileChanges,
} from '../../../mobile/src/api/members';
import {
  notificationList,
  unreadNotifications,
} from '../../../mobile/src/api/notifications';
import { dueDiscards } from '../../../mobile/src/api/discards';
import { changeOf } from '../../../mobile/src/api/writes';
import { changeOf } from '../../../mobile/src/api/writes';
import { expect, test } from '../support/fixtures';
import { each, expectRules } from '../support/phones';
import { photo, times, writes } from '../support/samples';
import { patch } from '../support/stored';

test('a member edits their name, bio and avatar, and nothing else', async ({
  ada,
  mod,
}) => {
  await expectRules({
    allows: {
      edit: () => ada.phone.write(writes.profile(), [photo()]),
      'removing the avatar': () =>
        ada.phone.write({ ...writes.profile(), removesAvatar: true }),
      'watching for changes': () => ada.phone.read(profileChanges(0)),
    },
    denies: {
      ...each(
        {
          role: { role: 'moderator' },
          status: { status: 'suspended' },
          review: { underReview: true },
          handle: { handle: 'queen' },
          count: { followerCount: 1000 },
          'no name': { displayName: ' ' },
        },
        fields => ada.phone.alter(writes.profile(), fields),
      ),
      'a moderator’s edit': () =>
        mod.phone.send(changeOf(writes.profile(), ada.id, [])),
      deleting: () => ada.phone.send({ path: `users/${ada.id}` }),
    },
  });
});

test('email, birth date, codes, blocks and notifications are private, even from moderators', async ({
  ada,
  mod,
}) => {
  const [code] = await ada.phone.list(inviteList(ada.id));
  const readsBy = ({ phone }) => ({
    ...each(
      {
        account: `accounts/${ada.id}`,
        access: `access/${ada.id}`,
        budget: `budgets/${ada.id}`,
        receipt: `users/${ada.id}/receipts/any`,
        code: `inviteCodes/${code.id}`,
        discards: dueDiscards(ada.id),
      },
      phone.read,
    ),
    ...each(
      {
        codes: inviteList(ada.id),
        blocks: blockList(ada.id),
        notifications: notificationList(ada.id),
        badge: unreadNotifications(ada.id),
      },
      phone.list,
    ),
  });
  await expectRules({ allows: readsBy(ada), denies: readsBy(mod) });
  expect(JSON.stringify(await mod.phone.read(`users/${ada.id}`))).not.toMatch(
    /@|1990-05-17|invitedBy/,
  );
});

test('a follow belongs to the follower', async ({ ada, ben, cleo, mod }) => {
  await ben.follow(ada.id);
  await patch(`access/${ada.id}`, { hidden: [cleo.id] });
  await patch(`users/${mod.id}`, { status: 'suspended' });
  const follow = id => ada.phone.write(writes.follow(id));
  await expectRules({
    allows: {
      follow: () => follow(ben.id),
      'one follow': () =>
        ada.phone.read(followTable.path(pairId(ada.id, ben.id))),
      'own follows': () =>
        ada.phone.read(followTable.batch([pairId(ada.id, ben.id)])),
      following: () => ada.phone.list(ownFollows(ada.id)),
      unfollow: () => ada.phone.write(writes.follow(ben.id, false)),
    },
    denies: {
      ...each(
        {
          oneself: ada.id,
          nobody: 'nobody',
          blocked: cleo.id,
          suspended: mod.id,
        },
        follow,
      ),
      'in another’s name': () =>
        ada.phone.send(changeOf(writes.follow(ben.id), cleo.id, [])),
      'dropping a follower': () =>
        ada.phone.send({ path: followTable.path(pairId(ben.id, ada.id)) }),
      'another’s follows': () => ada.phone.list(ownFollows(ben.id)),
      'anyone’s followers': () =>
        ada.phone.read({
          collection: 'follows',
          where: [['followeeId', '==', ben.id]],
        }),
    },
  });
});

test('a block belongs to the blocker, and the blocked member cannot read it', async ({
  ada,
  ben,
  cleo,
  triggers,
}) => {
  await ada.write(writes.block(ben.id));
  await triggers.settle();
  await patch(`access/${cleo.id}`, { hidden: times(limits.blocks, String) });
  const path = `blocks/${pairId(ada.id, ben.id)}`;
  await expectRules({
    allows: {
      read: () => ada.phone.read(path),
      'blocking back': () => ben.phone.write(writes.block(ada.id)),
      unblock: () => ada.phone.write(writes.block(ben.id, false)),
    },
    denies: {
      'their read': () => ben.phone.read(path),
      'their search': () =>
        ben.phone.read({
          collection: 'blocks',
          where: [['blockedId', '==', ben.id]],
        }),
      'their unblock': () => ben.phone.send({ path }),
      oneself: () => ada.phone.write(writes.block(ada.id)),
      nobody: () => ada.phone.write(writes.block('nobody')),
      'past the limit': () => cleo.phone.write(writes.block(ada.id)),
    },
  });
});

test('a member marks their own notifications as read, up to now', async ({
  ada,
  ben,
}) => {
  await expectRules({
    allows: { own: () => ada.phone.write(writes.readNotifications()) },
    denies: {
      'the future': () =>
        ada.phone.write(writes.readNotifications(Date.now() + HOUR)),
      'another’s': () =>
        ben.phone.send(changeOf(writes.readNotifications(), ada.id, [])),
    },
  });
});

test('files held as evidence stay off their owner’s list to remove', async ({
  ada,
}) => {
  const { collection } = dueDiscards(ada.id);
  await patch(`${collection}/due`, { urls: [], heldFor: null });
  await patch(`${collection}/held`, { urls: [], heldFor: 'case' });
  const attemptsOn = path => ({
    read: () => ada.phone.read(path),
    close: () => ada.phone.sendBare({ path }),
  });
  await expectRules({
    allows: attemptsOn(`${collection}/due`),
    denies: attemptsOn(`${collection}/held`),
  });
});

test('only a follower asks for earlier posts, and it changes nothing else', async ({
  ada,
  ben,
  cleo,
}) => {
  await ada.follow(ben.id);
  const request = writes.askForEarlierPosts(ben.id);
  const asAda = changeOf(request, ada.id, []);
  await expectRules({
    allows: { 'the follower': () => ada.phone.write(request) },
    denies: {
      'without following': () => cleo.phone.write(request),
      'for another': () => cleo.phone.send(asAda),
      'outside the budget': () => ada.phone.sendBare(asAda),
      'a text': () => ada.phone.alter(request, { askedForMoreAt: 'a' }),
      'another followee': () =>
        ada.phone.alter(request, { followeeId: cleo.id }),
    },
  });
});
