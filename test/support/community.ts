import { expect } from '@playwright/test';
import { copyFileSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { randomId } from '@porchlight/domain/ids';
import { db, matching } from '../../backend/src/platform/firestore';
import { addMember } from '../../dev/seed/actors';

export const unique = word => `${word}${randomId().slice(0, 6)}`.toLowerCase();

/** Tests share one community, so each brings members of its own. */
export const member = (name, extras = {}) =>
  addMember(name, {
    handle: unique(name.replace(/\W/g, '').slice(0, 14)),
    ...extras,
  });

export const members = (...names) =>
  Promise.all(names.map(name => member(name)));

export const moderator = () => member('Mod', { moderator: true });

export const stored = async documentPath =>
  (await db.doc(documentPath).get()).data();

export const storedWhere = async (collection, field, value) =>
  (await matching(collection, field, value).get()).docs.map(each =>
    each.data(),
  );

export const untilStored = documentPath =>
  expect.poll(() => stored(documentPath), { timeout: 60000 }).toBeDefined();

/** Resolves once the posts are in the reader's timeline. */
export async function postsFor(reader, author, ...posts) {
  await reader.follow(author.id);
  const ids = [];
  for (const post of posts) {
    ids.push(await author.post(post.text ?? post, post.text ? post : {}));
  }
  await untilStored(`users/${reader.id}/timeline/${ids.at(-1)}`);
  return ids;
}

const mediaPath = url =>
  path.join(process.env.PORCHLIGHT_MEDIA, path.basename(url));

export const mediaBytes = url => readFileSync(mediaPath(url));
export const isInStore = url => existsSync(mediaPath(url));

function inStore(file) {
  const url = `/media/${randomId()}${path.extname(file)}`;
  copyFileSync(path.join(import.meta.dirname, file), mediaPath(url));
  return url;
}

export const aPhoto = () => ({
  type: 'image',
  url: inStore('../samples/sideways-with-gps.jpg'),
  width: 300,
  height: 400,
});

export const aClip = () => ({
  type: 'audio',
  url: inStore('../../dev/seed/media/clips/take-high-street.m4a'),
  durationSec: 11,
  waveform: '5kz9'.repeat(16),
});

export const aPlace = (name, position = { lat: 51.52, lng: -0.11 }) => ({
  name,
  category: 'culture',
  description: 'Worth a visit.',
  ...position,
});
