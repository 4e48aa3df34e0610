import { StyleSheet, View } from 'react-native';
import { arrange } from '../theme/arrange';
import { colors, radii, sizes, space } from '../theme/tokens';

export type LoadingShape = keyof typeof shapes;

function RowShape() {
  return (
    <View style={arrange.row}>
      <View style={[styles.bone, styles.disc]} />
      <View style={styles.lines}>
        <View style={[styles.bone, styles.longLine]} />
        <View style={[styles.bone, styles.shortLine]} />
      </View>
    </View>
  );
}

const shapes = {
  rows: RowShape,
  cards: () => (
    <View style={arrange.card}>
      <RowShape />
      <View style={[styles.bone, styles.block]} />
    </View>
  ),
  tiles: () => (
    <View style={arrange.row}>
      {[0, 1, 2].map(tile => (
        <View key={tile} style={[styles.bone, styles.tile]} />
      ))}
    </View>
  ),
  bubbles: () => (
    <>
      <View style={[styles.bone, styles.bubble]} />
      <View style={[styles.bone, styles.bubble, styles.own]} />
    </>
  ),
};

export function LoadingShapes({ shape }: { shape: LoadingShape }) {
  const Shape = shapes[shape];
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[arrange.gutter, arrange.stack]}
    >
      {[0, 1, 2].map(index => (
        <Shape key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bone: { borderRadius: radii.media, backgroundColor: colors.fill },
  disc: { width: sizes.touch, height: sizes.touch, borderRadius: radii.pill },
  lines: { flex: 1, gap: space.sm },
  longLine: { width: '55%', height: space.md },
  shortLine: { width: '30%', height: space.md },
  block: { height: 140 },
  tile: { flex: 1, aspectRatio: 1 },
  bubble: { width: '60%', height: sizes.field },
  own: { alignSelf: 'flex-end' },
});
