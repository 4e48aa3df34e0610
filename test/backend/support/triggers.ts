import * as functions from '../../../backend/src';
import { db } from '../../../backend/src/platform/firestore';
import { admin } from './stored';

// Taken from what a deploy would register, so that a wrong path fails here too.
const triggers = Object.entries(functions).flatMap(([name, handler]) => {
  const pattern =
    handler.__endpoint.eventTrigger?.eventFilterPathPatterns?.document;
  return pattern
    ? {
        name,
        group: pattern.split('/').at(-2),
        path: new RegExp(`^${pattern.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
      }
    : [];
});
const groups = [...new Set(triggers.map(({ group }) => group))];

async function watchedDocuments() {
  const results = await Promise.all(
    groups.map(group => admin.collectionGroup(group).get()),
  );
  return new Map(
    results.flatMap(({ docs }) => docs.map(each => [each.ref.path, each])),
  );
}

function eventOf(before, after) {
  const { path } = (before ?? after).ref;
  const trigger = triggers.find(each => each.path.test(path));
  return {
    name: trigger.name,
    params: trigger.path.exec(path).groups,
    data: { before, after },
  };
}

export const deliver = event => functions[event.name].run(event);

/** Stands in for the platform, which sends an event for each change to a watched document. */
export function watchTriggers() {
  let known = new Map();

  /** The events for what has changed since the last call. */
  async function take() {
    const before = known;
    known = await watchedDocuments();
    return [...new Set([...before.keys(), ...known.keys()])]
      .map(path => [before.get(path), known.get(path)])
      .filter(([was, is]) => !was || !is?.updateTime.isEqual(was.updateTime))
      .map(([was, is]) => eventOf(was, is));
  }

  /** Delivers events, and those that they cause, until there are none. */
  async function settle() {
    for (let events; (events = await take()).length > 0;) {
      for (const event of events) {
        await deliver(event);
      }
    }
  }

  return { take, settle };
}

/** Delivers an event to a function that dies after some transactions. Resolves with whether it finished first. */
export async function deliverCutOff(event, transactions) {
  const death = new Error('Cut off');
  const run = db.runTransaction.bind(db);
  let left = transactions;
  db.runTransaction = (...work) =>
    left-- > 0 ? run(...work) : Promise.reject(death);
  try {
    await deliver(event);
    return true;
  } catch (error) {
    return error === death ? false : Promise.reject(error);
  } finally {
    delete db.runTransaction;
  }
}

/** Cuts a function off at each of its steps in turn, until it finishes. Resolves with the number of cuts. */
export async function deliverWithEveryCut(event) {
  let cuts = 0;
  while (!(await deliverCutOff(event, cuts))) {
    cuts += 1;
  }
  return cuts;
}
