import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { isDeepStrictEqual } from 'node:util';
import { logIfPermanent } from './failures';
import { dataOf } from './firestore';

const LONGEST_RUN_SEC = 540;

type Change<Data> = {
  id: string;
  /** The id of the document above a subcollection. */
  parentId: string;
  before?: Data;
  after?: Data;
  /** True also when the document was created or deleted. */
  touches(...fields: (keyof Data)[]): boolean;
};

/** Events come at least once and in any order, so handlers act on what is stored now. */
export function onChange<Data>(
  collection: string,
  handle: (change: Change<Data>) => Promise<unknown>,
) {
  const document: string = `${collection}/{id}`;
  return onDocumentWritten(
    { document, retry: true, timeoutSeconds: LONGEST_RUN_SEC },
    ({ data, params: { id = '', parentId = '' } }) => {
      const before = dataOf<Data>(data?.before);
      const after = dataOf<Data>(data?.after);
      const touches = (...fields: (keyof Data)[]) =>
        !before ||
        !after ||
        fields.some(field => !isDeepStrictEqual(before[field], after[field]));
      return handle({ id, parentId, before, after, touches }).catch(
        logIfPermanent(`${collection}/${id}`),
      );
    },
  );
}

export const every = (interval: string, work: () => Promise<void>) =>
  onSchedule(
    { schedule: `every ${interval}`, timeoutSeconds: LONGEST_RUN_SEC },
    work,
  );
