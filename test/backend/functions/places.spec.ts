import { DAY } from '@porchlight/domain/limits';
import { approvedPlace, outcomeOf, decide, report } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { cafe, plan, writes } from '../support/samples';
import { all, idsIn, newsFor, newsTypesFor, stored } from '../support/stored';
import { deliver } from '../support/triggers';

test('a place is approved once, and its submitter is told', async ({
  ada,
  mod,
}) => {
  const placeId = await approvedPlace(ada, mod);
  const review = fields =>
    outcomeOf(mod.call('approvePlace', { placeId, ...fields }));
  expect(await review({})).toBe('done');
  expect(await review({ approve: false, reason: 'No' })).toBe('alreadyDecided');
  expect(await review({ placeId: 'nowhere' })).toBe('gone');
  expect(await all('places')).toMatchObject([{ status: 'approved' }]);
  expect(await newsTypesFor(ada)).toEqual(['place_approved']);
  expect(await all('moderationLog')).toHaveLength(1);
});

test('a rejection needs a reason, which the submitter reads', async ({
  ada,
  mod,
}) => {
  const rejection = { placeId: await ada.suggest(cafe), approve: false };
  expect(await outcomeOf(mod.call('approvePlace', rejection))).toBe(
    'reasonNeeded',
  );
  await mod.call('approvePlace', { ...rejection, reason: 'A private home' });
  expect(await newsFor(ada)).toMatchObject([
    { type: 'place_rejected', detail: 'Corner Café: A private home' },
  ]);
});

test('a correction and a withdrawal each leave a change for phones to find', async ({
  ada,
  mod,
}) => {
  const placeId = await approvedPlace(ada, mod);
  const before = await stored(`places/${placeId}`);
  await mod.call('correctPlace', { ...cafe, placeId, name: 'Corner Bakery' });
  const corrected = await stored(`places/${placeId}`);
  expect(corrected).toMatchObject({
    name: 'Corner Bakery',
    status: 'approved',
  });
  expect(corrected.updatedAt).toBeGreaterThan(before.updatedAt);

  await mod.call('withdrawPlace', { placeId, reason: 'Closed' });
  expect(await idsIn('places', { status: 'approved' })).toEqual([]);
  expect(await idsIn('withdrawnPlaces')).toEqual([placeId]);
});

const meetup = plan('cafe');
const changes = {
  reworded: {
    write: id => writes.editMeetup(id, meetup),
    news: [],
    isListed: true,
  },
  moved: {
    write: id =>
      writes.editMeetup(id, { ...meetup, startsAt: meetup.startsAt + DAY }),
    news: ['meetup_changed'],
    isListed: true,
  },
  cancelled: {
    write: id => writes.editMeetup(id, { ...meetup, cancelled: true }),
    news: ['meetup_cancelled'],
    isListed: false,
  },
  deleted: {
    write: id => writes.delete('post', id),
    news: ['meetup_cancelled'],
    isListed: false,
  },
};

for (const [name, { write, news, isListed }] of Object.entries(changes)) {
  test(`when a meetup is ${name}, those going hear ${news[0] ?? 'nothing'}`, async ({
    ada,
    ben,
    cleo,
    triggers,
  }) => {
    const id = await ada.write(writes.meetup(ada, meetup));
    await Promise.all([ada, ben, cleo].map(member => member.rsvp(id)));
    await cleo.rsvp(id, false);
    await triggers.settle();
    await ada.write(write(id));
    const [event] = await triggers.take();
    await deliver(event);
    await deliver(event);
    expect(await Promise.all([ada, ben, cleo].map(newsTypesFor))).toEqual([
      [],
      news,
      [],
    ]);
    expect(await idsIn('meetups')).toEqual(isListed ? [id] : []);
  });
}

test('when a moderator removes a meetup, those going hear that it is off', async ({
  ada,
  ben,
  mod,
  triggers,
}) => {
  const id = await ada.write(writes.meetup(ada, meetup));
  await ben.rsvp(id);
  await triggers.settle();
  await decide(mod, await report(mod, 'post', id), 'remove');
  await triggers.settle();
  expect(await newsTypesFor(ben)).toEqual(['meetup_cancelled']);
});

test('a meetup that is moved again renews its one notification', async ({
  ada,
  ben,
  triggers,
}) => {
  const id = await ada.write(writes.meetup(ada, meetup));
  await ben.rsvp(id);
  await triggers.settle();
  for (const days of [1, 2]) {
    await ada.write(
      writes.editMeetup(id, {
        ...meetup,
        startsAt: meetup.startsAt + days * DAY,
      }),
    );
    await triggers.settle();
    expect(await newsFor(ben)).toMatchObject([{ read: false }]);
    await ben.write(writes.readNotifications());
    await triggers.settle();
    expect(await newsFor(ben)).toMatchObject([{ read: true }]);
  }
});
