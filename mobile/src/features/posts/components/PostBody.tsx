import Quote from 'lucide-react-native/icons/quote';
import { StyleSheet, View } from 'react-native';
import { hasTitle, type Post } from '@porchlight/domain/posts';
import { MemberText } from '../../../components/MemberText';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { useStored } from '../../../store/hooks';
import { selectCommentCount } from '../../../store/marks';
import { arrange } from '../../../theme/arrange';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { useRoutes } from '../../../utils/routes';
import { counted } from '../../../utils/wording';
import { MediaGallery } from '../../media/components/MediaGallery';
import { MeetupDetails } from '../../meetups/components/MeetupDetails';
import { RichText } from '../../members/components/RichText';
import { VoiceClip } from '../../voice/components/VoiceClip';
import { kindNames, trackOf } from '../lib/kinds';

type PostBodyProps = { post: Post; unsent: boolean; folds: boolean };

function Headline({ post }: { post: Post }) {
  const { navigate } = useRoutes();
  const replies = useStored(state => selectCommentCount(state, post.id));
  return (
    <Tappable
      onPress={() => navigate('Post', { postId: post.id })}
      style={styles.headline}
    >
      <Typography variant="overline" tone="lamp">
        {kindNames[post.kind]}
        {post.kind === 'discussion' &&
          ` · ${counted(replies, 'reply', 'replies')}`}
      </Typography>
      <MemberText variant="heading" text={post.title} />
    </Tappable>
  );
}

export function PostBody({ post, unsent, folds }: PostBodyProps) {
  const track = trackOf(post);
  const words = <RichText text={post.text} folds={folds} />;

  if (track && post.kind === 'voice_take') {
    return (
      <View style={[arrange.stack, styles.take]}>
        <View style={arrange.row}>
          <Quote size={sizes.smallIcon} color={colors.text} />
          <Typography variant="overline">{kindNames.voice_take}</Typography>
        </View>
        <VoiceClip track={track} />
        {words}
      </View>
    );
  }
  return (
    <>
      {hasTitle(post.kind) && <Headline post={post} />}
      {post.meetup && (
        <MeetupDetails postId={post.id} meetup={post.meetup} unsent={unsent} />
      )}
      {track ? (
        <VoiceClip track={track} />
      ) : (
        post.media.length > 0 && <MediaGallery media={post.media} />
      )}
      {words}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.xs },
  take: {
    padding: space.md,
    borderRadius: radii.card,
    borderTopLeftRadius: space.xs,
    backgroundColor: colors.ownBubble,
  },
});
