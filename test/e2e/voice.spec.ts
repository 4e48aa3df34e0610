import {
  aClip,
  member,
  members,
  postsFor,
  storedWhere,
} from '../support/community';
import { expect, test } from '../support/fixtures';

const nowPlaying = phone =>
  phone.page.getByRole('group', { name: 'Now playing' });

test('acceptance 7: a take stops by itself at 90 s, and can be posted', async ({
  phoneOf,
}) => {
  test.slow();
  const [ada, ben] = await members('Ada', 'Ben');
  await ben.follow(ada.id);
  const adas = await phoneOf(ada);
  await adas.tap('New post');
  await adas.choose('Take');
  await adas.tap('Publish');
  await expect(adas.alert('Record something first')).toBeVisible();

  await adas.tap('Start recording');
  await expect(adas.text('Time is up')).toBeVisible({ timeout: 110000 });
  await adas.tap('Publish');

  const bens = await phoneOf(ben);
  const [received] = await Promise.all([
    bens.page.waitForRequest('**/media/**'),
    bens.tap('Play', bens.card('Voice take')),
  ]);
  const { seconds, loudness } = await bens.page.evaluate(async url => {
    const sound = await new AudioContext().decodeAudioData(
      await (await fetch(url)).arrayBuffer(),
    );
    const ending = sound.getChannelData(0).slice(-10 * sound.sampleRate);
    return {
      seconds: sound.duration,
      loudness: Math.sqrt(
        ending.reduce((sum, sample) => sum + sample ** 2, 0) / ending.length,
      ),
    };
  }, received.url());
  expect(Math.abs(seconds - 90)).toBeLessThan(1.5);
  expect(loudness).toBeGreaterThan(0.01);
  expect(await storedWhere('posts', 'authorId', ada.id)).toMatchObject([
    { kind: 'voice_take', durationSec: 90 },
  ]);
  await expect(nowPlaying(bens)).toBeVisible();
});

test('Catch up plays unheard bulletins in turn, while one moves around the app', async ({
  phoneOf,
}) => {
  const [radio, ben] = await members('Radio', 'Ben');
  const bulletin = title => ({
    kind: 'voice_bulletin',
    title,
    text: 'In short',
    media: [aClip()],
  });
  const [, second] = await postsFor(
    ben,
    radio,
    bulletin('Morning news'),
    bulletin('Evening news'),
  );
  const phone = await phoneOf(ben);

  await phone.tap(/^Catch up 2 new bulletins/);
  await phone.tap('Speed 1×', phone.card('Morning news'));
  await phone.tap('Speed 1.5×', phone.card('Morning news'));
  await phone.tab('Messages').click();
  await expect(nowPlaying(phone)).toContainText('Evening news');
  await phone.tap('Pause', nowPlaying(phone));
  await phone.tab('Feed').click();
  await expect(phone.button(/^Catch up 1 new bulletin/)).toBeVisible();

  await radio.write({ act: 'delete', targetType: 'post', id: second });
  await expect(nowPlaying(phone)).toBeHidden();
});

test('a denied microphone explains itself and offers Settings', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(await member('Ada'), { permissions: [] });
  await phone.tap('New post');
  await phone.choose('Bulletin');
  await phone.tap('Start recording');
  await expect(phone.button('Open Settings')).toBeVisible();
  await expect(phone.button('Stop recording')).toBeHidden();
});
