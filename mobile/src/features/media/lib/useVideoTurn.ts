import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { useAudioSession } from '../../../audio/audioSession';
import { logFailure } from '../../../utils/errors';

type Turn = 'waiting' | 'held' | 'refused' | 'over';

/** Holds the audio session from mount until something else takes it or the screen loses focus. */
export function useVideoTurn(): Turn {
  const session = useAudioSession();
  const navigation = useContext(NavigationContext);
  const [turn, setTurn] = useState<Turn>('waiting');
  const videoGone = useRef<Promise<void>>(undefined);

  // On iOS a mounted video keeps the microphone, so the next holder waits until it has left the screen.
  useEffect(() => {
    if (turn !== 'held') {
      return;
    }
    let onGone: (() => void) | undefined;
    videoGone.current = new Promise(resolve => {
      onGone = resolve;
    });
    return onGone;
  }, [turn]);

  useEffect(() => {
    let latest: Promise<(() => void) | null> | null = null;

    function stop() {
      latest?.then(release => release?.(), logFailure('stopping a video'));
      latest = null;
      setTurn('over');
      return videoGone.current;
    }

    function start() {
      const claim = session.claim('video', () =>
        latest === claim ? stop() : undefined,
      );
      const settle = (next: Turn) => latest === claim && setTurn(next);
      latest = claim;
      setTurn('waiting');
      claim.then(
        release => settle(release ? 'held' : 'refused'),
        cause => {
          logFailure('starting a video')(cause);
          settle('over');
        },
      );
    }

    start();
    const endings = [
      navigation?.addListener('blur', stop),
      navigation?.addListener('focus', () => latest ?? start()),
      stop,
    ];
    return () => endings.forEach(end => end?.());
  }, [session, navigation]);

  return turn;
}
