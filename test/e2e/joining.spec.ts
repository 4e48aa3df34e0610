import dayjs from 'dayjs';
import { auth, db } from '../../backend/src/platform/firestore';
import { unopenedMail } from '../../dev/emulators/mail';
import { addInvitee, unusedCodeOf } from '../../dev/seed/actors';
import { TEST_PASSWORD, testEmail } from '../../dev/seed/testLogins';
import { member, stored, storedWhere, unique } from '../support/community';
import { expect, test } from '../support/fixtures';
import { origin } from '../support/phone';

const yearsAgo = years => dayjs().subtract(years, 'year').format('YYYY-MM-DD');

async function giveBirthDate(phone, day) {
  await phone.pickDate('Birth date', day);
  await phone.page.getByRole('checkbox', { name: 'I accept' }).click();
}

async function signUp(phone, email, day = yearsAgo(30)) {
  await phone.tap('Create account');
  await phone.fill({ Email: email, Password: TEST_PASSWORD });
  await giveBirthDate(phone, day);
  await phone.tap('Sign up');
}

async function openMail(email, extra = '') {
  const find = async () =>
    (await unopenedMail(process.env.FIREBASE_AUTH_EMULATOR_HOST)).find(
      mail => mail.email === email,
    );
  await expect.poll(find).toBeDefined();
  expect((await fetch((await find()).oobLink + extra)).ok).toBe(true);
}

async function redeem(phone, code) {
  await phone.fill({ 'Invite code': code });
  await phone.tap('Join');
}

test('acceptance 1: under-age sign-up is refused before any call', async ({
  phoneOf,
}) => {
  const phone = await phoneOf();
  const requests = [];
  phone.page.on('request', request => requests.push(request.url()));
  const email = testEmail(unique('young'));

  await signUp(phone, email, yearsAgo(15));

  await expect(phone.alert('16 or older')).toBeVisible();
  expect(requests.filter(url => !url.startsWith(origin))).toEqual([]);
  expect(await phone.stored()).not.toContain(email);
  await expect(auth.getUserByEmail(email)).rejects.toThrow('no user record');
});

test('acceptance 2: an unknown, used, revoked or expired code keeps the feed out of reach', async ({
  phoneOf,
}) => {
  const owner = await member('Olive');
  const [used, revoked, expired] = (
    await storedWhere('inviteCodes', 'ownerId', owner.id)
  ).map(({ code }) => code);
  await member('First', { code: used });
  await owner.call('revokeInvite', { code: revoked });
  await db.doc(`inviteCodes/${expired}`).update({ expiresAt: new Date(0) });
  const phone = await phoneOf(await addInvitee(unique('guest')));
  phone.expectErrors();

  for (const [code, message] of [
    ['ABC', 'has 8 letters and digits'],
    ['ZZZZ9999', 'We don’t know that code'],
    [used, 'already been used'],
    [revoked, 'was withdrawn'],
    [expired, 'has expired'],
  ]) {
    await redeem(phone, code);
    await expect(phone.alert(message)).toBeVisible();
  }

  await phone.page.reload();
  await phone.openLink('profile', owner.id);
  await expect(phone.heading('Enter your invite code')).toBeVisible();
  await expect(phone.tab('Feed')).toBeHidden();
  await expect(phone.text('Olive')).toBeHidden();
});

test('acceptance 3: a valid code makes the account active and shows as used', async ({
  phoneOf,
}) => {
  const [owner, guest] = await Promise.all([
    member('Olive'),
    addInvitee(unique('guest')),
  ]);
  const code = await unusedCodeOf(owner.id);
  const [owners, guests] = await Promise.all([phoneOf(owner), phoneOf(guest)]);
  await owners.tap('My profile');
  await owners.tap('My invites');
  await expect(owners.card('Unused')).toHaveCount(3);
  await owners.tap(`Share ${code}`);
  await expect(owners.sheet).toContainText(`porchlight://invite/${code}`);
  await owners.tap('Close');

  await redeem(guests, ` ${code.toLowerCase()} `);

  await expect(guests.heading('Set up your profile')).toBeVisible();
  expect(await stored(`access/${guest.id}`)).toMatchObject({
    status: 'active',
  });
  expect(await stored(`accounts/${guest.id}`)).toMatchObject({
    invitedBy: owner.id,
  });
  await expect(owners.card(code)).toContainText('Used');

  const spare = await unusedCodeOf(owner.id);
  await owners.tap(`Revoke ${spare}`);
  await owners.tap('Revoke code');
  await expect(owners.card(spare)).toContainText('Revoked');
  await expect(owners.card('Unused')).toHaveCount(2);
});

test('a newcomer goes from an invite link to a post that another member sees arrive', async ({
  phoneOf,
}) => {
  const inviter = await member('Iris');
  await inviter.post('Welcome to the street');
  const [code, handle] = [await unusedCodeOf(inviter.id), unique('newbie')];
  const [newcomer, iris] = await Promise.all([phoneOf(), phoneOf(inviter)]);
  newcomer.expectErrors();

  await newcomer.openLink('invite', code);
  await signUp(newcomer, ` ${testEmail(handle).toUpperCase()} `);
  await newcomer.tap('I’ve opened the link');
  await expect(newcomer.alert('isn’t verified yet')).toBeVisible();
  await newcomer.page.reload();
  await expect(newcomer.heading('Verify your email')).toBeVisible();
  await openMail(testEmail(handle));

  await expect(newcomer.field('Invite code')).toHaveValue(code);
  await newcomer.tap('Join');
  await newcomer.fill({
    Handle: inviter.handle.toUpperCase(),
    'Display name': 'Nell',
    Bio: 'a'.repeat(161),
  });
  await newcomer.tap('Enter Porchlight');
  await expect(newcomer.alert('at most 160')).toBeVisible();
  await newcomer.fill({ Bio: '🏳️‍🌈'.repeat(160) });
  await newcomer.tap('Enter Porchlight');
  await expect(newcomer.alert('handle is taken')).toBeVisible();
  await newcomer.fill({ Handle: `@${handle}` });
  await newcomer.pickFiles('Add a photo', 'sideways-with-gps.jpg');
  await newcomer.button('Remove photo').waitFor();
  await newcomer.tap('Enter Porchlight');

  await expect(newcomer.button(/^Follow /).first()).toHaveAccessibleName(
    'Follow Iris',
  );
  await newcomer
    .button(/^Follow /)
    .first()
    .click();
  await expect(newcomer.card('Welcome to the street')).toBeVisible();

  await iris.tap('Search');
  await iris.fill({ 'Name or handle': `@${handle}` });
  await iris.tap('Follow Nell');
  await iris.tap('Back');
  await newcomer.publish('Hello, neighbours');
  await expect(iris.card('Hello, neighbours')).toBeVisible();
  await expect
    .poll(() => storedWhere('users', 'handle', handle))
    .toMatchObject([
      { bio: '🏳️‍🌈'.repeat(160), avatarUrl: expect.stringContaining('/media/') },
    ]);
});

test('a 16th birthday counts from midnight where the member lives', async ({
  phoneOf,
}) => {
  const today = new Date().toLocaleDateString('sv', {
    timeZone: 'Asia/Kolkata',
  });
  const birthDate = `${Number(today.slice(0, 4)) - 16}${today.slice(4)}`;
  const email = testEmail(unique('sixteen'));
  const phone = await phoneOf(null, {
    timezoneId: 'Asia/Kolkata',
    prepare: page => page.clock.setSystemTime(`${today}T00:30+05:30`),
  });

  await signUp(phone, email, birthDate);

  await expect(phone.heading('Verify your email')).toBeVisible();
  expect(await storedWhere('accounts', 'email', email)).toMatchObject([
    { birthDate },
  ]);
});

test('signing in explains a wrong password and an unreachable service, and a reset works', async ({
  phoneOf,
}) => {
  const [ada, phone] = await Promise.all([member('Ada'), phoneOf()]);
  phone.expectErrors();
  await phone.signIn(ada, 'not the password');
  await expect(phone.alert('don’t match')).toBeVisible();

  await phone.tap('Forgot password?');
  await phone.tap('Send reset link');
  await openMail(ada.email, '&newPassword=a-new-password');
  await phone.tap('Back to sign in');

  await phone.setFirebaseReachable(false);
  await phone.fill({ Password: 'a-new-password' });
  await phone.tap('Sign in');
  await expect(phone.alert('can’t reach Porchlight')).toBeVisible();
  await phone.setFirebaseReachable(true);
  await phone.tap('Sign in');
  await expect(phone.tab('Feed')).toBeVisible();
});

test('an unverified sign-in says so, and a mistyped address can be changed', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(await addInvitee(unique('typo'), false));
  const email = testEmail(unique('right'));
  await expect(phone.alert('isn’t verified yet')).toBeVisible();

  await phone.tap('Wrong address? Change it');
  await phone.fill({ Email: email, Password: TEST_PASSWORD });
  await phone.tap('Send the link there');
  await expect(phone.text(`we sent to ${email}`)).toBeVisible();
  await openMail(email);

  await expect(phone.heading('Enter your invite code')).toBeVisible();
  await phone.tap('More');
  await phone.tap('Delete my account');
  await phone.fill({ Password: TEST_PASSWORD });
  await phone.tap('Delete for good');
  await expect(phone.text('has been deleted')).toBeVisible();
  await expect.poll(() => storedWhere('accounts', 'email', email)).toEqual([]);
});

test('a sign-in with no record is asked its age, and is deleted if too young', async ({
  phoneOf,
}) => {
  const email = testEmail(unique('bare'));
  await auth.createUser({
    email,
    password: TEST_PASSWORD,
    emailVerified: true,
  });
  const phone = await phoneOf({ email });
  phone.expectErrors();

  await giveBirthDate(phone, yearsAgo(14));
  await phone.tap('Continue');

  await expect(phone.button('Create account')).toBeVisible();
  await expect(phone.text('You need to be 16 or older')).toBeVisible();
  await expect(auth.getUserByEmail(email)).rejects.toThrow('no user record');
});
