import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { grounds } from '../../../components/buttonLooks';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { useMark } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { compactCount, counted } from '../../../utils/wording';

export function LikeButton({ postId }: { postId: string }) {
  const { on, count, toggle } = useMark('like', postId);
  const scale = useSharedValue(1);
  const beating = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const tone = on ? 'lamp' : 'text';

  function press() {
    if (!on) {
      scale.set(
        withSequence(
          withTiming(1.35, { duration: 110 }),
          withTiming(1, { duration: 140 }),
        ),
      );
    }
    toggle();
  }

  return (
    <Tappable
      aria-label={`${on ? 'Unlike' : 'Like'}, ${counted(count, 'like')}`}
      onPress={press}
      style={[arrange.row, styles.pill, grounds[on ? 'wash' : 'quiet']]}
    >
      <Animated.View style={beating}>
        <Heart
          size={sizes.icon}
          color={colors[tone]}
          fill={on ? colors.lamp : colors.clear}
        />
      </Animated.View>
      <Typography variant="label" tone={tone}>
        {compactCount(count)}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
  },
});
