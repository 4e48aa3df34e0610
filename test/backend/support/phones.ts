import { expect } from '@playwright/test';
import { randomId } from '@porchlight/domain/ids';
import { commit } from '../../../mobile/src/api/commit';
import { listen } from '../../../mobile/src/api/listen';
import { isDenial } from '../../../mobile/src/api/problems';
import { pageOf } from '../../../mobile/src/api/sources';
import { changeOf } from '../../../mobile/src/api/writes';
import { sdk } from './clientSdk';

/** A client under the rules, which reads and writes through the app's own code. */
export function phoneOf(context, me) {
  const firebase = { db: context.firestore() };
  const send = (change, receipt = randomId()) =>
    commit(firebase, me, receipt, change);

  function read(target) {
    let stop;
    return new Promise((onDocuments, onError) => {
      stop = listen(firebase, target, { onDocuments, onError });
    }).finally(() => stop());
  }

  return {
    ...firebase,
    read,
    send,
    list: source => read(pageOf(source)),
    write: (write, media = []) => send(changeOf(write, me, media)),

    /** The app's write with some fields replaced, as a changed app could send it. */
    alter(write, fields, media = []) {
      const change = changeOf(write, me, media);
      return send({ ...change, fields: { ...change.fields, ...fields } });
    },

    /** One commit of whatever changes are given, with no budget step added. */
    sendBare: (...changes) =>
      sdk.runTransaction(
        firebase.db,
        async tx => {
          for (const { path, fields, merges } of changes) {
            const ref = sdk.doc(firebase.db, path);
            if (fields) {
              tx.set(ref, fields, { merge: merges });
            } else {
              tx.delete(ref);
            }
          }
        },
        { maxAttempts: 1 },
      ),
  };
}

export const isAllowed = attempt =>
  attempt().then(
    outcome => outcome !== 'refused',
    error => (isDenial(error) ? false : Promise.reject(error)),
  );

/** Tries the denials first, so that none is denied only because its allowed twin is already stored. */
export async function expectRules({ allows = {}, denies = {} }) {
  const wrong = [];
  for (const [name, attempt] of Object.entries(denies)) {
    if (await isAllowed(attempt)) {
      wrong.push(`allowed: ${name}`);
    }
  }
  for (const [name, attempt] of Object.entries(allows)) {
    if (!(await isAllowed(attempt))) {
      wrong.push(`denied: ${name}`);
    }
  }
  expect.soft(wrong).toEqual([]);
}

/** Makes an attempt of each row of a table. */
export const each = (rows, attempt) =>
  Object.fromEntries(
    Object.entries(rows).map(([name, row]) => [name, () => attempt(row)]),
  );
