import sharp from 'sharp';
import { urlsOf } from '@porchlight/domain/media';
import { holdsLocation } from '../../dev/media/test/samples';
import {
  aPhoto,
  isInStore,
  mediaBytes,
  member,
  members,
  postsFor,
  storedWhere,
} from '../support/community';
import { expect, test } from '../support/fixtures';

const PHOTO = 'sideways-with-gps.jpg';

async function publishedMedia(author) {
  const posts = () => storedWhere('posts', 'authorId', author.id);
  await expect.poll(posts).toHaveLength(1);
  const [{ media }] = await posts();
  for (const url of media.flatMap(urlsOf)) {
    expect(holdsLocation(mediaBytes(url))).toBe(false);
  }
  return media;
}

const loadedImages = within =>
  within
    .locator('img')
    .evaluateAll(images =>
      images
        .filter(image => image.naturalWidth > 0)
        .map(image => new URL(image.src).pathname),
    );

test('acceptance 4: two photos show at the top of the feed and in the profile grid', async ({
  phoneOf,
}) => {
  const [ada, ben] = await members('Ada', 'Ben');
  await ben.follow(ada.id);
  const [adas, bens] = await Promise.all([phoneOf(ada), phoneOf(ben)]);
  await expect(adas.heading('Your feed is quiet')).toBeVisible();

  await adas.tap('New post');
  await adas.fill({ Text: 'Two views' });
  await adas.pickFiles('Add photos', PHOTO, PHOTO);
  await adas.button('Remove photo 2').waitFor();
  await adas.tap('Publish');

  await expect(adas.page.getByRole('article').first()).toContainText(
    /1 \/ 2.*Two views/,
  );
  const media = await publishedMedia(ada);
  expect(media).toHaveLength(2);
  const { width, height } = await sharp(mediaBytes(media[0].url)).metadata();
  expect({ width, height }).toEqual(
    (await sharp(mediaBytes(aPhoto().url)).metadata()).autoOrient,
  );
  await expect
    .poll(() => loadedImages(bens.card('Two views')))
    .toContain(media[0].url);

  await adas.tap('My profile');
  const tile = adas.button('Photo by Ada: Two views');
  await expect.poll(() => loadedImages(tile)).toEqual([media[0].thumbUrl]);

  await tile.click();
  await adas.tap('Post options');
  await adas.tap('Delete post');
  await adas.tap('Delete');
  await expect(bens.card('Two views')).toBeHidden();
  await expect.poll(() => media.flatMap(urlsOf).filter(isInStore)).toEqual([]);
});

for (const sample of ['with-location.mp4', 'with-location.mov']) {
  test(`${sample} loses its location, and plays for another member on a tap`, async ({
    phoneOf,
  }) => {
    const [ada, ben] = await members('Ada', 'Ben');
    await ben.follow(ada.id);
    const [adas, bens] = await Promise.all([phoneOf(ada), phoneOf(ben)]);

    await adas.tap('New post');
    await adas.pickFiles('Add a video', sample);
    await adas.button(/^Remove video/).waitFor();
    await adas.tap('Publish');
    expect(await publishedMedia(ada)).toMatchObject([{ type: 'video' }]);

    await bens.button(/^Play video/).waitFor();
    await expect(bens.page.locator('video')).toHaveCount(0);
    await bens.tap(/^Play video/);
    await bens.page.waitForFunction(() => {
      const video = document.querySelector('video');
      return video?.videoWidth > 0 && video.currentTime > 0;
    });
  });
}

test('unsuitable files are refused with the cause, and the draft stays', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(await member('Ada'));
  await phone.tap('New post');
  await phone.fill({ Text: 'Still here' });

  for (const [button, sample, cause] of [
    ['Add a video', '61-seconds.mp4', /60 seconds/],
    ['Add photos', 'not-a-photo.jpg', /isn’t a photo/],
    ['Add photos', 'with-gps.heic', /JPEG/],
  ]) {
    await phone.pickFiles(button, sample);
    await expect(
      phone.page.locator('[aria-live]').filter({ hasText: cause }),
    ).toBeVisible();
  }
  await expect(phone.button(/^Remove/)).toHaveCount(0);
  await expect(phone.field('Text')).toHaveValue('Still here');
});

test('an upload cut off halfway survives a restart, and resumes where it stopped', async ({
  phoneOf,
}) => {
  const ada = await member('Ada');
  const phone = await phoneOf(ada);
  phone.expectErrors(/net::ERR_/);
  const uploaded = [];
  let allowed = 2;
  await phone.context.route('**/media/**', route => {
    const isUpload = route.request().method() === 'PUT';
    if (isUpload && uploaded.length >= allowed) {
      return route.abort();
    }
    uploaded.push(...(isUpload ? [route.request().url()] : []));
    return route.continue();
  });

  await phone.tap('New post');
  await phone.fill({ Text: 'Half way up' });
  await phone.pickFiles('Add photos', PHOTO, PHOTO);
  await phone.button('Remove photo 2').waitFor();
  await phone.tap('Publish');
  await expect(phone.alert('The upload failed')).toBeVisible();

  await phone.page.reload();
  await expect(phone.card('Half way up')).toContainText('1 / 2');
  await expect(phone.button('Retry', phone.card('Half way up'))).toBeVisible();
  expect(await storedWhere('posts', 'authorId', ada.id)).toEqual([]);

  allowed = Infinity;
  expect(await publishedMedia(ada)).toHaveLength(2);
  expect(uploaded).toHaveLength(4);
});

test('media from outside the store is never loaded', async ({ phoneOf }) => {
  const [ada, ben] = await members('Ada', 'Ben');
  await postsFor(ben, ada, {
    text: 'Look',
    media: [{ ...aPhoto(), url: '/elsewhere/pixel.jpg' }],
  });
  const requests = [];
  const phone = await phoneOf(ben, {
    prepare: page =>
      page.on('request', request => requests.push(request.url())),
  });

  await expect(phone.card('Look')).toContainText(
    'Not available on this device',
  );
  expect(requests.filter(url => url.includes('pixel'))).toEqual([]);
});
