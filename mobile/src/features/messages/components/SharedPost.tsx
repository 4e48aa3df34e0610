import { StyleSheet, View } from 'react-native';
import { ownerOf } from '@porchlight/domain/ids';
import { MemberText } from '../../../components/MemberText';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { useContent } from '../../../store/hooks';
import { posts } from '../../../store/overlay';
import { colors, radii, space } from '../../../theme/tokens';
import { useRoutes } from '../../../utils/routes';
import { MediaImage } from '../../media/components/MediaImage';
import { useName } from '../../members/lib/useName';
import { summaryOf } from '../../posts/lib/kinds';

export function SharedPost({ postId }: { postId: string }) {
  const { navigate } = useRoutes();
  const [post] = useContent(posts, postId);
  const author = useName(ownerOf(postId));
  const picture = post?.media.find(({ type }) => type !== 'audio');

  return post ? (
    <Tappable
      aria-label={`Post by ${author}: ${summaryOf(post)}`}
      onPress={() => navigate('Post', { postId })}
      style={styles.card}
    >
      {picture && <MediaImage media={picture} thumb style={styles.picture} />}
      <View style={styles.words}>
        <Typography variant="strong" numberOfLines={1}>
          {author}
        </Typography>
        <MemberText
          variant="caption"
          tone="muted"
          numberOfLines={3}
          text={summaryOf(post)}
        />
      </View>
    </Tappable>
  ) : (
    <Typography tone="muted" style={[styles.card, styles.words]}>
      {post === null
        ? 'This post is no longer available.'
        : 'Loading the post…'}
    </Typography>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.media,
    backgroundColor: colors.card,
  },
  picture: { aspectRatio: 1.7 },
  words: { padding: space.md },
});
