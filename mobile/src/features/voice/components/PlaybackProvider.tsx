import { useEffect, useState, type ReactNode } from 'react';
import { useAudioSession } from '../../../audio/audioSession';
import { useOverlays } from '../../../components/overlays';
import { useDevice } from '../../../device/device';
import { resolveMediaUrl } from '../../../media/address';
import { PlaybackContext } from '../lib/playback';
import { createPlayQueue } from '../lib/playQueue';
import { useLatest } from '../lib/useLatest';

type PlaybackProviderProps = {
  /** A track played to its end. */
  onHeard?(trackId: string): void;
  children: ReactNode;
};

export function PlaybackProvider({ onHeard, children }: PlaybackProviderProps) {
  const device = useDevice();
  const session = useAudioSession();
  const { tell } = useOverlays();
  const heard = useLatest(onHeard);
  const [playback] = useState(() =>
    createPlayQueue({
      player: device.player,
      session,
      locate: url => resolveMediaUrl(device, url),
      onHeard: trackId => heard.current?.(trackId),
      tell,
    }),
  );

  useEffect(() => playback.stop, [playback]);

  return <PlaybackContext value={playback}>{children}</PlaybackContext>;
}
