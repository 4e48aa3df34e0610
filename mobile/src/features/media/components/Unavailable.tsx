import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { arrange } from '../../../theme/arrange';
import { colors, sizes, space } from '../../../theme/tokens';

export const UNAVAILABLE = 'Not available on this device';

type UnavailableProps = { small?: boolean };

/** Covers the place of media that cannot be loaded. */
export function Unavailable({ small }: UnavailableProps) {
  return (
    <View style={[StyleSheet.absoluteFill, arrange.centre, styles.cover]}>
      <ImageOff size={sizes.icon} color={colors.muted} />
      <Typography
        variant="caption"
        tone="muted"
        centred
        allowFontScaling={!small}
      >
        {UNAVAILABLE}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { gap: space.xs, padding: space.xs, backgroundColor: colors.fill },
});
