import { DAY, HOUR, MINUTE } from '@porchlight/domain/limits';
import { aPhoto, members, stored, untilStored } from '../support/community';
import { expect, test } from '../support/fixtures';

async function storyFor(reader, author, age = 0) {
  await reader.follow(author.id);
  const id = await author.story(aPhoto(), new Date(Date.now() - age));
  await untilStored(`users/${reader.id}/rings/${id}`);
  return id;
}

const rings = phone =>
  phone.button(/^Story by/).evaluateAll(all => all.map(ring => ring.ariaLabel));
const slide = (phone, name) => phone.page.getByRole('progressbar', { name });

test('acceptance 6: a story leaves the row after 24 hours by the server’s clock, with no sweep', async ({
  phoneOf,
}) => {
  const [reader, old, fading, fresh] = await members(
    'Reader',
    'Old',
    'Fading',
    'Fresh',
  );
  const expired = await storyFor(reader, old, DAY);
  await storyFor(reader, fading, DAY - 5 * MINUTE);
  await storyFor(reader, fresh, HOUR);
  const phone = await phoneOf(reader, {
    prepare: page => page.clock.install({ time: Date.now() - 3 * HOUR }),
  });
  await expect.poll(phone.stored).toMatch(/clockOffset\W+\d{8}/);
  await phone.openGrid();

  await expect
    .poll(() => rings(phone))
    .toEqual(['Story by Fresh, new', 'Story by Fading, new']);
  expect(await stored(`stories/${expired}`)).toBeDefined();

  await phone.setAirplaneMode(true);
  await phone.page.clock.fastForward(5 * MINUTE);
  await expect.poll(() => rings(phone)).toEqual(['Story by Fresh, new']);
});

test('a story is shared, watched once, answered and deleted', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  await ben.follow(ada.id);
  const [adas, bens] = await Promise.all([phoneOf(ada), phoneOf(ben)]);
  await adas.openGrid();
  await adas.tap('Your story: add one');
  await adas.pickFiles('Choose a photo or video', 'sideways-with-gps.jpg');
  await adas.tap('Share story');

  await bens.openGrid();
  await bens.tap('Story by Ada, new');
  await bens.fill({ 'Reply by message': 'Lovely' });
  await expect(bens.button(/views?$/)).toBeHidden();
  await expect(
    bens.page.getByRole('img', { name: 'Photo', exact: true }).locator('img'),
  ).not.toHaveJSProperty('naturalWidth', 0);
  await bens.tap('Send');
  await bens.tap('Close stories');
  await bens.tap('Story by Ada, seen');
  await expect(slide(bens, 'Story 1 of 1')).toBeVisible();
  await expect(bens.button('Story by Ada, seen')).toBeVisible();
  await expect(adas.tab('Messages, 1 new')).toBeVisible();

  await adas.tap('Your story');
  await adas.tap('1 view');
  await expect(adas.sheet).toContainText(`@${ben.handle}`);
  await adas.tap('Close');
  await adas.tap('Story options');
  await adas.tap('Delete story');
  await adas.tap('Delete');
  await expect(adas.button('Your story: add one')).toBeVisible();
  await expect.poll(() => rings(bens)).toEqual([]);
});

test('the viewer takes taps, a hold and a swipe, and waits for a screen reader', async ({
  phoneOf,
}) => {
  const [reader, ada, ben] = await members('Reader', 'Ada', 'Ben');
  await storyFor(reader, ben, 3 * HOUR);
  await storyFor(reader, ada, 2 * HOUR);
  await storyFor(reader, ada, HOUR);
  const phone = await phoneOf(reader);
  const { mouse } = phone.page;
  const outlastAStory = () => phone.page.waitForTimeout(7000);
  await phone.openGrid();
  await expect.poll(() => rings(phone)).toHaveLength(2);

  await phone.tap('Story by Ada, new');
  await phone.tap('Next story');
  await expect(slide(phone, 'Story 2 of 2')).toBeVisible();
  await phone.tap('Previous story');
  await mouse.move(250, 300);
  await mouse.down();
  await outlastAStory();
  await expect(slide(phone, 'Story 1 of 2')).toBeVisible();
  await mouse.move(250, 600, { steps: 6 });
  await mouse.up();
  await expect
    .poll(() => rings(phone))
    .toEqual(['Story by Ben, new', 'Story by Ada, seen']);

  await phone.launch('?screenReader');
  await phone.openGrid();
  await phone.tap('Story by Ben, new');
  await outlastAStory();
  await expect(slide(phone, 'Story 1 of 1')).toBeVisible();
  await phone.text('Next story').click();
  await expect(slide(phone, 'Story 1 of 2')).toBeVisible();
});
