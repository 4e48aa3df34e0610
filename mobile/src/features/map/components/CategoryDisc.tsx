import { StyleSheet, View } from 'react-native';
import type { PlaceCategory } from '@porchlight/domain/places';
import { arrange } from '../../../theme/arrange';
import { colors, radii, sizes } from '../../../theme/tokens';
import { categoryLooks } from '../lib/categories';

type CategoryDiscProps = { category: PlaceCategory; pending?: boolean };

/** Decoration: the text beside it names the category and says "pending". */
export function CategoryDisc({ category, pending }: CategoryDiscProps) {
  const { icon: Icon, color } = categoryLooks[category];
  return (
    <View
      aria-hidden
      style={[
        arrange.centre,
        styles.disc,
        pending ? styles.pending : { backgroundColor: color },
      ]}
    >
      <Icon
        size={sizes.touch / 2}
        color={pending ? colors.muted : colors.ground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: sizes.touch, height: sizes.touch, borderRadius: radii.pill },
  pending: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.soft,
    backgroundColor: colors.fill,
  },
});
