import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { colors, radii, space } from '../../../theme/tokens';

type StoryProgressProps = {
  count: number;
  index: number;
  progress: SharedValue<number>;
};

export function StoryProgress({ count, index, progress }: StoryProgressProps) {
  const filling = useAnimatedStyle(() => ({
    width: `${progress.get() * 100}%`,
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Story ${index + 1} of ${count}`}
      style={styles.bars}
    >
      {Array.from({ length: count }, (_, bar) => (
        <View key={bar} style={styles.track}>
          {bar < index && <View style={styles.filled} />}
          {bar === index && <Animated.View style={[styles.filled, filling]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: space.xs },
  track: {
    flex: 1,
    height: 3,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  filled: { height: 3, backgroundColor: colors.text },
});
