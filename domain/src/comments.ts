import { z } from 'zod/v3';
import { limits } from './limits';
import { paragraphs } from './text';
import { contentSchema } from './visibility';

export const commentSchema = contentSchema.extend({
  postId: z.string(),
  authorId: z.string(),
  parentId: z.string().nullable(),
  text: z.string(),
  createdAt: z.number(),
  editedAt: z.number().nullable(),
});
export type Comment = z.infer<typeof commentSchema>;

export const commentTextSchema = paragraphs(limits.comment, 'Write a comment.');

type Placed = Pick<Comment, 'id' | 'createdAt'>;

const sortable = (time: number) => String(Math.floor(time)).padStart(14, '0');

/** Sorts a thread oldest first, with each reply under the comment that it answers. */
export function threadOrder(comment: Placed, parent: Placed | null): string {
  return parent
    ? `${threadOrder(parent, null)} ${sortable(comment.createdAt)}`
    : `${sortable(comment.createdAt)} ${comment.id}`;
}

export const rootOfThreadOrder = (order: string) => order.split(' ')[1] ?? '';
