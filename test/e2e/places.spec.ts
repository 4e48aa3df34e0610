import dayjs from 'dayjs';
import {
  aPlace,
  member,
  members,
  moderator,
  storedWhere,
  unique,
} from '../support/community';
import { expect, test } from '../support/fixtures';

// Each test works in its own part of the city, so that its pins never cluster with another's.
const standingAt = (latitude, longitude) => ({
  permissions: ['geolocation'],
  geolocation: { latitude, longitude },
});

async function approvedPlace(author, mod, place) {
  const placeId = await author.suggest(place);
  await mod.call('approvePlace', { placeId });
  return placeId;
}

test('acceptance 9: a suggested place is hidden from others until a moderator approves it', async ({
  phoneOf,
}) => {
  const [[ada, ben], mod] = await Promise.all([
    members('Ada', 'Ben'),
    moderator(),
  ]);
  const [name, landmark] = [unique('Kiosk '), unique('Tower ')];
  await approvedPlace(ben, mod, aPlace(landmark, { lat: 51.5, lng: -0.11 }));
  const [adas, bens, mods] = await Promise.all(
    [ada, ben, mod].map(person => phoneOf(person)),
  );
  await Promise.all([adas, bens].map(phone => phone.tab('Map').click()));

  await adas.button(landmark).waitFor();
  await adas.page.mouse.click(250, 350, { delay: 1200 });
  await adas.fill({ Name: name, Description: 'Coffee from six' });
  await adas.choose('Food');
  await adas.tap('Send for approval');
  await expect(adas.button(`${name}, pending`)).toBeVisible();

  await mods.tap(/^My profile, .* new/);
  await mods.tap(/^Moderation/);
  await mods.choose('Places');
  await expect(mods.card(name)).toContainText('51.5');
  await expect(bens.button(landmark)).toBeVisible();
  await expect(bens.button(new RegExp(name))).toBeHidden();
  await mods.tap('Approve', mods.card(name));

  await expect(adas.text('Your place is now on the map')).toBeVisible();
  await expect(adas.button(name)).toBeVisible();
  await bens.page.getByRole('checkbox', { name: 'Food' }).click();
  await expect(bens.button(landmark)).toBeHidden();
  await bens.tap(name);
  await expect(bens.sheet).toContainText(/Food.*Coffee from six/);
  await bens.tap('Close');
  await bens.choose('List');

  await mods.page.reload();
  await mods.tab('Map').click();
  await mods.tap(name);
  await mods.tap('Correct');
  await mods.fill({ Name: `${name} and café` });
  await mods.tap('Save');
  await expect(bens.button(/and café Food/)).toBeVisible();
  await mods.tap(`${name} and café`);
  await mods.tap('Withdraw');
  await mods.fill({ Reason: 'Closed down' });
  await mods.tap('Take off the map');
  await expect(bens.button(/and café/)).toBeHidden();
});

test('a meetup is planned, joined, moved and cancelled, in each reader’s own time', async ({
  phoneOf,
}) => {
  const [[ada, ben], mod] = await Promise.all([
    members('Ada', 'Ben'),
    moderator(),
  ]);
  const [hall, title] = [unique('Hall '), unique('Quiz ')];
  await approvedPlace(mod, mod, aPlace(hall, { lat: 51.4, lng: -0.2 }));
  await ben.follow(ada.id);
  const day = dayjs().add(3, 'day').format('YYYY-MM-DD');
  const [adas, bens] = await Promise.all([
    phoneOf(ada, { timezoneId: 'UTC', ...standingAt(51.4, -0.2) }),
    phoneOf(ben, { timezoneId: 'Asia/Kolkata' }),
  ]);

  await adas.tab('Map').click();
  await adas.tap(hall);
  await adas.tap('Plan a meetup here');
  await adas.fill({ Title: title });
  await adas.pickDate('Starts', `${day}T12:00`);
  await adas.tap('Publish meetup');

  await expect(bens.card(title)).toContainText(`at 17:30${hall}`);
  await bens.page.getByRole('checkbox', { name: 'I’m going' }).click();
  await adas.tap('1 going');
  await expect(adas.text(`@${ben.handle}`)).toBeVisible();
  await adas.tap('Back');
  await adas.tap('Back');
  await adas.tap(`${hall}, meetup planned`);
  await adas.tap(new RegExp(`^${title}`));

  await adas.tap('Post options');
  await adas.tap('Edit or move');
  await adas.pickDate('Starts', `${day}T13:00`);
  await adas.tap('Save');
  await expect(bens.text('changed a meetup')).toBeVisible();
  await bens.tab('Map').click();
  await bens.choose('Meetups');
  await expect(bens.card(title)).toContainText('at 18:30');

  await adas.tap('Post options');
  await adas.tap('Cancel meetup');
  await adas.heading('Cancel this meetup?').waitFor();
  await adas.tap('Cancel meetup');
  await expect(bens.text('cancelled a meetup')).toBeVisible();
  await expect(bens.card(title)).toBeHidden();
  await bens.tab('Feed').click();
  await expect(bens.card(title)).toContainText('Cancelled');
  expect(await storedWhere('rsvps', 'userId', ben.id)).toHaveLength(1);
});

test('the map opens on the member, whose position stays on the phone, and later on the last region', async ({
  phoneOf,
}) => {
  const mod = await moderator();
  for (const name of ['Upstairs', 'Downstairs']) {
    await approvedPlace(mod, mod, aPlace(name, { lat: 51.6, lng: 0.05 }));
  }
  const phone = await phoneOf(
    await member('Ada'),
    standingAt(51.600777, 0.050777),
  );
  const sent = [];
  phone.page.on('request', request =>
    sent.push(request.url(), request.postData()),
  );
  await phone.tab('Map').click();
  await phone.tap('2 places');
  await expect(phone.sheet).toContainText('Upstairs');
  await expect.poll(phone.stored).toMatch(/mapRegion\W+lat\W+51\.6/);
  expect(sent.join()).not.toContain('51.6007');

  await phone.context.clearPermissions();
  await phone.page.reload();
  await phone.tab('Map').click();
  await phone.tap('2 places');
  await expect(phone.sheet).toContainText('Downstairs');
});
