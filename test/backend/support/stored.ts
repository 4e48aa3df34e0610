import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { plainDocument } from '@porchlight/domain/plain';

/** The tests' own connection, whose queries stay out of the index check. */
export const admin = getFirestore(initializeApp({}, 'tests'));

export async function stored(path) {
  const snapshot = await admin.doc(path).get();
  return snapshot.exists ? plainDocument(snapshot.id, snapshot.data()) : null;
}

export async function all(collection, filters = {}) {
  const { docs } = await Object.entries(filters)
    .reduce(
      (query, [field, value]) => query.where(field, '==', value),
      admin.collection(collection),
    )
    .get();
  return docs.map(each => plainDocument(each.id, each.data()));
}

export const idsIn = async (collection, filters?) =>
  (await all(collection, filters)).map(({ id }) => id);

export const countIn = async group =>
  (await admin.collectionGroup(group).count().get()).data().count;

export const patch = (path, fields) =>
  admin.doc(path).set(fields, { merge: true });

/** Stores `count` documents, each given as its path and fields. */
export async function storeMany(count, documentAt) {
  for (let first = 0; first < count; first += 500) {
    const batch = admin.batch();
    for (let index = first; index < Math.min(count, first + 500); index++) {
      const [path, fields] = documentAt(index);
      batch.set(admin.doc(path), fields);
    }
    await batch.commit();
  }
}

/** Every document at any depth, also below documents that no longer exist. */
export async function everything(parent = admin) {
  const below = async collection => [
    ...(await collection.get()).docs,
    ...(
      await Promise.all(
        (await collection.listDocuments()).map(ref => everything(ref)),
      )
    ).flat(),
  ];
  return (
    await Promise.all((await parent.listCollections()).map(below))
  ).flat();
}

export const newsFor = (member, filters = {}) =>
  all('notifications', { userId: member.id, actorActive: true, ...filters });

export const newsTypesFor = async member =>
  (await newsFor(member)).map(({ type }) => type).sort();

/** Where any of the words is still stored, as "collection.field" or "collection.path". */
export async function tracesOf(...words) {
  const places = (await everything()).flatMap(document =>
    Object.entries({ ...document.data(), path: document.ref.path })
      .filter(([, value]) =>
        words.some(word => JSON.stringify(value).includes(word)),
      )
      .map(([field]) => `${document.ref.parent.id}.${field}`),
  );
  return [...new Set(places)].sort();
}
