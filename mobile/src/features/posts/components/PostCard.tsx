import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { View } from 'react-native';
import { RoundButton } from '../../../components/RoundButton';
import { useContent } from '../../../store/hooks';
import { posts } from '../../../store/overlay';
import { arrange } from '../../../theme/arrange';
import { Byline } from '../../members/components/Byline';
import { DeliveryOf } from '../../outbox/components/Delivery';
import { usePostMenu } from '../lib/usePostMenu';
import { PostActions } from './PostActions';
import { PostBody } from './PostBody';

type PostCardProps = { id: string; unfolded?: boolean };

export const PostCard = memo(({ id, unfolded }: PostCardProps) => {
  const [post, unsent] = useContent(posts, id);
  const openMenu = usePostMenu();

  return post ? (
    <View role="article" style={[arrange.card, arrange.listed]}>
      <View style={arrange.spread}>
        <Byline
          memberId={post.authorId}
          at={post.createdAt}
          edited={post.editedAt !== null}
        />
        <RoundButton
          label="Post options"
          icon={Ellipsis}
          look="bare"
          onPress={() => openMenu(post, unsent)}
        />
      </View>
      <PostBody post={post} unsent={unsent} folds={!unfolded} />
      <DeliveryOf act={unsent ? 'post' : 'editPost'} id={id} />
      {!unsent && <PostActions postId={id} />}
    </View>
  ) : null;
});
