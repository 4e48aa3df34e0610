import { openRoom, outcomeOf } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { photo, writes } from '../support/samples';
import { all, newsFor, stored } from '../support/stored';

test('a block parts two members both ways, and tells nobody', async ({
  ada,
  ben,
  triggers,
}) => {
  const sides = [
    [ada, ben],
    [ben, ada],
  ];
  for (const [one, other] of sides) {
    await one.follow(other.id);
    await one.comment(await other.post('Hello'), 'Nice');
    await one.story(photo());
    await one.message(other.id, 'hi');
    await openRoom(one, other);
  }
  await triggers.settle();
  await ada.write(writes.block(ben.id));
  await triggers.settle();

  for (const [one, other] of sides) {
    const path = `users/${one.id}`;
    const [room] = await all('rooms', { hostId: one.id });
    expect(await stored(path)).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
    expect(await all(`${path}/timeline`)).toMatchObject([{ authorId: one.id }]);
    expect(await all(`${path}/rings`)).toMatchObject([{ authorId: one.id }]);
    expect(await all(`${path}/inbox`)).toEqual([]);
    expect(await newsFor(one)).toEqual([]);
    expect(Object.keys(room.seats)).toEqual([one.id]);
    expect(
      await outcomeOf(
        other.call('joinRoom', { roomId: room.id, seat: 'again' }),
      ),
    ).toBe('gone');
  }
});

test('no mention crosses a block, or leads to a blocked member’s post', async ({
  ada,
  ben,
  cleo,
  triggers,
}) => {
  await ada.write(writes.block(ben.id));
  await triggers.settle();
  await cleo.comment(await ben.post('Hello @ada'), 'Look, @ada');
  await triggers.settle();
  expect(await newsFor(ada)).toEqual([]);
});

test('two who blocked each other stay parted until both undo it', async ({
  ada,
  ben,
  triggers,
}) => {
  await ben.message(ada.id, 'hi');
  for (const [member, other, on, parted] of [
    [ada, ben, true, true],
    [ben, ada, true, true],
    [ada, ben, false, true],
    [ben, ada, false, false],
  ]) {
    await member.write(writes.block(other.id, on));
    await triggers.settle();
    expect((await stored(`access/${ada.id}`)).hidden).toEqual(
      parted ? [ben.id] : [],
    );
    expect(await all(`users/${ada.id}/inbox`)).toHaveLength(parted ? 0 : 1);
  }
});
