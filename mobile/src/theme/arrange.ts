import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from './tokens';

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
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  stack: { gap: space.md },
  centre: { alignItems: 'center', justifyContent: 'center' },
  touchable: { minHeight: sizes.touch },
  gutter: { paddingHorizontal: space.lg },
  listed: { marginHorizontal: space.lg, marginBottom: space.md },
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
