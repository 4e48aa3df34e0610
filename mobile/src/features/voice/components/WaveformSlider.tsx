import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Typography } from '../../../components/Typography';
import { sizes } from '../../../theme/tokens';
import { clockLength } from '../../../utils/wording';
import { decodeWaveform } from '../lib/waveform';
import { barsIn, LevelBars } from './LevelBars';

// A shorter move is a tap, and a vertical one scrolls the list.
const DRAG_SLOP = 8;

const stepsSec: Partial<Record<string, number>> = {
  increment: 5,
  decrement: -5,
  ArrowRight: 5,
  ArrowLeft: -5,
};

const stepActions = [{ name: 'increment' }, { name: 'decrement' }];

type WaveformSliderProps = {
  waveform: string;
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
};

/** A clip's waveform, which seeks, and the time that is left. */
export function WaveformSlider({
  waveform,
  positionSec,
  durationSec,
  onSeek,
}: WaveformSliderProps) {
  const [width, setWidth] = useState(0);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? positionSec;
  const levels = decodeWaveform(waveform, barsIn(width));

  const within = (sec: number) => Math.min(durationSec, Math.max(0, sec));
  const secAt = ({ x }: { x: number }) => within((x / width) * durationSec);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate(touch => setDraggedSec(secAt(touch)))
    .onEnd((touch, lifted) => lifted && onSeek(secAt(touch)))
    .onFinalize(() => setDraggedSec(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_SLOP)
    .onStart(touch => onSeek(secAt(touch)));

  function step(command: string) {
    const stepSec = stepsSec[command];
    if (stepSec) {
      onSeek(within(positionSec + stepSec));
    }
  }

  // React Native has this event, but its typings do not list it yet.
  const keyboard = {
    onKeyDown: (event: { nativeEvent: { key: string } }) =>
      step(event.nativeEvent.key),
  };

  return (
    <>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label="Position"
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={Math.round(shownSec)}
          aria-valuetext={[shownSec, durationSec].map(clockLength).join(' of ')}
          accessibilityActions={stepActions}
          onAccessibilityAction={event => step(event.nativeEvent.actionName)}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.slider}
          {...keyboard}
        >
          <LevelBars
            levels={levels}
            lit={Math.ceil((shownSec / durationSec) * levels.length)}
          />
        </View>
      </GestureDetector>
      <Typography
        aria-hidden
        variant="caption"
        tone="muted"
        style={styles.time}
      >
        {clockLength(durationSec - shownSec)}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touch },
  time: { fontVariant: ['tabular-nums'] },
});
