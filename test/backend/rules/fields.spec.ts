import { limits } from '@porchlight/domain/limits';
import { fitsLimit } from '@porchlight/domain/text';
import { changeOf } from '../../../mobile/src/api/writes';
import { approvedPlace } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { each, expectRules } from '../support/phones';
import { clip, photo, plan, video, writes } from '../support/samples';

const misfits = {
  'a huge text': 'a'.repeat(5000),
  'a huge number': 1e18,
  'a list': ['a'],
};
const hasParts = value => Array.isArray(value) || value?.constructor === Object;

/** Each way to spoil one part of a value, at any depth, with a name for it. */
function spoiled(whole, name) {
  const replace = (key, part) =>
    Array.isArray(whole)
      ? whole.with(Number(key), part)
      : { ...whole, [key]: part };
  const variants = Object.entries(whole).flatMap(([key, part]) =>
    [
      ...Object.entries(misfits).map(([misfit, value]) => [
        `${name}.${key} as ${misfit}`,
        value,
      ]),
      ...(hasParts(part) ? spoiled(part, `${name}.${key}`) : []),
    ]
      // Firestore itself has no lists of lists.
      .filter(([, value]) => !(Array.isArray(whole) && Array.isArray(value)))
      .map(([label, value]) => [label, replace(key, value)]),
  );
  return Array.isArray(whole)
    ? variants
    : [...variants, [`${name}.unknown`, replace('unknown', 1)]];
}

const legalWrites = {
  'photo post': ({ ada }) => [writes.post(ada, { kind: 'photo' }), photo()],
  'voice post': ({ ada }) => [writes.post(ada, { kind: 'voice_take' }), clip()],
  'meetup edit': async ({ ada, mod }) => {
    const placeId = await approvedPlace(ada, mod);
    return [
      writes.editMeetup(
        await ada.write(writes.meetup(ada, plan(placeId))),
        plan(placeId),
      ),
    ];
  },
  comment: async ({ ada }) => [writes.comment(ada, await ada.post('Hello'))],
  'comment edit': async ({ ada }) => [
    writes.editComment(await ada.comment(await ada.post('Hello'), 'Nice')),
  ],
  'video story': ({ ada }) => [writes.story(ada), video()],
  'story view': async ({ mod }) => [writes.viewStory(await mod.story(photo()))],
  message: ({ ada, mod }) => [writes.message(ada, mod)],
  'read marker': ({ mod }) => [writes.readMessages(mod.id)],
  'notification marker': () => [writes.readNotifications()],
  like: async ({ mod }) => [writes.like(await mod.post('Hello'))],
  'meetup answer': async ({ mod }) => [
    writes.rsvp(await mod.write(writes.meetup(mod, plan('cafe')))),
  ],
  follow: ({ mod }) => [writes.follow(mod.id)],
  block: ({ mod }) => [writes.block(mod.id)],
  profile: () => [writes.profile(), photo()],
  place: () => [writes.place()],
  report: ({ mod }) => [writes.report('user', mod.id)],
};

for (const [name, prepare] of Object.entries(legalWrites)) {
  test(`a ${name} needs a budget step and a fitting value in every field`, async ({
    ada,
    mod,
  }) => {
    const [write, ...media] = await prepare({ ada, mod });
    const change = changeOf(write, ada.id, media);
    await expectRules({
      allows: { [name]: () => ada.phone.send(change) },
      denies: {
        'no budget step': () => ada.phone.sendBare(change),
        ...each(Object.fromEntries(spoiled(change.fields, name)), fields =>
          ada.phone.send({ ...change, fields }),
        ),
      },
    });
  });
}

test('each text takes its limit in emoji, and not one letter more', async ({
  ada,
  ben,
}) => {
  const postId = await ada.post('Hello');
  const texts = {
    displayName: displayName => writes.profile({ displayName }),
    bio: bio => writes.profile({ bio }),
    postText: text => writes.post(ada, { text }),
    postTitle: title => writes.post(ada, { kind: 'discussion', title }),
    comment: text => writes.comment(ada, postId, { text }),
    message: text => writes.message(ada, ben, { text }),
    placeName: name => writes.place({ name }),
    placeDescription: description => writes.place({ description }),
    reportNote: async note =>
      writes.report('post', await ben.post('Hello'), { note }),
  };
  for (const [name, writeOf] of Object.entries(texts)) {
    const limit = limits[name];
    const fitting = {
      [`${name} of flags`]: '🏳️‍🌈'.repeat(limit),
      [`${name} of letters`]: 'a'.repeat(limit),
    };
    const tooLong = {
      [`${name} of letters`]: 'a'.repeat(limit + 1),
      [`${name} of line breaks`]: `a${'\n'.repeat(limit)}a`,
      [`${name} of accents`]: `a${'\u0301'.repeat(limit * 16)}`,
    };
    const send = async text => ada.phone.write(await writeOf(text));
    await expectRules({
      allows: each(fitting, send),
      denies: each(tooLong, send),
    });
    const inApp = [fitting, tooLong]
      .flatMap(Object.values)
      .map(text => fitsLimit(text, limit));
    expect(inApp, name).toEqual([true, true, false, false, false]);
  }
});
