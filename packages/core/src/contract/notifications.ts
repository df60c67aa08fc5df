import * as z from 'zod';
import { done, idParams, language, queryFlag } from './fields';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';

export const NOTIFICATIONS_KEPT_DAYS = 90;
/** The unread count stops here. */
export const MAX_UNREAD_COUNT = 100;

/** Each type has its own toggle in Settings. */
export const notificationType = z.enum([
  'dose',
  'visit',
  'trial',
  'reply',
  'question',
  'notice',
  'news',
]);
export type NotificationType = z.infer<typeof notificationType>;

/** What happened, and the type that it falls under. The app words each event. */
export const NOTIFICATION_EVENTS = {
  postReplied: 'reply',
  commentReplied: 'reply',
  answerAccepted: 'reply',
  contentHidden: 'reply',
  contentRestored: 'reply',
  contentRemoved: 'reply',
  postingSuspended: 'reply',
  suspensionLifted: 'reply',
  followedAnswered: 'reply',
  followedAccepted: 'reply',
  noticeCommentReplied: 'reply',
  questionAsked: 'question',
  questionDigest: 'question',
  questionOffered: 'question',
  noticePublished: 'notice',
  surveyOpened: 'notice',
  surveyReminder: 'notice',
  surveyResults: 'notice',
  programmeOpened: 'notice',
  applicationAccepted: 'notice',
  applicationDeclined: 'notice',
  applicationIncomplete: 'notice',
  applicationMessageChanged: 'notice',
  applicationReceived: 'notice',
  applicationCompleted: 'notice',
  applicationWithdrawn: 'notice',
  applicationsClosed: 'notice',
  joinRequested: 'notice',
  joinApproved: 'notice',
  joinDeclined: 'notice',
  memberRemoved: 'notice',
  associationRequested: 'notice',
  associationApproved: 'notice',
  associationDeclined: 'notice',
  managerAppointed: 'notice',
  newsPublished: 'news',
  newsReviewRequested: 'reply',
  newsReviewCommented: 'reply',
  newsApproved: 'reply',
  newsReturned: 'reply',
  trialAdded: 'trial',
  trialsAdded: 'trial',
  trialStatusChanged: 'trial',
  /** Plain text from `PushGateway.send`, with its body in `details.body`. */
  message: 'notice',
} as const satisfies Record<string, NotificationType>;
export type NotificationEvent = keyof typeof NOTIFICATION_EVENTS;

/** What a feature says; the notification center adds the recipient and the time. */
export interface Announcement {
  event: NotificationEvent;
  targetId: string;
  /** The app path that a tap opens, such as `/posts/<id>`. */
  link: string;
  /** The name of the thing: a post's excerpt, a notice's title, a disease. */
  title: string;
  /** The same in English, where the thing has both. */
  titleEn?: string;
  /** Values for the event's wording, such as `count` or `status`. */
  details?: Record<string, string | number>;
}

export const notification = z.object({
  id: z.string(),
  type: notificationType,
  /** A `NotificationEvent`, or one that is newer than this app. */
  event: z.string(),
  targetId: z.string(),
  link: z.string(),
  title: z.string(),
  titleEn: z.string().nullable(),
  details: z.record(z.string(), z.union([z.string(), z.number()])).nullable(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type ServerNotification = z.infer<typeof notification>;

/** Dose and visit reminders are raised by each device, which keeps their toggles. */
export const serverType = notificationType.exclude(['dose', 'visit']);
export type ServerType = z.infer<typeof serverType>;

const toggles = z.record(serverType, z.boolean());
export type NotificationToggles = z.infer<typeof toggles>;

const listQuery = pageQuery.extend({
  type: notificationType.optional(),
  unread: queryFlag.optional(),
});
export type NotificationsQuery = z.output<typeof listQuery>;

export const devicePlatform = z.enum(['ios', 'android', 'web']);
export type DevicePlatform = z.infer<typeof devicePlatform>;

export const notificationRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/notifications',
    access: 'member',
    summary: 'The member’s notifications, newest first',
    query: listQuery,
    response: pageOf(notification),
    shows: ['notifications'],
  }),
  unreadCount: defineRoute({
    method: 'GET',
    path: '/notifications/unread-count',
    access: 'member',
    summary: `How many are unread, up to ${MAX_UNREAD_COUNT}`,
    response: z.object({ count: z.number() }),
    shows: ['notifications'],
  }),
  markRead: defineRoute({
    method: 'POST',
    path: '/notifications/:id/read',
    access: 'member',
    summary: 'Mark one notification as read',
    params: idParams,
    response: done,
    outdates: ['my notifications'],
  }),
  markAllRead: defineRoute({
    method: 'POST',
    path: '/notifications/read-all',
    access: 'member',
    summary: 'Mark every notification as read',
    response: done,
    outdates: ['my notifications'],
  }),
  toggles: defineRoute({
    method: 'GET',
    path: '/notifications/settings',
    access: 'member',
    summary: 'Which types the server sends this member',
    response: toggles,
    shows: ['account'],
  }),
  setToggle: defineRoute({
    method: 'PUT',
    path: '/notifications/settings/:type',
    access: 'member',
    summary: 'Turn one type on or off',
    params: z.object({ type: serverType }),
    body: z.object({ enabled: z.boolean() }),
    response: toggles,
    outdates: ['my account'],
  }),
  registerDevice: defineRoute({
    method: 'PUT',
    path: '/notifications/device',
    access: 'member',
    summary: 'Give the push gateway this device’s token',
    body: z.object({ token: z.string().regex(/^[!-~]{1,500}$/), platform: devicePlatform }),
    response: done,
    rateLimit: { requests: 60, seconds: 3600 },
    outdates: [],
  }),
  sendTest: defineRoute({
    method: 'POST',
    path: '/notifications/test',
    access: 'member',
    summary: 'Send the member a test through the push gateway',
    body: z.object({ language }),
    response: done,
    rateLimit: { requests: 10, seconds: 3600 },
    outdates: [],
  }),
};
