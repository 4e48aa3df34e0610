import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { refusals } from '@porchlight/domain/refusals';
import { Problem } from '../utils/errors';
import { asProblem, isDenial, unreachable } from './problems';

const thrownFor = error =>
  Promise.reject(error)
    .catch(asProblem)
    .catch(thrown => thrown);
const sdkError = code => new FirebaseError(code, `Firebase: Error (${code}).`);

const warn = jest.spyOn(console, 'warn').mockImplementation();

test.each([
  'auth/invalid-credential',
  'auth/wrong-password',
  'auth/user-not-found',
])('%s does not tell whether the address has an account', async code => {
  expect(await thrownFor(sdkError(code))).toMatchObject({
    code: 'wrongPassword',
    message: 'That email and password don’t match.',
  });
});

test.each([
  ['auth/email-already-in-use', refusals.emailTaken],
  ['auth/too-many-requests', refusals.tooFast],
  ['auth/user-disabled', refusals.notMember],
  ['auth/user-token-expired', refusals.signedOut],
])('%s is put in the member’s words', async (code, message) => {
  const problem = await thrownFor(sdkError(code));

  expect(problem).toBeInstanceOf(Problem);
  expect(problem.message).toBe(message);
});

test('a function’s refusal keeps its words and its code', async () => {
  const details = { refusal: 'codeUsed', message: refusals.codeUsed };
  const problem = await thrownFor(
    new FunctionsError('failed-precondition', 'Refused [400]', details),
  );

  expect(problem).toBeInstanceOf(Problem);
  expect(problem).toMatchObject({
    code: 'codeUsed',
    message: refusals.codeUsed,
  });
});

test.each([
  sdkError('auth/network-request-failed'),
  new FunctionsError('internal', 'internal'),
  new FunctionsError('deadline-exceeded', 'deadline-exceeded'),
  new FunctionsError('unavailable', 'unavailable', ['from a proxy']),
])('$code asks for another try, and its cause is logged', async error => {
  expect(await thrownFor(error)).toMatchObject({
    code: 'unreachable',
    message: unreachable().message,
  });
  expect(warn).toHaveBeenLastCalledWith(expect.any(String), error);
});

test.each([new TypeError('A bug'), new Problem('Worded', 'worded'), null])(
  '%s is not Firebase’s, and passes unchanged',
  async error => {
    expect(await thrownFor(error)).toBe(error);
  },
);

test('only the rules’ no is a denial, so that nothing else is given up on', () => {
  const others = ['unavailable', 'aborted', 'unauthenticated'].map(sdkError);

  expect(isDenial(sdkError('permission-denied'))).toBe(true);
  expect([...others, new Error('permission-denied'), null].some(isDenial)).toBe(
    false,
  );
});
