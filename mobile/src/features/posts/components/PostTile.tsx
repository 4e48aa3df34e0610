import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ownerOf } from '@porchlight/domain/ids';
import { Tappable } from '../../../components/Tappable';
import { useContent } from '../../../store/hooks';
import { posts } from '../../../store/overlay';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { useRoutes } from '../../../utils/routes';
import { MediaImage } from '../../media/components/MediaImage';
import { useName } from '../../members/lib/useName';
import { summaryOf } from '../lib/kinds';

export const PostTile = memo(({ id }: { id: string }) => {
  const [post, unsent] = useContent(posts, id);
  const author = useName(ownerOf(id));
  const { navigate } = useRoutes();
  const Mark = unsent ? Clock : Images;

  return post?.media[0] ? (
    <Tappable
      aria-label={`Photo by ${author}: ${post.media[0].alt ?? summaryOf(post)}`}
      onPress={() => navigate('Post', { postId: id })}
      style={styles.tile}
    >
      <MediaImage media={post.media[0]} thumb style={styles.photo} />
      {(unsent || post.media.length > 1) && (
        <View style={styles.mark}>
          <Mark size={sizes.smallIcon} color={colors.text} />
        </View>
      )}
    </Tappable>
  ) : null;
});

const styles = StyleSheet.create({
  tile: { padding: 1 },
  photo: { aspectRatio: 1, borderRadius: space.xs },
  mark: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
