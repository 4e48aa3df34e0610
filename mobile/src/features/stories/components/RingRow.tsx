import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MoreRows } from '../../../components/PagedList';
import { Tappable, type TappableProps } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { useDevice } from '../../../device/device';
import { useMe } from '../../../store/hooks';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { useRoutes } from '../../../utils/routes';
import { RING_SIZE, RingedAvatar } from '../../members/components/RingedAvatar';
import { useName } from '../../members/lib/useName';
import { hasUnseen, useRings, type Ring } from '../lib/useRings';

function Caption({ text }: { text: string }) {
  return (
    <Typography
      variant="caption"
      tone="muted"
      centred
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </Typography>
  );
}

function MemberRing({ ring, ...tappable }: TappableProps & { ring: Ring }) {
  const name = useName(ring.authorId);
  const unseen = hasUnseen(ring);
  return (
    <Tappable
      aria-label={`Story by ${name}, ${unseen ? 'new' : 'seen'}`}
      style={styles.ring}
      {...tappable}
    >
      <RingedAvatar id={ring.authorId} ring={unseen ? 'lit' : 'dim'} />
      <Caption text={name} />
    </Tappable>
  );
}

export function RingRow() {
  const me = useMe();
  const { mediaStore } = useDevice();
  const { navigate } = useRoutes();
  const { rings, paging } = useRings();
  const others = rings.filter(({ authorId }) => authorId !== me);
  const hasOwn = others.length < rings.length;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {mediaStore && (
        <Tappable
          aria-label={hasOwn ? 'Your story' : 'Your story: add one'}
          onPress={() =>
            hasOwn
              ? navigate('Stories', { authorIds: [me] })
              : navigate('NewStory')
          }
          style={styles.ring}
        >
          <RingedAvatar id={me} ring={hasOwn ? 'lit' : 'dashed'} />
          {!hasOwn && (
            <View style={styles.plus}>
              <Plus
                size={sizes.smallIcon}
                color={colors.onLamp}
                strokeWidth={3}
              />
            </View>
          )}
          <Caption text="Your story" />
        </Tappable>
      )}
      {others.map((ring, index) => (
        <MemberRing
          key={ring.authorId}
          ring={ring}
          onPress={() =>
            navigate('Stories', {
              authorIds: others.slice(index).map(({ authorId }) => authorId),
            })
          }
        />
      ))}
      <MoreRows paging={paging} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  ring: { width: RING_SIZE, gap: space.xs },
  plus: {
    position: 'absolute',
    top: RING_SIZE - space.xl,
    right: 0,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.lamp,
  },
});
