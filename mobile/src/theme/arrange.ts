import { StyleSheet } from 'react-native';
import { colors, radii, space } from './tokens';

/** The arrangements that most views need. */
export const arrange = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  stack: { gap: space.md },
  centre: { alignItems: 'center', justifyContent: 'center' },
  gutter: { paddingHorizontal: space.lg },
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
