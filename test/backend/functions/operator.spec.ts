import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { auth } from '../../../backend/src/platform/firestore';
import { report, suspend } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { all, idsIn, stored } from '../support/stored';

async function operator(...words) {
  const { stdout } = await promisify(execFile)('npm', [
    'run',
    '--silent',
    'operator',
    '--',
    '--project',
    process.env.GCLOUD_PROJECT,
    ...words,
  ]);
  return stdout.trim();
}

test('the operator makes the first codes', async () => {
  const printed = (await operator('codes', '2')).split('\n');
  expect(printed).toHaveLength(2);
  expect(
    await idsIn('inviteCodes', { ownerId: null, state: 'unused' }),
  ).toEqual(printed.sort());
});

test('the operator appoints and removes a moderator', async ({ ada }) => {
  for (const [command, who, role] of [
    ['appoint', '@Ada', 'moderator'],
    ['unappoint', ada.email, 'member'],
  ]) {
    await operator(command, who);
    expect([
      await stored(`access/${ada.id}`),
      await stored(`users/${ada.id}`),
    ]).toMatchObject([{ role }, { role }]);
  }
  await expect(operator('appoint', 'nobody')).rejects.toThrow(
    'No member with a profile matches nobody.',
  );
});

test('the operator settles a case about the only moderator', async ({
  ada,
  mod,
  triggers,
}) => {
  const reportId = await report(ada, 'post', await mod.post('Rude'));
  await triggers.settle();
  expect(await operator('cases')).toContain(reportId);
  await operator('settle', reportId, 'remove');
  expect(await all('posts')).toMatchObject([{ status: 'removed' }]);
  expect(await all('moderationLog')).toMatchObject([
    { moderatorName: 'The operator' },
  ]);
});

test('the operator erases a suspended member who asks', async ({
  ada,
  mod,
  triggers,
}) => {
  await suspend(mod, ada);
  await triggers.settle();
  await operator('erase', ada.email);
  await triggers.settle();
  expect(await idsIn('access')).toEqual([mod.id]);
  expect(await all('suspensions')).toEqual([]);
});

test('the operator erases by handle a member whose sign-in is gone', async ({
  ada,
  triggers,
}) => {
  await auth.deleteUser(ada.id);
  await operator('erase', '@ada');
  await triggers.settle();
  expect(await idsIn('users')).toEqual([]);
});
