import { useMemo, useSyncExternalStore } from 'react';
import { SECOND } from '@porchlight/domain/limits';
import { createRequiredContext } from '../../../utils/requiredContext';
import type { PlayQueue, PlayState, Track } from './playQueue';

export type { Track };

export const [PlaybackContext, usePlayback] =
  createRequiredContext<PlayQueue>('Playback');

/** Renders again only when the selected part changes. */
export function usePlayState<Part>(select: (state: PlayState) => Part): Part {
  const { subscribe, current } = usePlayback();
  return useSyncExternalStore(subscribe, () => select(current()));
}

/** The playing track and those after it. */
export function useQueuedTrackIds(): string[] {
  const queue = usePlayState(state => state.queue);
  return useMemo(() => queue.map(track => track.id), [queue]);
}

/** Null unless the track is the one in the player. */
export const useTrackStatus = ({ id }: Track) =>
  usePlayState(state => (state.queue[0]?.id === id ? state.status : null));

export function useTrackProgress({ id, media }: Track) {
  const positionMs = usePlayState(state =>
    state.queue[0]?.id === id ? state.positionMs : 0,
  );
  const durationSec = Math.max(1, media.durationSec ?? 0);
  return {
    durationSec,
    positionSec: Math.min(durationSec, positionMs / SECOND),
  };
}
