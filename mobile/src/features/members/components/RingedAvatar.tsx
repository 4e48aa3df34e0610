import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { arrange } from '../../../theme/arrange';
import { colors } from '../../../theme/tokens';
import { MemberAvatar } from './MemberAvatar';

export const RING_SIZE = 72;

const strokes = {
  lit: { stroke: colors.lamp, strokeWidth: 3 },
  dim: { stroke: colors.track, strokeWidth: 1.5 },
  dashed: { stroke: colors.soft, strokeWidth: 1.5, strokeDasharray: '5 4' },
  none: {},
};

type RingedAvatarProps = { id: string; ring: keyof typeof strokes };

export function RingedAvatar({ id, ring }: RingedAvatarProps) {
  const centre = RING_SIZE / 2;
  return (
    <View aria-hidden style={[arrange.centre, styles.ring]}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={centre}
          cy={centre}
          r={centre - 1.5}
          fill="none"
          {...strokes[ring]}
        />
      </Svg>
      <MemberAvatar id={id} size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE },
});
