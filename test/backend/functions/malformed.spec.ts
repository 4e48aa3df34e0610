import { HOUR } from '@porchlight/domain/limits';
import { sweepRooms } from '../../../backend/src';
import { openRoom, suspend } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { ago } from '../support/samples';
import { patch, stored } from '../support/stored';
import { deliver } from '../support/triggers';

// Its id sorts first, so that every sweep meets it before the others.
const BROKEN_ROOM = 'rooms/0_broken';

test('a malformed room does not stop the sweep of the others', async ({
  ada,
  ben,
}) => {
  const room = `rooms/${await openRoom(ada, ben)}`;
  await patch(BROKEN_ROOM, { state: 'live' });
  for (const path of [BROKEN_ROOM, room]) {
    await patch(`${path}/heartbeats/${ben.id}`, { at: ago(HOUR) });
  }
  await sweepRooms.run({});
  expect(Object.keys((await stored(room)).seats)).toEqual([ada.id]);
});

test('a malformed room does not stop a suspension', async ({
  ada,
  mod,
  triggers,
}) => {
  const postId = await ada.post('Abuse');
  await patch(BROKEN_ROOM, { state: 'live', seats: { [ada.id]: 'seat' } });
  await suspend(mod, ada);
  await triggers.settle();
  expect(await stored(`posts/${postId}`)).toMatchObject({
    authorActive: false,
  });
});

test('the event of a malformed document is not sent again and again', async ({
  ada,
  triggers,
}) => {
  await triggers.settle();
  await patch(`posts/${await ada.post('Hello')}`, { text: null });
  const [event] = await triggers.take();
  await expect(deliver(event)).resolves.toBeUndefined();
});
