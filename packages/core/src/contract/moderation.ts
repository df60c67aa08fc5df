import * as z from 'zod';
import { defineErrors } from './errors';
import { basedOnVersion, done, id, idParams, optionalText, text } from './fields';
import { pageOf, pageQuery } from './page';
import { postImage, writing } from './posts';
import { defineRoute } from './route';
import { shareView } from './shares';

/** This many members' unresolved reports hide a post or comment. */
export const REPORTS_TO_HIDE = 3;
const MAX_NOTE_LENGTH = 500;

export const moderationErrors = defineErrors({
  own_content: [403, 'Members cannot report or block themselves.'],
  posting_suspended: [403, 'An editor has suspended this account from posting.'],
});

export const targetType = z.enum(['post', 'comment', 'introduction']);
export const reportReason = z.enum(['spam', 'abuse', 'medical_misinformation', 'other']);
export type TargetType = z.infer<typeof targetType>;
export type ReportReason = z.infer<typeof reportReason>;

const target = z.object({ targetType, targetId: id });
export type Target = z.infer<typeof target>;

const spelledWithSpace = z
  .literal('medical misinformation')
  .transform((): ReportReason => 'medical_misinformation');

export const reportInput = target.extend({
  reason: z.union([reportReason, spelledWithSpace]),
  note: optionalText(MAX_NOTE_LENGTH),
});
export type ReportInput = z.output<typeof reportInput>;

const reportReceipt = z.object({
  id: z.string(),
  /** This member had already reported it as it reads now, and nothing was added. */
  repeated: z.boolean(),
});
export type ReportReceipt = z.infer<typeof reportReceipt>;

/** A post, comment or introduction as an editor sees it. */
export const reviewed = writing.extend({
  targetType,
  postId: z.string().nullable(),
  shareId: z.string().nullable(),
  /** The post's title or first words, for a comment too. */
  title: z.string().nullable(),
  /** The comment that a reply is under. */
  parentBody: z.string().nullable(),
  images: z.array(postImage),
  version: z.number(),
});
export type Reviewed = z.infer<typeof reviewed>;

const wording = reviewed.pick({ title: true, body: true, images: true }).extend({
  share: shareView.nullable(),
  /** How many of its photos the author has since taken out. */
  imagesGone: z.number(),
});
export type CaseWording = z.infer<typeof wording>;

/** Its text is as it was first reported. It never says who reported. */
export const reportCase = reviewed.extend({
  ...wording.shape,
  /** How it read at later reports, and last how it reads now if it was edited since. */
  later: z.array(wording.extend({ reported: z.boolean() })),
  openedAt: z.string(),
  reasons: z.array(z.object({ reason: reportReason, count: z.number() })),
  notes: z.array(z.string()),
  /** How many waiting cases, this one included, undoing its burst of reports would touch. */
  burstSize: z.number().default(1),
  /** How many of this author's posts and comments editors have removed. */
  earlierRemovals: z.number(),
  suspendedUntil: z.string().nullable(),
});
export type ReportCase = z.infer<typeof reportCase>;

export const suspensionInput = z.object({
  days: z.int().min(1).max(365),
  /** The member is shown this. */
  reason: text(MAX_NOTE_LENGTH),
  /** Of the suspension that this one replaces, or 0 where there is none. */
  version: basedOnVersion,
});
export type SuspensionInput = z.output<typeof suspensionInput>;

export const decisionInput = target.extend({
  action: z.enum(['restore', 'remove']),
  note: optionalText(MAX_NOTE_LENGTH),
  version: basedOnVersion,
  /** Suspends its author in the same step. */
  suspension: suspensionInput.optional(),
});
export type DecisionInput = z.output<typeof decisionInput>;

export const suspension = z.object({ until: z.string(), reason: z.string(), version: z.number() });
export type Suspension = z.infer<typeof suspension>;

export const logAction = z.enum([
  'hide',
  'restore',
  'dismiss',
  'remove',
  'suspend',
  'lift',
  'pin',
  'unpin',
]);

export const logEntry = z.object({
  id: z.string(),
  action: logAction,
  /** Null when reports did it, and for a withdrawn editor. */
  editor: z.string().nullable(),
  member: z.string().nullable(),
  memberId: z.string().nullable(),
  targetType: targetType.nullable(),
  postId: z.string().nullable(),
  days: z.number().nullable(),
  note: z.string().nullable(),
  createdAt: z.string(),
});
export type LogEntry = z.infer<typeof logEntry>;

const namedMember = z.object({ id: z.string(), nickname: z.string().nullable() });
export type NamedMember = z.infer<typeof namedMember>;

export const moderationRoutes = {
  report: defineRoute({
    method: 'POST',
    path: '/reports',
    access: 'member',
    summary:
      'Report a post, comment or introduction. Each member counts once, and again after an edit',
    body: reportInput,
    response: reportReceipt,
    status: 201,
    rateLimit: { requests: 15, seconds: 600 },
    outdates: ['moderation', 'my posts:targetId'],
  }),
  blocked: defineRoute({
    method: 'GET',
    path: '/me/blocks',
    access: 'member',
    summary: 'The members whom this one has blocked',
    query: pageQuery,
    response: pageOf(namedMember),
    shows: ['blocks'],
  }),
  block: defineRoute({
    method: 'PUT',
    path: '/me/blocks/:id',
    access: 'member',
    summary: "Block or unblock a member. Neither then sees the other's posts and comments",
    params: idParams,
    body: z.object({ blocked: z.boolean() }),
    response: done,
    rateLimit: { requests: 60, seconds: 600 },
    outdates: ['my blocks'],
    withdraws: ['my posts', 'their posts'],
  }),
  standing: defineRoute({
    method: 'GET',
    path: '/me/suspension',
    access: 'member',
    summary: 'Whether this member is suspended from posting',
    response: z.object({ suspension: suspension.nullable() }),
    shows: ['suspension'],
  }),
  queue: defineRoute({
    method: 'GET',
    path: '/moderation/queue',
    access: 'editor',
    summary: 'Reported posts and comments, the longest waiting first',
    query: pageQuery,
    response: pageOf(reportCase),
    shows: ['moderation', 'posts'],
  }),
  decide: defineRoute({
    method: 'POST',
    path: '/moderation/decisions',
    access: 'editor',
    summary: 'Restore or remove a post or comment, which resolves its reports',
    body: decisionInput,
    response: done,
    outdates: ['moderation', 'posts'],
    withdraws: ['posts:targetId'],
  }),
  undoBurst: defineRoute({
    method: 'POST',
    path: '/moderation/bursts/undo',
    access: 'editor',
    summary: 'Dismiss every waiting report by a case’s reporters, and restore what they hid',
    body: target,
    response: z.object({ cases: z.number(), restored: z.number() }),
    outdates: ['moderation', 'posts'],
  }),
  pin: defineRoute({
    method: 'PUT',
    path: '/posts/:id/pin',
    access: 'editor',
    summary: 'Pin a post for the newly diagnosed, or unpin it',
    params: idParams,
    body: z.object({ pinned: z.boolean() }),
    response: done,
    outdates: ['moderation', 'posts'],
  }),
  suspended: defineRoute({
    method: 'GET',
    path: '/moderation/suspensions',
    access: 'editor',
    summary: 'The members who are suspended from posting',
    query: pageQuery,
    response: pageOf(namedMember.extend(suspension.shape)),
    shows: ['moderation'],
  }),
  suspensionOf: defineRoute({
    method: 'GET',
    path: '/moderation/suspensions/:id',
    access: 'editor',
    summary: 'Whether a member is suspended from posting',
    params: idParams,
    response: z.object({ suspension: suspension.nullable() }),
    shows: ['moderation'],
  }),
  suspend: defineRoute({
    method: 'PUT',
    path: '/moderation/suspensions/:id',
    access: 'editor',
    summary: 'Suspend a member from posting',
    params: idParams,
    body: suspensionInput,
    response: done,
    outdates: ['moderation', 'their suspension'],
  }),
  lift: defineRoute({
    method: 'DELETE',
    path: '/moderation/suspensions/:id',
    access: 'editor',
    summary: 'End a suspension early',
    params: idParams,
    response: done,
    outdates: ['moderation', 'their suspension'],
  }),
  log: defineRoute({
    method: 'GET',
    path: '/moderation/log',
    access: 'editor',
    summary: 'Who did what, newest first',
    query: pageQuery,
    response: pageOf(logEntry),
    shows: ['moderation'],
  }),
};
