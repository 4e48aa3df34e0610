import { useEffect, useRef, useState } from 'react';
import { limits } from '@porchlight/domain/limits';
import { useAudioSession } from '../../../audio/audioSession';
import { useAction } from '../../../components/useAction';
import { useDevice } from '../../../device/device';
import type { Attachment } from '../../../media/attachment';
import { keepRecording } from '../../../media/recording';
import { tidyUp } from '../../../media/tidyUp';
import { discardAttachment } from '../../../media/upload';
import { logFailure } from '../../../utils/errors';
import { usePermission } from '../../permissions/lib/usePermission';
import {
  recordVoice,
  type Ending,
  type RecordedVoice,
  type RecordingProgress,
} from './recordVoice';
import { useLatest } from './useLatest';

const TOO_SHORT = `That was too short. Record for at least ${limits.voiceMinSec} seconds.`;

const remarks: Record<Ending, string | null> = {
  stopped: null,
  limit: 'Time is up. Your recording is kept.',
  interrupted: 'The recording was interrupted. What you said so far is kept.',
};

export type RecorderOptions = {
  limitSec: number;
  clip: Attachment | null;
  /** Also called after unmounting, with what was being recorded. */
  onChange(clip: Attachment | null): void;
};

export function useRecorder(options: RecorderOptions) {
  const device = useDevice();
  const session = useAudioSession();
  const microphone = usePermission('microphone');
  const latest = useLatest(options);
  const mounted = useRef(false);
  const running = useRef<{ stop(): void }>(null);
  const [progress, setProgress] = useState<RecordingProgress | null>(null);
  const [remark, setRemark] = useState<string | null>(null);
  const [unsaved, setUnsaved] = useState<RecordedVoice | null>(null);

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      running.current?.stop();
    };
  }, []);

  const throwAway = ({ uri }: RecordedVoice) =>
    tidyUp([device.files.removeTemporary(uri)]);

  async function keep(voice: RecordedVoice) {
    setUnsaved(voice);
    const kept = await keepRecording(device, voice);
    const { clip: replaced, onChange } = latest.current;
    onChange(kept);
    setUnsaved(null);
    setRemark(remarks[voice.ending]);
    // Once unmounted there is no telling whether the old clip has been posted meanwhile.
    if (replaced && mounted.current) {
      discardAttachment(device, replaced).catch(
        logFailure('removing a replaced recording'),
      );
    }
  }

  const record = useAction(async () => {
    setRemark(null);
    if (!(await microphone.request()) || !mounted.current) {
      return;
    }
    const recording = recordVoice({
      recorder: device.recorder,
      session,
      limitSec: options.limitSec,
      onProgress: setProgress,
    });
    running.current = recording;
    try {
      const voice = await recording.result;
      if (voice?.tooShort) {
        setRemark(TOO_SHORT);
        await throwAway(voice);
      } else if (voice) {
        await Promise.all([keep(voice), unsaved && throwAway(unsaved)]);
      }
    } finally {
      setProgress(null);
    }
  });
  const save = useAction(keep);

  return {
    busy: record.busy || save.busy,
    refused: microphone.refused,
    progress,
    remark,
    start: () => record.run(),
    stop: () => running.current?.stop(),
    /** Set while a finished recording could not be stored. */
    saveAgain: unsaved && (() => save.run(unsaved)),
  };
}
