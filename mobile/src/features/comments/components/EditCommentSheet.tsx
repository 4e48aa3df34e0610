import { z } from 'zod/v3';
import { commentTextSchema, type Comment } from '@porchlight/domain/comments';
import { limits } from '@porchlight/domain/limits';
import { Field } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { Submit } from '../../../components/Submit';
import { useRuntime } from '../../../store/hooks';
import { useDraftForm } from '../../../store/useDraftForm';

type EditCommentSheetProps = { comment: Comment; onClose(): void };

export function EditCommentSheet({ comment, onClose }: EditCommentSheetProps) {
  const { sender } = useRuntime();
  const form = useDraftForm(`edit/${comment.id}`, {
    schema: z.object({ text: commentTextSchema }),
    initial: { text: comment.text },
    onSubmit({ text }) {
      if (text !== comment.text) {
        sender.queue({ act: 'editComment', id: comment.id, text });
      }
      onClose();
    },
  });

  return (
    <Sheet title="Edit comment" onClose={onClose}>
      <Field
        control={form.control}
        name="text"
        label="Comment"
        multiline
        limit={limits.comment}
      />
      <Submit form={form} label="Save" />
    </Sheet>
  );
}
