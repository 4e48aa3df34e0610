import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export type TappableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** Anything that can be tapped: a button to screen readers, dimmed while pressed. */
export function Tappable({ style, ...pressable }: TappableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
