import Check from 'lucide-react-native/icons/check';
import { ScrollView, StyleSheet } from 'react-native';
import { placeCategories, type PlaceCategory } from '@porchlight/domain/places';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { arrange } from '../../../theme/arrange';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { categoryLooks } from '../lib/categories';

type CategoryFilterProps = {
  /** None selected means all. */
  selected: PlaceCategory[];
  onChange(selected: PlaceCategory[]): void;
};

export function CategoryFilter({ selected, onChange }: CategoryFilterProps) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Filter by category"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[arrange.row, arrange.gutter]}
    >
      {placeCategories.map(category => {
        const { label, icon, color } = categoryLooks[category];
        const isOn = selected.includes(category);
        const others = selected.filter(other => other !== category);
        const Icon = isOn ? Check : icon;
        return (
          <Tappable
            key={category}
            role="checkbox"
            aria-label={label}
            aria-checked={isOn}
            style={[
              arrange.row,
              styles.toggle,
              isOn && { backgroundColor: color },
            ]}
            onPress={() => onChange(isOn ? others : [...others, category])}
          >
            <Icon size={sizes.icon} color={isOn ? colors.onLamp : color} />
            <Typography variant="label" tone={isOn ? 'onLamp' : 'text'}>
              {label}
            </Typography>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  toggle: {
    minHeight: sizes.touch,
    paddingStart: space.md,
    paddingEnd: space.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
});
