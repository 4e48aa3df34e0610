import { useEffect, useState, type ReactNode } from 'react';
import { useAudioSession } from '../../../audio/audioSession';
import { useDevice } from '../../../device/device';
import { habits } from '../../../store/habits';
import { health } from '../../../store/health';
import { useContent, useRuntime, useStored } from '../../../store/hooks';
import { posts } from '../../../store/overlay';
import {
  compareClocks,
  watchDiscards,
  watchProfileChanges,
} from '../../../store/upkeep';
import { logFailure } from '../../../utils/errors';
import { useForeground } from '../../../utils/useForeground';
import { PushBanner } from '../../notifications/components/PushBanner';
import { useRefusalNotices } from '../../outbox/lib/useRefusalNotices';
import { createRoomDoor, RoomDoorContext } from '../../rooms/lib/roomDoor';
import { PlaybackProvider } from '../../voice/components/PlaybackProvider';
import { usePlayback, useQueuedTrackIds } from '../../voice/lib/playback';

/** Silences a queued post that is removed, or whose author is blocked. */
function TrackGuard({ postId }: { postId: string }) {
  const { drop } = usePlayback();
  const gone = useContent(posts, postId)[0] === null;
  useEffect(() => {
    if (gone) {
      drop(postId);
    }
  }, [gone, drop, postId]);
  return null;
}

function Upkeep() {
  const runtime = useRuntime();
  const foreground = useForeground();
  const offline = useStored(health.selectors.isOffline);
  useRefusalNotices();
  useEffect(() => watchProfileChanges(runtime), [runtime]);
  useEffect(() => watchDiscards(runtime), [runtime]);
  useEffect(() => {
    if (!foreground) {
      runtime.save().catch(logFailure('saving'));
    } else if (!offline) {
      compareClocks(runtime).catch(logFailure('asking for the time'));
    }
  }, [runtime, foreground, offline]);

  return useQueuedTrackIds().map(id => <TrackGuard key={id} postId={id} />);
}

/** What runs for as long as an admitted member has the app open. */
export function MemberServices({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const { roomAudio } = useDevice();
  const audioSession = useAudioSession();
  const [door] = useState(() =>
    createRoomDoor(runtime, roomAudio, audioSession),
  );
  useEffect(() => door.leave, [door]);

  return (
    <RoomDoorContext value={door}>
      <PlaybackProvider
        onHeard={id => runtime.store.dispatch(habits.actions.heard(id))}
      >
        {children}
        <Upkeep />
        <PushBanner />
      </PlaybackProvider>
    </RoomDoorContext>
  );
}
