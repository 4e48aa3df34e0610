import { randomId } from '@porchlight/domain/ids';
import { limits, MINUTE } from '@porchlight/domain/limits';
import { changeOf } from '../../../mobile/src/api/writes';
import { sdk } from '../support/clientSdk';
import { expect, test } from '../support/fixtures';
import { each, expectRules } from '../support/phones';
import { ago, writes } from '../support/samples';
import { all, patch, stored } from '../support/stored';

test('commit answers sent, refused or overBudget', async ({ ada }) => {
  const budget = `budgets/${ada.id}`;
  const post = () => ada.phone.write(writes.post(ada));
  expect(await post()).toBe('sent');
  expect(await ada.phone.write(writes.follow('nobody'))).toBe('refused');
  expect(await stored(budget)).toMatchObject({ count: 1 });

  await patch(budget, {
    count: limits.writeBudget - 1,
    windowStart: ago(limits.writeBudgetWindowMs - MINUTE),
  });
  expect([await post(), await post()]).toEqual(['sent', 'overBudget']);

  await patch(budget, { windowStart: ago(limits.writeBudgetWindowMs) });
  expect(await post()).toBe('sent');
  expect(await stored(budget)).toMatchObject({ count: 1 });
  expect(await all('posts')).toHaveLength(3);
});

test('a repeated commit does not bring back what was deleted since', async ({
  ada,
}) => {
  const post = writes.post(ada);
  const send = () => ada.phone.send(changeOf(post, ada.id, []), 'receipt');
  await send();
  await ada.phone.write(writes.delete('post', post.id));
  expect(await send()).toBe('sent');
  expect(await all('posts')).toEqual([]);
});

test('a write goes through after another phone has spent from the budget', async ({
  ada,
}) => {
  const budget = `budgets/${ada.id}`;
  await ada.phone.write(writes.post(ada));
  await patch(budget, { count: 7 });
  expect(await ada.phone.write(writes.post(ada))).toBe('sent');
  expect(await stored(budget)).toMatchObject({ count: 8 });
});

test('a changed app cannot get round the budget', async ({ ada, ben }) => {
  const path = `budgets/${ada.id}`;
  const now = sdk.serverTimestamp();
  await ada.phone.write(writes.profile());
  const [post, second] = [1, 2].map(() =>
    changeOf(writes.post(ada), ada.id, []),
  );
  const budget = fields => ({ path, fields, merges: true });
  const step = (fields = {}) =>
    budget({
      count: 2,
      spentAt: now,
      spentOn: sdk.doc(ada.phone.db, post.path),
      receipt: 'receipt',
      ...fields,
    });
  const receipt = id => ({
    path: `users/${ada.id}/receipts/${id}`,
    fields: { createdAt: now },
  });
  const send = changes => ada.phone.sendBare(...changes);
  await expectRules({
    allows: each(
      { 'one step for one post': [step(), receipt('receipt'), post] },
      send,
    ),
    denies: each(
      {
        'no step': [post],
        'the last step again': [
          changeOf(writes.profile({ bio: 'Again' }), ada.id, []),
        ],
        'one step for two posts': [step(), post, second],
        'one step for two receipts': [
          step(),
          receipt('receipt'),
          receipt(randomId()),
        ],
        'a step that does not count': [step({ count: 1 }), post],
        'a step that moves the window': [
          step({ windowStart: ago(limits.writeBudgetWindowMs) }),
          post,
        ],
        'a step as a store': [step({ extra: 'a' }), post],
        'another’s budget': [
          {
            ...step({ count: 1, windowStart: now }),
            path: `budgets/${ben.id}`,
          },
        ],
        'an early renewal': [budget({ count: 0, windowStart: now })],
        'deleting the budget': [{ path }],
      },
      send,
    ),
  });
  await patch(path, { count: limits.writeBudget });
  await expectRules({
    denies: each(
      { 'a step too many': [step({ count: limits.writeBudget + 1 })] },
      send,
    ),
  });
});
