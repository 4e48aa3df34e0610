import { approvedPlace, decide, openRoom, report } from './acts';
import { cafe, photo, plan, writes } from './samples';
import { patch } from './stored';

/** Has Ada do, and be the object of, everything that leaves a document behind. */
export async function liveALittle({ ada, ben, cleo, mod, triggers }) {
  const placeId = await approvedPlace(ada, mod);
  await ada.suggest(cafe);
  await mod.call('withdrawPlace', {
    placeId: await approvedPlace(ada, mod),
    reason: 'Closed',
  });
  await ada.phone.write(writes.profile({ displayName: 'Ada Lovelace' }), [
    photo('avatar'),
  ]);
  for (const [one, other] of [
    [ada, ben],
    [ben, ada],
  ]) {
    const postId = await one.post('Hello @cleo', { media: [photo()] });
    await other.follow(one.id);
    await other.like(postId);
    await one.comment(postId, 'Thanks', {
      parentId: await other.comment(postId, 'Look, @mod'),
    });
    await other.rsvp(await one.write(writes.meetup(one, plan(placeId))));
    await other.write(writes.viewStory(await one.story(photo())));
    await one.message(other.id, 'hi', { media: [photo()] });
    await other.message(mod.id, '', { sharedPostId: postId });
    await other.write(writes.readMessages(one.id));
    await one.write(writes.readNotifications());
    const roomId = await openRoom(one, other);
    await patch(`rooms/${roomId}/signals/${one.id}_${other.id}`, {
      from: one.id,
      to: other.id,
    });
    await patch(`rooms/${roomId}/reactions/${other.id}`, { reaction: 'love' });
    await report(other, 'post', postId);
  }
  await decide(
    mod,
    await report(ben, 'post', await ada.post('Spam')),
    'remove',
  );
  const regretted = await ada.post('', { media: [photo()] });
  await triggers.settle();
  await ada.write(writes.delete('post', regretted));
  await ada.write(writes.block(cleo.id));
  await cleo.write(writes.block(ada.id));
  await triggers.settle();
}
