import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Comment } from '@porchlight/domain/comments';
import { useOverlays } from '../../../components/overlays';
import { RoundButton } from '../../../components/RoundButton';
import { Typography } from '../../../components/Typography';
import { drafts } from '../../../store/drafts';
import { useContent, useRuntime } from '../../../store/hooks';
import { comments } from '../../../store/overlay';
import { arrange } from '../../../theme/arrange';
import { colors, space } from '../../../theme/tokens';
import { Byline } from '../../members/components/Byline';
import { RichText } from '../../members/components/RichText';
import { DeliveryOf } from '../../outbox/components/Delivery';
import { useRemoveOwn } from '../../outbox/lib/useRemoveOwn';
import { useSafetyActions } from '../../safety/lib/useSafetyActions';
import { useCopyActions } from '../../sharing/lib/useCopyActions';
import { commentDraftKey } from '../lib/useCommentDraft';
import { EditCommentSheet } from './EditCommentSheet';

function ShownComment({
  comment,
  unsent,
}: {
  comment: Comment;
  unsent: boolean;
}) {
  const { id, postId, authorId, parentId, text } = comment;
  const { me, store } = useRuntime();
  const { menu, present } = useOverlays();
  const { copyText } = useCopyActions();
  const safetyActions = useSafetyActions();
  const removeOwn = useRemoveOwn();

  const reply = () =>
    store.dispatch(
      drafts.actions.changed({
        key: commentDraftKey(postId),
        fields: { replyTo: { parentId: parentId ?? id, authorId } },
      }),
    );

  const edit = () =>
    present(close => <EditCommentSheet comment={comment} onClose={close} />);

  const openMenu = () =>
    menu('Comment', [
      authorId === me &&
        !unsent && { label: 'Edit', icon: Pencil, onPress: edit },
      copyText(text),
      authorId === me && removeOwn('comment', id),
      ...safetyActions('comment', id),
    ]);

  return (
    <View role="article" style={[styles.comment, !!parentId && styles.reply]}>
      <View style={styles.top}>
        <View style={arrange.fill}>
          <Byline
            small
            memberId={authorId}
            at={comment.createdAt}
            edited={comment.editedAt !== null}
          />
        </View>
        {!unsent && (
          <RoundButton label="Reply" icon={Reply} look="bare" onPress={reply} />
        )}
        <RoundButton
          label="Comment options"
          icon={Ellipsis}
          look="bare"
          onPress={openMenu}
        />
      </View>
      <RichText text={text} folds />
      <DeliveryOf act={unsent ? 'comment' : 'editComment'} id={id} />
    </View>
  );
}

export const CommentRow = memo(({ id }: { id: string }) => {
  const [comment, unsent] = useContent(comments, id);
  return comment ? (
    <ShownComment comment={comment} unsent={unsent} />
  ) : (
    <Typography tone="soft" style={styles.comment}>
      {comment === null ? 'This comment is no longer available.' : '…'}
    </Typography>
  );
});

const styles = StyleSheet.create({
  comment: {
    gap: space.xs,
    marginLeft: space.xl,
    marginRight: space.lg,
    paddingVertical: space.sm,
  },
  reply: {
    marginLeft: space.xl + space.lg,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
  top: { flexDirection: 'row', alignItems: 'center' },
});
