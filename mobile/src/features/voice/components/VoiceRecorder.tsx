import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { previewRef } from '../../../media/attachment';
import { arrange } from '../../../theme/arrange';
import { clockLength } from '../../../utils/wording';
import { SettingsPrompt } from '../../permissions/components/SettingsPrompt';
import { useRecorder, type RecorderOptions } from '../lib/useRecorder';
import { PlaybackProvider } from './PlaybackProvider';
import { RecordingPanel } from './RecordingPanel';
import { VoiceClip } from './VoiceClip';

type VoiceRecorderProps = RecorderOptions & {
  /** True from the start of a recording until it is kept, when posting should wait. */
  onBusyChange?(busy: boolean): void;
};

export function VoiceRecorder({
  onBusyChange,
  ...options
}: VoiceRecorderProps) {
  const { limitSec, clip } = options;
  const { busy, refused, progress, remark, start, stop, saveAgain } =
    useRecorder(options);

  useEffect(() => {
    if (busy && onBusyChange) {
      onBusyChange(true);
      return () => onBusyChange(false);
    }
  }, [busy, onBusyChange]);

  return (
    <View style={arrange.stack}>
      {clip && !busy ? (
        <View style={arrange.card}>
          {/* A player of its own, so that a replay leaves the listening queue as it was. */}
          <PlaybackProvider key={clip.id}>
            <VoiceClip
              track={{
                id: clip.id,
                title: 'Your recording',
                media: previewRef(clip),
              }}
            />
          </PlaybackProvider>
          {(clip.durationSec ?? 0) > limitSec && (
            <Notice
              text={`This recording is longer than the ${clockLength(limitSec)} that fits here.`}
            />
          )}
          <PillButton
            label="Record again"
            icon={RotateCcw}
            look="quiet"
            onPress={start}
          />
        </View>
      ) : (
        <RecordingPanel
          limitSec={limitSec}
          progress={progress}
          busy={busy}
          onStart={start}
          onStop={stop}
        />
      )}
      <Notice text={remark} tone="lamp" />
      {saveAgain && !busy && (
        <Notice text="Your new recording isn’t saved yet. Check that this device has free space.">
          <PillButton label="Save it again" compact onPress={saveAgain} />
        </Notice>
      )}
      {refused && (
        <SettingsPrompt text="Porchlight needs the microphone to record your voice. You can allow it in Settings." />
      )}
    </View>
  );
}
