import { setTimeout as pause } from 'node:timers/promises';
import { limits } from '@porchlight/domain/limits';
import { attachment, expect, test } from '../support/runningApp';
import { ago, plan, writes } from '../support/samples';
import { all, countIn, patch, stored } from '../support/stored';

const postedTexts = async () =>
  (await all('posts'))
    .sort((a, b) => a.createdAt - b.createdAt)
    .map(({ text }) => text);

test('the acknowledgement is lost and Retry is tapped three times: one message', async ({
  app,
  ada,
  ben,
}) => {
  app.link.losesNextAnswer = true;
  const { id } = app.queue(writes.message(ada, ben));
  await expect.poll(() => countIn('messages'), { intervals: [20] }).toBe(1);
  expect(app.unsent()).toMatchObject([{ state: 'tried' }]);
  expect(await app.runtime.sender.discard(id)).toBe(false);

  for (let taps = 0; taps < 3; taps++) {
    await pause(100);
    app.runtime.sender.retry(id);
  }
  await expect.poll(app.unsent).toEqual([]);
  expect(await countIn('messages')).toBe(1);
  expect(await stored(`budgets/${ada.id}`)).toMatchObject({ count: 1 });
});

test('a slow video post does not hold back "hi"', async ({ app, ada, ben }) => {
  let finishUpload;
  app.duringUpload = type =>
    type === 'video' && new Promise(resolve => (finishUpload = resolve));
  app.queue(writes.post(ada, { kind: 'video' }), [attachment('video')]);
  app.queue(writes.message(ada, ben));
  await expect.poll(() => countIn('messages')).toBe(1);
  expect(await postedTexts()).toEqual([]);
  finishUpload();
  await expect.poll(postedTexts).toEqual(['Hello']);
});

test('a refused item blocks nothing, and can be retried or discarded', async ({
  app,
  ada,
}) => {
  const blank = app.queue(writes.post(ada, { text: '' }));
  const early = app.queue(writes.meetup(ada, plan('cafe')));
  app.queue(writes.post(ada, { text: 'Behind them' }));
  await expect
    .poll(app.unsent)
    .toMatchObject([{ state: 'refused' }, { state: 'refused' }]);

  await patch('places/cafe', { status: 'approved' });
  app.runtime.sender.retry(early.id);
  await app.runtime.sender.discard(blank.id);
  await expect.poll(app.unsent).toEqual([]);
  expect(await postedTexts()).toEqual(['Behind them', 'Hello']);
});

test('past the budget the outbox says so, waits and loses nothing', async ({
  app,
  ada,
}) => {
  const isOverBudget = () => app.state().health.overBudget;
  await patch(`budgets/${ada.id}`, {
    count: limits.writeBudget - 1,
    windowStart: ago(0),
  });
  ['One', 'Two', 'Three'].forEach(text =>
    app.queue(writes.post(ada, { text })),
  );
  await expect.poll(isOverBudget).toBe(true);
  await app.restart();
  await expect.poll(isOverBudget).toBe(true);
  expect(await postedTexts()).toEqual(['One']);

  await patch(`budgets/${ada.id}`, {
    windowStart: ago(limits.writeBudgetWindowMs),
  });
  await expect.poll(postedTexts).toEqual(['One', 'Two', 'Three']);
  expect(isOverBudget()).toBe(false);
});
