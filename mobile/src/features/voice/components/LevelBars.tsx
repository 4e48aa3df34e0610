import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, sizes } from '../../../theme/tokens';

const PITCH = 6;
const THICKNESS = 3;
const TALLEST = 34;

export const barsIn = (width: number) => Math.floor(width / PITCH);

type LevelBarsProps = {
  /** From 0 to 1, one for each bar. */
  levels: number[];
  /** How many bars, from the left, are in the lamp's colour. */
  lit: number;
};

/** Lies over its parent, so that its width never feeds back into the parent's layout. */
export function LevelBars({ levels, lit }: LevelBarsProps) {
  const strokes = levels.map((level, index) => {
    const height = Math.max(1, Math.round(level * TALLEST));
    return `M${(index + 0.5) * PITCH} ${(sizes.touch - height) / 2}v${height}`;
  });

  return (
    <Svg
      aria-hidden
      width={levels.length * PITCH}
      height={sizes.touch}
      strokeWidth={THICKNESS}
      strokeLinecap="round"
      style={styles.bars}
    >
      <Path d={strokes.slice(0, lit).join('')} stroke={colors.lamp} />
      <Path d={strokes.slice(lit).join('')} stroke={colors.track} />
    </Svg>
  );
}

const styles = StyleSheet.create({ bars: { position: 'absolute' } });
