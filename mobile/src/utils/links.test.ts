import { newOwnedId } from '@porchlight/domain/ids';
import { destinationOf, linkTo, parseLink } from './links';

const id = newOwnedId('U'.repeat(28));

test.each([
  ['invite', null],
  ['post', { name: 'Post', params: { postId: id } }],
  ['meetup', { name: 'Post', params: { postId: id } }],
  ['profile', { name: 'Profile', params: { memberId: id } }],
  ['room', { name: 'Room', params: { roomId: id } }],
])('a copied %s link opens what it was made for', (kind, destination) => {
  const link = parseLink(linkTo({ kind, id }));

  expect(link).toEqual({ kind, id });
  expect(destinationOf(link)).toEqual(destination);
});

test.each([
  ' porchlight://post/Ben_p1\n',
  'Porchlight://POST/Ben_p1',
  'porchlight://post/Ben_p1/',
  'porchlight://post/Ben_p1?utm_source=chat#top',
])('%j survives the app that passed it on', url => {
  expect(parseLink(url)).toEqual({ kind: 'post', id: 'Ben_p1' });
});

test.each([
  '',
  'porchlight://post/',
  'porchlight://moderation/queue',
  'porchlight://constructor/x',
  'porchlight://post/ben_p/thread',
  'porchlight://post/../access',
  'porchlight://post/ben%2Fp',
  'porchlight://post/__name__',
  `porchlight://post/${'a'.repeat(151)}`,
  'https://example.com/porchlight://post/ben_p',
])('%j leads nowhere', url => {
  expect(parseLink(url)).toBeNull();
});
