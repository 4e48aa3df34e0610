import { DAY, MINUTE } from '@porchlight/domain/limits';
import type { DemoMembers } from './demoMembers';
import type { createDemoMedia } from './media/demoMedia';

export type DemoMedia = Awaited<ReturnType<typeof createDemoMedia>>;

export const ago = (minutes: number) => ({
  at: new Date(Date.now() - minutes * MINUTE),
});

/** Posts, comments, likes, messages and a report. */
export async function addDemoLife(
  members: DemoMembers,
  { photos, video, takes, bulletins }: DemoMedia,
  libraryId: string,
) {
  const { mina, yasmin, radio, market, tom, noor, bakery, garden } = members;
  const regulars = [mina, yasmin, radio, market, tom, bakery, garden];
  for (const [index, follower] of regulars.entries()) {
    for (const { id } of [mina, yasmin, tom].includes(follower)
      ? regulars
      : [yasmin]) {
      await (id !== follower.id &&
        follower.follow(id, true, ago(1500 + index * 400)));
    }
  }

  await yasmin.post('Eleven degrees and not a soul in the fast lane.', {
    media: [photos.lido],
    ...ago(4300),
  });
  await tom.post('Sunday’s long run, from the top.', {
    media: [photos.hills],
    ...ago(4000),
  });
  await market.post('Thank you for a wonderful fair.', {
    media: [photos.fireworks],
    ...ago(3600),
  });
  await yasmin.post('The long way home.', {
    media: [photos.bridge, photos.canal],
    ...ago(2900),
  });
  await mina.post('New shelves, same quiet.', {
    media: [photos.library],
    ...ago(2500),
  });
  await yasmin.post('First one of the day.', {
    media: [photos.coffee],
    ...ago(1900),
  });
  await radio.post('', {
    kind: 'voice_bulletin',
    title: 'Late hours at the library',
    media: bulletins.slice(1),
    ...ago(1600),
  });
  await tom.post('Rush hour on the canal.', {
    kind: 'video',
    media: [video],
    ...ago(1300),
  });
  await garden.post('Courgettes by the gate again. Please, take two.', {
    media: [photos.allotment],
    ...ago(700),
  });
  const bread = await bakery.post(
    'Out of the oven at seven. @yasmin, yours is behind the till.',
    { media: [photos.bread], ...ago(420) },
  );
  const meetup = await mina.post(
    'Bring one you loved and leave with one you haven’t read.',
    {
      kind: 'meetup',
      title: 'Winter book swap',
      meetup: {
        placeId: libraryId,
        startsAt: new Date(Date.now() + 9 * DAY).setHours(18, 30, 0, 0),
        cancelled: false,
      },
      ...ago(300),
    },
  );
  await tom.post('Car-free Sundays. Hear me out.', {
    kind: 'voice_take',
    media: takes,
    ...ago(200),
  });
  const discussion = await garden.post(
    'The council wants ideas by the end of the month.',
    {
      kind: 'discussion',
      title: 'What should go on the empty lot on Mill Lane?',
      ...ago(130),
    },
  );
  const bulletin = await radio.post('New lights from the lock to the bridge.', {
    kind: 'voice_bulletin',
    title: 'The canal path reopens on Friday',
    media: bulletins.slice(0, 1),
    ...ago(64),
  });
  const roof = await market.post(
    'The view from the roof, just before we opened.',
    {
      media: [photos.rooftops, photos.lanterns],
      ...ago(12),
    },
  );
  const ladder = await yasmin.post(
    'Could anyone lend me a tall ladder this weekend? Payment in cake.',
    ago(560),
  );

  for (const [index, postId] of [
    roof,
    bulletin,
    bread,
    ladder,
    discussion,
  ].entries()) {
    for (const fan of [tom, garden, mina, bakery, radio, yasmin].slice(
      0,
      6 - index,
    )) {
      await fan.like(postId, true, ago(10));
    }
  }
  await Promise.all([tom, garden, bakery].map(guest => guest.rsvp(meetup)));
  await tom.comment(ladder, 'I have one. Lemon drizzle, please.', ago(500));
  await yasmin.comment(roof, 'That sky! See you by the noodles.', ago(8));
  const orchard = await mina.comment(
    discussion,
    'An orchard. Slow, cheap, and everyone gets apples.',
    ago(110),
  );
  await garden.comment(discussion, 'I have six saplings that need a home.', {
    parentId: orchard,
    ...ago(95),
  });
  await tom.comment(
    discussion,
    'Somewhere for teenagers to be, with a roof and no entry fee.',
    ago(70),
  );

  await bakery.message(yasmin.id, 'One rye, put aside for you.', ago(400));
  await tom.message(yasmin.id, 'Are you coming tonight?', ago(9));
  await tom.message(yasmin.id, '', { sharedPostId: roof, ...ago(8) });
  await yasmin.message(tom.id, 'That settles it. Which entrance?', ago(6));
  await tom.message(
    yasmin.id,
    'The one by the canal. Look for the lanterns.',
    ago(5),
  );
  await garden.message(
    mina.id,
    'Could we put the seed swap on the library’s board?',
    ago(90),
  );

  const advert = await noor.post(
    'CHEAP SUNGLASSES!!! Three for the price of one, today only.',
    ago(45),
  );
  await tom.write(
    {
      act: 'report',
      id: advert,
      targetType: 'post',
      reason: 'spam',
      note: 'This doesn’t sound like her.',
    },
    ago(30),
  );
}
