import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SECOND } from '@porchlight/domain/limits';
import { RoundButton } from '../../../components/RoundButton';
import { Typography } from '../../../components/Typography';
import { arrange } from '../../../theme/arrange';
import { sizes, space } from '../../../theme/tokens';
import { clockLength } from '../../../utils/wording';
import type { RecordingProgress } from '../lib/recordVoice';
import { barsIn, LevelBars } from './LevelBars';

const NEARLY_OVER_SEC = 10;

type RecordingPanelProps = {
  limitSec: number;
  /** Null until the microphone is open. */
  progress: RecordingProgress | null;
  busy: boolean;
  onStart(): void;
  onStop(): void;
};

export function RecordingPanel({
  limitSec,
  progress,
  busy,
  onStart,
  onStop,
}: RecordingPanelProps) {
  const [bars, setBars] = useState(0);
  const elapsedSec = Math.floor((progress?.elapsedMs ?? 0) / SECOND);
  const leftSec = limitSec - elapsedSec;
  const newest = Array.from(
    { length: bars },
    (_, bar) => progress?.levels.at(bar - bars) ?? 0,
  );

  return (
    <View style={[arrange.card, styles.panel]}>
      <Typography
        variant="overline"
        tone={progress ? 'danger' : 'muted'}
        centred
      >
        {progress ? 'Recording' : 'Ready when you are'}
      </Typography>
      <View role="timer" style={arrange.centre}>
        <Typography variant="display" style={styles.digits}>
          {clockLength(elapsedSec)}
        </Typography>
        <Typography
          variant="caption"
          tone={leftSec <= NEARLY_OVER_SEC ? 'danger' : 'muted'}
          style={styles.digits}
        >
          {`${clockLength(leftSec)} left`}
        </Typography>
      </View>
      <View
        onLayout={event => setBars(barsIn(event.nativeEvent.layout.width))}
        style={styles.level}
      >
        <LevelBars levels={newest} lit={progress ? bars : 0} />
      </View>
      {progress ? (
        <RoundButton
          label="Stop recording"
          icon={Square}
          look="danger"
          large
          onPress={onStop}
        />
      ) : (
        <RoundButton
          label="Start recording"
          icon={Mic}
          large
          disabled={busy}
          onPress={onStart}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', padding: space.lg },
  digits: { fontVariant: ['tabular-nums'] },
  level: { alignSelf: 'stretch', height: sizes.touch },
});
