import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { SECOND } from '@porchlight/domain/limits';
import type { MediaRef } from '@porchlight/domain/media';
import { PillButton } from '../../../components/PillButton';
import { useDevice } from '../../../device/device';
import { arrange } from '../../../theme/arrange';
import { radii, space } from '../../../theme/tokens';
import { MediaImage } from '../../media/components/MediaImage';
import { VideoSurface } from '../../media/components/VideoSurface';

const PHOTO_MS = 6 * SECOND;
const HOLD_MS = 250;
const SWIPE_TO_CLOSE = 80;

export type StoryMoves = {
  onNext(): void;
  onPrevious(): void;
  onClose(): void;
};

type StoryStageProps = StoryMoves & {
  media: MediaRef;
  paused: boolean;
  progress: SharedValue<number>;
};

/** One story's picture: it runs the clock, and takes the taps, the hold and the swipe. */
export function StoryStage({
  media,
  paused,
  progress,
  onNext,
  onPrevious,
  onClose,
}: StoryStageProps) {
  const { watchScreenReader } = useDevice();
  const [screenReader, setScreenReader] = useState(false);
  const [held, setHeld] = useState(false);
  const [loaded, setLoaded] = useState(false);
  useEffect(() => watchScreenReader(setScreenReader), [watchScreenReader]);

  const startClock = useCallback(() => setLoaded(true), []);
  const counting = loaded && !paused && !held && !screenReader;
  const finish = useEffectEvent(onNext);
  useEffect(() => {
    if (!counting) {
      return;
    }
    const duration = (1 - progress.get()) * PHOTO_MS;
    // The bar is a clock, not a decoration, so it runs under reduced motion too.
    progress.set(
      withTiming(1, {
        duration,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timer = setTimeout(() => finish(), duration);
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
    };
  }, [counting, progress]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.lg)
    .onEnd(({ translationY }) => translationY > SWIPE_TO_CLOSE && onClose());

  const zone = {
    role: 'button',
    delayLongPress: HOLD_MS,
    onLongPress: () => setHeld(true),
    onPressOut: () => setHeld(false),
  } as const;

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.stage}>
        {media.type === 'video' ? (
          <VideoSurface
            media={media}
            paused={paused || held}
            onProgress={seconds =>
              progress.set(Math.min(1, seconds / (media.durationSec ?? 1)))
            }
            onEnd={() => screenReader || onNext()}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <MediaImage
            media={media}
            fit="contain"
            onSettled={startClock}
            style={StyleSheet.absoluteFill}
          />
        )}
        {screenReader ? (
          <View style={[arrange.spread, styles.buttons]}>
            <PillButton
              compact
              look="scrim"
              label="Previous story"
              onPress={onPrevious}
            />
            <PillButton
              compact
              look="scrim"
              label="Next story"
              onPress={onNext}
            />
          </View>
        ) : (
          <>
            <Pressable
              aria-label="Previous story"
              onPress={onPrevious}
              style={arrange.fill}
              {...zone}
            />
            <Pressable
              aria-label="Next story"
              onPress={onNext}
              style={styles.forward}
              {...zone}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  forward: { flex: 2 },
  buttons: { flex: 1, alignSelf: 'flex-end', padding: space.md },
});
