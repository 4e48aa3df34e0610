import { Image, StyleSheet, View } from 'react-native';
import { firstCharacters } from '@porchlight/domain/text';
import { avatarColors, colors, radii } from '../theme/tokens';
import { Typography } from './Typography';

const scale = {
  small: { side: 32, initial: 'label' },
  medium: { side: 44, initial: 'strong' },
  large: { side: 60, initial: 'title' },
  huge: { side: 88, initial: 'display' },
} as const;

export type AvatarSize = keyof typeof scale;

type AvatarProps = {
  /** Decides the colour, so that a member keeps theirs through a change of name. */
  seed: string;
  name: string;
  uri?: string | null;
  size?: AvatarSize;
};

export function Avatar({ seed, name, uri, size = 'medium' }: AvatarProps) {
  const { side, initial } = scale[size];
  const sum = Array.from(seed).reduce((all, c) => all + c.charCodeAt(0), 0);
  const backgroundColor = name
    ? avatarColors[sum % avatarColors.length]
    : colors.fill;

  return (
    <View
      aria-hidden
      style={[styles.disc, { width: side, height: side, backgroundColor }]}
    >
      <Typography variant={initial} allowFontScaling={false}>
        {firstCharacters(name, 1).toUpperCase()}
      </Typography>
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
