import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { colors, radii, space } from '../../../theme/tokens';

type MediaTagProps = { text: string };

/** A count or a length in the corner of a picture. */
export function MediaTag({ text }: MediaTagProps) {
  return (
    <View style={styles.tag}>
      <Typography variant="label">{text}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
