import { useDraft } from '../../../store/useDraft';

type CommentDraft = {
  text: string;
  replyTo: { parentId: string; authorId: string } | null;
};

const blank: CommentDraft = { text: '', replyTo: null };

export const commentDraftKey = (postId: string) => `comment/${postId}`;

export const useCommentDraft = (postId: string) =>
  useDraft(commentDraftKey(postId), blank);
