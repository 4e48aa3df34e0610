import { FieldValue } from 'firebase-admin/firestore';
import { dataOf, db, fixedId } from './firestore';

export type Derived = {
  path: string;
  fields: Record<string, unknown>;
  /** Written only when the document is made. */
  initial?: Record<string, unknown>;
};

type Effects = {
  /** Each is `<document path>#<field>`, and counts the source once. */
  counters?: string[];
  documents?: (Derived | false | null)[];
};

type Applied = { counters: string[]; paths: string[] };

const without = (all: string[], taken: string[]) =>
  all.filter(item => !taken.includes(item));

function counterSteps(applied: string[], wanted: string[]) {
  const step = (by: number) => (counter: string) => {
    const [path = '', field = ''] = counter.split('#');
    return { path, fields: { [field]: FieldValue.increment(by) } };
  };
  return [
    ...without(wanted, applied).map(step(1)),
    ...without(applied, wanted).map(step(-1)),
  ];
}

/**
 * Makes the counts, stubs and notifications that follow from a document match what it is now.
 * A marker records what is applied, so repeated and reordered events give the same result.
 */
export function applyEffects<Source>(
  sourcePath: string,
  effectsOf: (source: Source) => Effects | Promise<Effects>,
) {
  const markerRef = db.doc(`effects/${fixedId(sourcePath)}`);

  return db.runTransaction(async tx => {
    const [stored, marker] = await tx.getAll(db.doc(sourcePath), markerRef);
    const source = dataOf<Source>(stored);
    const applied = dataOf<Applied>(marker) ?? { counters: [], paths: [] };
    const { counters = [], documents = [] } = source
      ? await effectsOf(source)
      : {};
    const wanted = documents.filter(derived => !!derived);
    const paths = wanted.map(({ path }) => path);
    const isApplied = ({ path }: Derived) => applied.paths.includes(path);

    // Read outside the transaction, so that many likes of one post do not lock each other out.
    await Promise.all(
      [
        ...counterSteps(applied.counters, counters),
        ...wanted.filter(isApplied),
      ].map(async ({ path, fields }) => {
        if ((await db.doc(path).get()).exists) {
          tx.update(db.doc(path), fields);
        }
      }),
    );
    for (const derived of wanted.filter(each => !isApplied(each))) {
      tx.set(db.doc(derived.path), { ...derived.initial, ...derived.fields });
    }
    without(applied.paths, paths).forEach(path => tx.delete(db.doc(path)));

    if (counters.length + paths.length > 0) {
      tx.set(markerRef, { counters, paths });
    } else if (marker?.exists) {
      tx.delete(markerRef);
    }
  });
}
