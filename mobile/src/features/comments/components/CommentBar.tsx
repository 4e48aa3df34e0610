import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { newAddressedId, ownerOf } from '@porchlight/domain/ids';
import { limits } from '@porchlight/domain/limits';
import { fitsLimit } from '@porchlight/domain/text';
import { RoundButton } from '../../../components/RoundButton';
import { Typography } from '../../../components/Typography';
import { WritingBar } from '../../../components/WritingBar';
import { useMember, useRuntime } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { useCommentDraft } from '../lib/useCommentDraft';

type CommentBarProps = { postId: string; onSent(commentId: string): void };

export function CommentBar({ postId, onSent }: CommentBarProps) {
  const { me, sender } = useRuntime();
  const { draft, change, clear } = useCommentDraft(postId);
  const { replyTo } = draft;
  const addressee = useMember(replyTo?.authorId ?? null);
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (replyTo) {
      input.current?.focus();
    }
  }, [replyTo]);

  function send(typed: string) {
    // Threads have one level, so an answer to a reply names whom it answers.
    const answersReply =
      replyTo &&
      addressee &&
      ![me, ownerOf(replyTo.parentId)].includes(addressee.id);
    const named =
      answersReply && !typed.includes(`@${addressee.handle}`)
        ? `@${addressee.handle} ${typed}`
        : typed;
    const text = fitsLimit(named, limits.comment) ? named : typed;
    const id = newAddressedId(me, postId);
    sender.queue({
      act: 'comment',
      id,
      text,
      parentId: replyTo?.parentId ?? null,
    });
    clear();
    onSent(id);
  }

  return (
    <WritingBar
      ref={input}
      label="Add a comment"
      limit={limits.comment}
      value={draft.text}
      onChangeText={text => change({ text })}
      onSend={send}
      above={
        replyTo && (
          <View style={arrange.spread}>
            <Typography variant="label" tone="muted" style={arrange.shrink}>
              Replying to {addressee?.displayName ?? 'a comment'}
            </Typography>
            <RoundButton
              label="Cancel reply"
              icon={X}
              look="bare"
              onPress={() => change({ replyTo: null })}
            />
          </View>
        )
      }
    />
  );
}
