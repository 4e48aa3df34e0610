import { newAddressedId, newOwnedId, randomId } from '@porchlight/domain/ids';
import { DAY } from '@porchlight/domain/limits';
import { changeOf } from '../../../mobile/src/api/writes';

export const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));
export const ago = milliseconds => new Date(Date.now() - milliseconds);

export const photo = (name = randomId()) => ({
  type: 'image',
  url: `media:${name}.jpg`,
  thumbUrl: `media:${name}-thumb.jpg`,
  width: 2048,
  height: 1536,
  tint: '#aa8844',
  alt: 'A porch at dusk',
});
export const video = (durationSec = 30) => ({
  type: 'video',
  url: 'media:film.mp4',
  thumbUrl: 'media:film-thumb.jpg',
  width: 1280,
  height: 720,
  tint: '#aa8844',
  durationSec,
});
export const clip = (durationSec = 30) => ({
  type: 'audio',
  url: 'media:take.m4a',
  waveform: 'az09'.repeat(16),
  durationSec,
});
export const cafe = {
  name: 'Corner Café',
  category: 'food',
  description: 'Good buns.',
  lat: 51.5,
  lng: -0.1,
};
export const plan = (placeId, fields = {}) => ({
  placeId,
  startsAt: Date.now() + DAY,
  cancelled: false,
  ...fields,
});

const mark =
  act =>
  (id, on = true) => ({ act, id, on, others: 0 });

/** What the app puts in its outbox. */
export const writes = {
  post: (author, fields = {}) => ({
    act: 'post',
    id: newOwnedId(author.id),
    post: { kind: 'text', title: '', text: 'Hello', meetup: null, ...fields },
  }),
  meetup: (host, meetup) =>
    writes.post(host, { kind: 'meetup', title: 'Buns', meetup }),
  editPost: (id, fields = {}) => ({
    act: 'editPost',
    id,
    wording: { title: '', text: 'Edited', meetup: null, ...fields },
  }),
  editMeetup: (id, meetup) => writes.editPost(id, { title: 'Buns', meetup }),
  comment: (author, postId, fields = {}) => ({
    act: 'comment',
    id: newAddressedId(author.id, postId),
    text: 'Nice',
    parentId: null,
    ...fields,
  }),
  editComment: (id, text = 'Edited') => ({ act: 'editComment', id, text }),
  story: author => ({ act: 'story', id: newOwnedId(author.id) }),
  viewStory: id => ({ act: 'viewStory', id }),
  message: (sender, peer, fields = {}) => ({
    act: 'message',
    id: newAddressedId(sender.id, peer.id),
    text: 'hi',
    sharedPostId: null,
    ...fields,
  }),
  delete: (targetType, id) => ({ act: 'delete', id, targetType }),
  like: mark('like'),
  rsvp: mark('rsvp'),
  follow: mark('follow'),
  askForEarlierPosts: id => ({ act: 'askForEarlierPosts', id }),
  block: (id, on = true) => ({ act: 'block', id, on, name: 'Someone' }),
  readMessages: (id, upTo = Date.now()) => ({ act: 'readMessages', id, upTo }),
  readNotifications: (upTo = Date.now()) => ({
    act: 'readNotifications',
    id: 'notifications',
    upTo,
  }),
  profile: (fields = {}) => ({
    act: 'profile',
    id: 'profile',
    profile: { displayName: 'New Name', bio: '', ...fields },
    removesAvatar: false,
  }),
  place: (fields = {}) => ({
    act: 'place',
    id: randomId(),
    place: { ...cafe, ...fields },
  }),
  report: (targetType, id, fields = {}) => ({
    act: 'report',
    id,
    targetType,
    reason: 'spam',
    note: '',
    ...fields,
  }),
};

/** The path and fields that a write would store. */
export function documentOf(write, memberId) {
  const { path, fields } = changeOf(write, memberId, [], new Date());
  return [path, fields];
}
