import { newOwnedId } from '@porchlight/domain/ids';
import { cafe, photo, writes } from './samples';

/** The code of a call's refusal, or "done". */
export const outcomeOf = call =>
  call.then(
    () => 'done',
    error => error.details?.refusal ?? Promise.reject(error),
  );

/** How often each outcome came of calls made at once. */
export async function tally(calls) {
  const counts = {};
  for (const outcome of await Promise.all(calls.map(outcomeOf))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export async function openRoom(host, ...guests) {
  const roomId = newOwnedId(host.id);
  await host.call('startRoom', { roomId, title: 'Original' });
  for (const member of [host, ...guests]) {
    await member.call('joinRoom', { roomId, seat: 'seat' });
  }
  return roomId;
}

export async function approvedPlace(member, moderator) {
  const placeId = await member.suggest(cafe);
  await moderator.call('approvePlace', { placeId });
  return placeId;
}

export async function report(reporter, targetType, targetId, fields?) {
  await reporter.write(writes.report(targetType, targetId, fields));
  return [reporter.id, targetId, targetType].join('_');
}

export const decide = (moderator, reportId, action) =>
  moderator.call('moderate', { reportId, action, reason: 'Broke the rules' });

export const suspend = async (moderator, member) =>
  decide(moderator, await report(moderator, 'user', member.id), 'suspend');

/** Makes one reportable thing of each type, which `reader` can see, and gives its id. */
export const publish = {
  post: author => author.post('Original', { media: [photo('original')] }),
  comment: async (author, reader) =>
    author.comment(await reader.post('Hello'), 'Original'),
  story: author => author.story(photo('original')),
  message: (author, reader) =>
    author.message(reader.id, 'Original', { media: [photo('original')] }),
  room: author => openRoom(author),
  user: async author => author.id,
};
