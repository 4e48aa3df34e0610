import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  reactions,
  reactionSchema,
  type Reaction,
} from '@porchlight/domain/rooms';
import { Typography } from '../../../components/Typography';
import { useStored } from '../../../store/hooks';
import { REACTION_FLOAT_MS } from '../lib/shareReactions';

const RISE = 280;

function Floating({ reaction }: { reaction: Reaction }) {
  const age = useSharedValue(0);
  const rise = useReducedMotion() ? 0 : RISE;
  const drifting = useAnimatedStyle(() => ({
    opacity: 1 - age.get() ** 3,
    transform: [{ translateY: -rise * age.get() }],
  }));
  useEffect(
    () =>
      age.set(
        withTiming(1, {
          duration: REACTION_FLOAT_MS,
          reduceMotion: ReduceMotion.Never,
        }),
      ),
    [age],
  );

  const column = reactionSchema.options.indexOf(reaction);
  return (
    <Animated.View
      role="img"
      aria-label={reaction}
      style={[styles.floating, { left: `${column * 20}%` }, drifting]}
    >
      <Typography variant="display" centred allowFontScaling={false}>
        {reactions[reaction]}
      </Typography>
    </Animated.View>
  );
}

export function FloatingReactions() {
  const floating = useStored(state => state.visit?.reactions);
  return floating?.map(({ key, reaction }) => (
    <Floating key={key} reaction={reaction} />
  ));
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    bottom: '100%',
    width: '20%',
    pointerEvents: 'none',
  },
});
