import 'react-native-gesture-handler/jestSetup';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';
import {
  AudioSessionContext,
  createAudioSession,
} from '../../../audio/audioSession';
import { OverlaysContext } from '../../../components/overlays';
import { DeviceContext } from '../../../device/device';
import { useQueuedTrackIds } from '../lib/playback';
import { fakePlayer, fakeRecorder, trackOf } from '../test/fakeVoice';
import { PlaybackBar } from './PlaybackBar';
import { PlaybackProvider } from './PlaybackProvider';
import { VoiceClip } from './VoiceClip';
import { VoiceRecorder } from './VoiceRecorder';

const M4A_START = Buffer.from('\0\0\0\x18ftypmp42'.padEnd(32, '\0'));

let device, overlays;
beforeEach(() => {
  overlays = { tell: jest.fn(), tellFailure: jest.fn() };
  device = {
    recorder: fakeRecorder(),
    player: fakePlayer(),
    mediaStore: { resolve: url => (url === 'elsewhere' ? null : url) },
    permissions: {
      check: jest.fn(async () => 'denied'),
      request: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    files: {
      size: async () => 40000,
      read: async () => M4A_START,
      locate: async name => name,
      keepCopy: jest.fn(async () => {}),
      removeKept: jest.fn(async () => {}),
      removeTemporary: jest.fn(async () => {}),
    },
  };
});

async function show(children) {
  render(
    <DeviceContext value={device}>
      <AudioSessionContext value={createAudioSession()}>
        <OverlaysContext value={overlays}>
          <PlaybackProvider>{children}</PlaybackProvider>
        </OverlaysContext>
      </AudioSessionContext>
    </DeviceContext>,
  );
  await act(async () => {});
}

const press = (name, area = screen) =>
  act(async () => fireEvent.press(area.getByRole('button', { name })));

describe('the recorder', () => {
  const oldClip = {
    id: 'old',
    type: 'audio',
    durationSec: 9,
    file: { name: 'old.m4a', bytes: 1 },
  };
  const lasting = durationSec =>
    expect.objectContaining({ type: 'audio', durationSec });

  async function recordAgain(ms) {
    const onChange = jest.fn();
    await show(
      <VoiceRecorder limitSec={90} clip={oldClip} onChange={onChange} />,
    );
    await press('Record again');
    await act(async () => device.recorder.speak(ms));
    return onChange;
  }

  test('shows the time left, and discards the old clip only once the new one is kept', async () => {
    const onChange = await recordAgain(5000);
    expect(screen.getByText('1:25 left')).toBeVisible();
    expect(device.files.removeKept).not.toHaveBeenCalled();
    await press('Stop recording');
    expect(onChange.mock.calls).toEqual([[lasting(5)]]);
    expect(device.files.removeKept.mock.calls).toEqual([['old.m4a']]);
  });

  test('refuses a clip under 2 s, and the old one stays', async () => {
    const onChange = await recordAgain(1900);
    await press('Stop recording');
    expect(screen.getByText(/at least 2 seconds/)).toBeVisible();
    expect(onChange).not.toHaveBeenCalled();
    expect(device.files.removeKept).not.toHaveBeenCalled();
    expect(device.files.removeTemporary).toHaveBeenCalledTimes(1);
  });

  test('keeps the clip when its screen closes, and spares the old one, which may have been posted', async () => {
    const onChange = await recordAgain(70000);
    await screen.unmountAsync();
    expect(device.recorder.isOpen()).toBe(false);
    expect(onChange.mock.calls).toEqual([[lasting(70)]]);
    expect(device.files.removeKept).not.toHaveBeenCalled();
  });

  test('loses nothing when the disk is full', async () => {
    device.files.keepCopy.mockRejectedValueOnce(new Error('ENOSPC'));
    const onChange = await recordAgain(90000);
    expect(overlays.tellFailure).toHaveBeenCalledTimes(1);
    expect(device.files.removeTemporary).not.toHaveBeenCalled();
    await press('Save it again');
    expect(onChange.mock.calls).toEqual([[lasting(90)]]);
  });

  test('offers Settings until the microphone is allowed there', async () => {
    const comeBack = () =>
      act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
    device.permissions.request.mockResolvedValue('blocked');
    await show(
      <VoiceRecorder limitSec={90} clip={null} onChange={jest.fn()} />,
    );
    expect(screen.queryByText(/needs the microphone/)).toBeNull();

    await press('Start recording');
    expect(device.recorder.isOpen()).toBe(false);
    await press('Open Settings');
    expect(device.permissions.openSettings).toHaveBeenCalledTimes(1);
    await comeBack();
    expect(screen.getByText(/needs the microphone/)).toBeVisible();

    device.permissions.check.mockResolvedValue('granted');
    await comeBack();
    expect(screen.queryByText(/needs the microphone/)).toBeNull();
  });
});

describe('a clip', () => {
  test('is the only thing that renders while it plays', async () => {
    const rendered = [];
    const Queue = () => useQueuedTrackIds() && null;
    const parts = {
      a: <VoiceClip track={trackOf('a')} />,
      b: <VoiceClip track={trackOf('b')} />,
      queue: <Queue />,
    };
    await show(
      Object.entries(parts).map(([id, part]) => (
        <Profiler key={id} id={id} onRender={() => rendered.push(id)}>
          {part}
        </Profiler>
      )),
    );
    await press('Play', within(screen.getByLabelText('Bulletin a')));
    rendered.length = 0;
    act(() => device.player.sounds[0].onProgress(15000));
    expect(rendered).toEqual(['a']);
  });

  test('seeks under a screen reader, within its length', async () => {
    await show(<VoiceClip track={trackOf('a')} />);
    const positions = [];
    for (const actionName of ['increment', 'decrement', 'decrement']) {
      await act(async () =>
        fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
          nativeEvent: { actionName },
        }),
      );
      positions.push(device.player.sounds[0].positionMs);
    }
    expect(positions).toEqual([5000, 0, 0]);
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: '0:00 of 1:00',
    });
  });

  test('says so when it is not on this device', async () => {
    await show(<VoiceClip track={trackOf('elsewhere')} />);
    expect(screen.getByText(/not available on this device/)).toBeVisible();
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('can be opened and closed from the bar, and stops with the app', async () => {
    const onOpen = jest.fn();
    await show(
      <>
        <VoiceClip track={trackOf('a')} />
        <PlaybackBar onOpen={onOpen} />
      </>,
    );
    await press('Play');
    await press('Open Bulletin a');
    expect(onOpen).toHaveBeenCalledWith('a');
    await press('Close player');
    expect(screen.queryByLabelText('Now playing')).toBeNull();

    await press('Play');
    expect(device.player.audible()).toEqual(['a']);
    await screen.unmountAsync();
    expect(device.player.audible()).toEqual([]);
  });
});
