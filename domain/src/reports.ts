import { z } from 'zod/v3';
import { messagePath, pairId } from './ids';
import { limits } from './limits';
import { mediaRefSchema } from './media';
import { refusals } from './refusals';
import { line, paragraphs } from './text';

const targetSchema = z.object({
  targetType: z.enum(['post', 'comment', 'story', 'user', 'message', 'room']),
  targetId: z.string(),
});
export type ReportTarget = z.infer<typeof targetSchema>;
export type TargetType = ReportTarget['targetType'];

export const targetNames: Record<TargetType, string> = {
  post: 'post',
  comment: 'comment',
  story: 'story',
  user: 'profile',
  message: 'message',
  room: 'room',
};

const collections = {
  post: 'posts',
  comment: 'comments',
  story: 'stories',
  user: 'users',
  room: 'rooms',
};

export const targetPath = ({ targetType, targetId }: ReportTarget) =>
  targetType === 'message'
    ? messagePath(targetId)
    : `${collections[targetType]}/${targetId}`;

/** Starts with the author, like the target's own id. */
export const caseIdOf = ({ targetType, targetId }: ReportTarget) =>
  pairId(targetId, targetType);

export const reportReasons = [
  'spam',
  'harassment',
  'nudity',
  'violence',
  'other',
] as const;

export const complaintSchema = z.object({
  reason: z.enum(reportReasons, { message: 'Choose a reason.' }),
  note: paragraphs(limits.reportNote),
});
export type Complaint = z.infer<typeof complaintSchema>;

const filedSchema = z.object({
  id: z.string(),
  reason: z.enum(reportReasons),
  note: z.string(),
});

const evidenceSchema = z.object({
  title: z.string(),
  text: z.string(),
  media: z.array(mediaRefSchema),
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const caseSchema = targetSchema.extend({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  inviterName: z.string().nullable(),
  removals: z.number(),
  suspensions: z.number(),
  /** Each different version that was reported, oldest first. */
  evidence: z.array(evidenceSchema),
  /** The earliest reports; `reportCount` counts all that are open. */
  reports: z.array(filedSchema),
  reportCount: z.number(),
  openedAt: z.number(),
});
export type Case = z.infer<typeof caseSchema>;

export const verdictSchema = z.enum(['dismiss', 'remove', 'suspend']);
export type Verdict = z.infer<typeof verdictSchema>;

export const moderatorReasonSchema = line(
  limits.moderatorReason,
  refusals.reasonNeeded,
);

export const logEntrySchema = z.object({
  id: z.string(),
  act: z.enum([
    ...verdictSchema.options,
    'restore',
    'lift',
    'approve_place',
    'reject_place',
    'correct_place',
    'withdraw_place',
    'make_codes',
  ]),
  moderatorName: z.string(),
  subject: z.string(),
  reason: z.string(),
  /** Set while a removal can still be undone. */
  undo: targetSchema.nullable(),
  createdAt: z.number(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const suspensionSchema = z.object({
  id: z.string(),
  name: z.string(),
  reason: z.string(),
  createdAt: z.number(),
});
export type Suspension = z.infer<typeof suspensionSchema>;
