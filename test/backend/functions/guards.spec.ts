import { callableInputs } from '@porchlight/domain/callables';
import * as functions from '../../../backend/src';
import { addInvitee } from '../../../dev/seed/actors';
import { outcomeOf } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { patch } from '../support/stored';

const callables = Object.keys(callableInputs);
const beforeVerifying = [
  'createAccount',
  'correctEmail',
  'listOwnMedia',
  'deleteAccount',
];
const forModerators = [
  'moderate',
  'undoRemoval',
  'liftSuspension',
  'makeInviteCodes',
  'approvePlace',
  'correctPlace',
  'withdrawPlace',
];

/** Sends bad input to every callable: "invalid" shows that the caller got past the guard. */
async function expectAdmitted(caller, admitted, refusal?, verified = true) {
  const auth = caller && {
    uid: caller.id,
    token: { email_verified: verified },
  };
  for (const name of callables) {
    const outcome = await outcomeOf(
      functions[name].run({ auth, data: 'nonsense' }),
    );
    expect
      .soft(outcome, name)
      .toBe(admitted.includes(name) ? 'invalid' : refusal);
  }
}

test('every deployed callable has a declared input', () => {
  const deployed = Object.keys(functions).filter(
    name => functions[name].__endpoint.callableTrigger,
  );
  expect(deployed.sort()).toEqual(callables.toSorted());
});

test('the signed-out call nothing', () =>
  expectAdmitted(undefined, [], 'signedOut'));

test('the unverified only manage their own account', async () =>
  expectAdmitted(
    await addInvitee('eve', false),
    beforeVerifying,
    'unverified',
    false,
  ));

test('an account with no code may also redeem one', async () =>
  expectAdmitted(
    await addInvitee('eve'),
    [...beforeVerifying, 'redeemInvite'],
    'notMember',
  ));

test('a member calls all but what is for moderators', ({ ada }) =>
  expectAdmitted(
    ada,
    callables.filter(name => !forModerators.includes(name)),
    'notModerator',
  ));

test('a moderator calls everything, and nothing once suspended', async ({
  mod,
}) => {
  await expectAdmitted(mod, callables);
  await patch(`access/${mod.id}`, { status: 'suspended' });
  await expectAdmitted(mod, [], 'notMember');
});
