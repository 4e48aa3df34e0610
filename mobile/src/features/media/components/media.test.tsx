import 'react-native-gesture-handler/jestSetup';
import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { StrictMode } from 'react';
import { Image, View } from 'react-native';
import {
  AudioSessionContext,
  BUSY_IN_ROOM,
  createAudioSession,
} from '../../../audio/audioSession';
import { OverlaysContext } from '../../../components/overlays';
import { DeviceContext } from '../../../device/device';
import { AttachmentTray } from './AttachmentTray';
import { MediaGallery } from './MediaGallery';
import { MediaImage } from './MediaImage';
import { UNAVAILABLE } from './Unavailable';
import { VideoSurface } from './VideoSurface';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

const video = name => ({
  type: 'video',
  url: `/${name}.mp4`,
  thumbUrl: `/${name}.jpg`,
});
const photo = {
  type: 'image',
  url: '/a.jpg',
  thumbUrl: '/a-thumb.jpg',
  alt: 'A harbour',
};
const playing = () =>
  screen.queryAllByTestId('video').map(({ props }) => props.uri);
const press = name =>
  act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]));

async function show(element, session = createAudioSession()) {
  const events = new EventEmitter();
  const listen = (event, listener) => {
    events.on(event, listener);
    return () => events.off(event, listener);
  };
  const overlays = { tell: jest.fn() };
  const device = {
    files: { locate: async name => name, removeKept: jest.fn(async () => {}) },
    mediaStore: { resolve: url => (url.startsWith('/') ? url : null) },
    watchNetwork: listener => listen('network', listener),
    Video: props => <View testID="video" {...props} />,
  };
  render(
    <StrictMode>
      <DeviceContext value={device}>
        <AudioSessionContext value={session}>
          <OverlaysContext value={overlays}>
            <NavigationContext value={{ addListener: listen }}>
              {element}
            </NavigationContext>
          </OverlaysContext>
        </AudioSessionContext>
      </DeviceContext>
    </StrictMode>,
  );
  const emit = (...event) => act(async () => events.emit(...event));
  await emit('network', true);
  return { ...device, ...overlays, session, emit };
}

test('nothing plays by itself, and one video plays at a time', async () => {
  await show(
    ['a', 'b'].map(name => <MediaGallery key={name} media={[video(name)]} />),
  );
  expect(playing()).toEqual([]);
  await press('Play video');
  expect(playing()).toEqual(['/a.mp4']);
  await press('Play video');
  expect(playing()).toEqual(['/b.mp4']);
});

test('a video stops when its screen loses focus, and stays stopped', async () => {
  const { emit, session } = await show(<MediaGallery media={[video('a')]} />);
  await press('Play video');
  await emit('blur');
  await emit('focus');
  expect(playing()).toEqual([]);
  expect(session.current()).toBeNull();
});

test('a video has gone before the recorder gets the audio session', async () => {
  const { session } = await show(<MediaGallery media={[video('a')]} />);
  await press('Play video');
  let whenGranted;
  await act(async () => {
    whenGranted = session.claim('recorder', jest.fn()).then(playing);
  });
  expect(await whenGranted).toEqual([]);
  expect(session.current()).toBe('recorder');
});

test('no video plays in a room, and the member is told why', async () => {
  const session = createAudioSession();
  const onSettled = jest.fn();
  await session.claim('room', jest.fn());
  const { tell } = await show(
    <>
      <MediaGallery media={[video('a')]} />
      <VideoSurface media={video('b')} paused={false} onSettled={onSettled} />
    </>,
    session,
  );
  await press('Play video');
  expect(playing()).toEqual([]);
  expect(tell).toHaveBeenCalledWith(BUSY_IN_ROOM);
  expect(screen.getByText(BUSY_IN_ROOM)).toBeOnTheScreen();
  expect(onSettled).toHaveBeenCalledTimes(1);
});

test('an address outside the store is never loaded', async () => {
  const onSettled = jest.fn();
  const foreign = { ...photo, url: 'https://elsewhere.invalid/a.jpg' };
  await show(<MediaImage media={foreign} onSettled={onSettled} />);
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  expect(screen.getByLabelText(`A harbour. ${UNAVAILABLE}`)).toBeOnTheScreen();
  expect(onSettled).toHaveBeenCalled();
});

test('a thumbnail that failed offline loads when the connection returns', async () => {
  const { emit } = await show(<MediaImage thumb media={photo} />);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  await emit('network', false);
  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  await emit('network', true);
  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(photo.thumbUrl);
});

test('the tray reorders photos, and discards one that is removed', async () => {
  const [a, b, c] = ['a', 'b', 'c'].map(id => ({
    id,
    type: 'image',
    file: { name: `${id}.jpg` },
  }));
  const onChange = jest.fn();
  const { files } = await show(
    <AttachmentTray attachments={[a, b, c]} onChange={onChange} />,
  );
  await press('Move photo 1 later');
  await press('Move photo 3 earlier');
  await press('Remove photo 2');
  expect(onChange.mock.calls.flat()).toEqual([
    [b, a, c],
    [a, c, b],
    [a, c],
  ]);
  expect(files.removeKept.mock.calls).toEqual([['b.jpg']]);
});
