import * as z from 'zod';

/** Each type has its own toggle in Settings. */
export const notificationType = z.enum(['dose', 'visit', 'trial', 'reply', 'notice', 'news']);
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
  noticePublished: 'notice',
  surveyOpened: 'notice',
  surveyReminder: 'notice',
  surveyResults: 'notice',
  programmeOpened: 'notice',
  applicationAccepted: 'notice',
  applicationDeclined: 'notice',
  associationApproved: 'notice',
  associationDeclined: 'notice',
  managerAppointed: 'notice',
  newsPublished: 'news',
  trialAdded: 'trial',
  trialsAdded: 'trial',
  trialStatusChanged: 'trial',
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
