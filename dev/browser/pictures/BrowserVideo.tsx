import { useEffect, useRef, type CSSProperties } from 'react';
import type { VideoProps } from '../../../mobile/src/device/media';
import { logFailure } from '../../../mobile/src/utils/errors';

export function BrowserVideo({ uri, paused, controls, ...on }: VideoProps) {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (paused) {
      video.current?.pause();
      return;
    }
    video.current?.play().catch((cause: DOMException) => {
      // Pausing or leaving before the first frame aborts the start, which is no fault.
      if (cause.name !== 'AbortError') {
        logFailure('starting a video')(cause);
      }
    });
  }, [paused, uri]);

  return (
    <video
      ref={video}
      playsInline
      aria-label="Video"
      src={uri}
      controls={controls}
      onLoadedData={() => on.onReady()}
      onTimeUpdate={event => on.onProgress(event.currentTarget.currentTime)}
      onEnded={() => on.onEnd()}
      onError={event => on.onError(event.currentTarget.error)}
      style={filling}
    />
  );
}

const filling: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
};
