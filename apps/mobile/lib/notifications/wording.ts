import type { Language } from '@rare/core/contract/fields';
import { NOTIFICATION_EVENTS } from '@rare/core/contract/notifications';
import type { NotificationEvent, ServerNotification } from '@rare/core/contract/notifications';
import { activitiesText } from '../../locales/activities';
import { eventText } from '../../locales/notification-events';
import { trialStatusText } from '../../locales/trial-status';
import { dotted } from '../i18n/format';
import type { KeyOf } from '../i18n/text';

const isKnown = (event: string): event is NotificationEvent => event in NOTIFICATION_EVENTS;

/** What happened, and the name of the thing that it happened to. */
export function wordNotification(
  { event, title, titleEn, details }: ServerNotification,
  language: Language,
): { headline: string; subject: string } {
  if (event === 'message') return { headline: title, subject: String(details?.body ?? '') };
  const status = details?.status as KeyOf<typeof trialStatusText> | undefined;
  const values = { ...details, status: trialStatusText.in(language)(status ?? 'unknown') };
  const round = Number(details?.round ?? 1);
  return {
    headline: eventText.in(language)(isKnown(event) ? event : 'message', values),
    subject: dotted(
      (language === 'en' && titleEn) || title,
      round > 1 && activitiesText.in(language)('round', { count: round }),
    ),
  };
}
