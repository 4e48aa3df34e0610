import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { addresseeOf } from '@porchlight/domain/ids';
import { SECOND } from '@porchlight/domain/limits';
import { commit } from '../../api/commit';
import type { Firebase } from '../../api/firebase';
import { changeOf } from '../../api/writes';
import type { MediaDevice } from '../../device/media';
import { publishedRef, type Attachment } from '../../media/attachment';
import {
  releaseAttachment,
  uploadAttachment,
  uploadedUrls,
} from '../../media/upload';
import { Problem } from '../../utils/errors';
import { health } from '../health';
import { selectStoredCommentCount } from '../marks';
import type { MemberStore } from '../state';
import { outbox, uploads, type OutboxItem } from './outbox';
import { isBookkeeping } from './policy';

const COMMIT_TIMEOUT_MS = 20 * SECOND;

export type OutboxContext = {
  store: MemberStore;
  firebase: Firebase;
  device: MediaDevice;
  /** Writes the state to the phone's storage now. */
  save(): Promise<unknown>;
};

/** One try at sending one item. The function resolves with false, or rejects, if it needs another. */
export function createDelivery({
  store,
  firebase,
  device,
  save,
}: OutboxContext) {
  const { me } = store.getState();
  const find = (id: string) =>
    store.getState().outbox.items.find(item => item.id === id);
  const change = (id: string, fields: Partial<OutboxItem>) =>
    store.dispatch(outbox.actions.changed({ ...fields, id }));
  // Every commit advances the one budget document, so they would only collide.
  const inTurn = pLimit(1);

  async function upload({ id, attachments }: OutboxItem) {
    const report = (progress: number | 'failed') =>
      find(id) && store.dispatch(uploads.actions.moved({ id, progress }));

    function keep(saved: Attachment) {
      const item = find(id);
      if (!item) {
        store.dispatch(outbox.actions.urlsUnwanted(uploadedUrls(saved)));
        throw new Problem('It was discarded.');
      }
      change(id, {
        attachments: item.attachments.map(each =>
          each.id === saved.id ? saved : each,
        ),
      });
      return save();
    }

    try {
      for (const [index, attachment] of attachments.entries()) {
        await uploadAttachment(device, attachment, {
          onProgress: done =>
            report(
              Math.floor(((index + done) / attachments.length) * 100) / 100,
            ),
          onSaved: keep,
        });
      }
    } catch (error) {
      report('failed');
      throw error;
    }
  }

  async function publish(id: string) {
    const item = find(id);
    if (!item) {
      return true;
    }
    change(id, {
      state: 'tried',
      countBefore:
        item.countBefore ??
        selectStoredCommentCount(store.getState(), addresseeOf(item.write.id)),
    });
    await save();
    const outcome = await pTimeout(
      commit(
        firebase,
        me,
        id,
        changeOf(item.write, me, item.attachments.map(publishedRef)),
      ),
      { milliseconds: COMMIT_TIMEOUT_MS },
    );
    store.dispatch(health.actions.budgetChanged(outcome === 'overBudget'));
    if (outcome === 'overBudget') {
      change(id, { state: 'queued' });
      return false;
    }
    change(id, { state: isBookkeeping(item.write) ? 'sent' : outcome });
    if (outcome === 'sent') {
      await Promise.all(
        item.attachments.map(each => releaseAttachment(device, each)),
      );
    }
    return true;
  }

  return async (item: OutboxItem) => {
    try {
      await upload(item);
    } catch (error) {
      if (!(error instanceof Problem)) {
        throw error;
      }
      change(item.id, { state: 'refused', problem: error.message });
      return true;
    }
    return inTurn(() => publish(item.id));
  };
}
