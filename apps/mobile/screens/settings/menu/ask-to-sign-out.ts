import { signOut } from '../../../lib/account/sign-out';
import { confirm } from '../../../lib/feedback';
import { currentLanguage, type KeyOf, type Translate } from '../../../lib/i18n/text';
import type { settingsText } from '../../../locales/settings';
import { goToTab } from '../../../navigation/go';

/** Pictures can take minutes, and the member is waiting. What is left goes on being sent. */
const PICTURES_WAIT_MS = 5000;

/** Syncs, warns of anything that is still unsent, and signs out if the member agrees. */
export async function askToSignOut(
  accountId: string,
  t: Translate<KeyOf<typeof settingsText>>,
): Promise<void> {
  const { syncNow, unsentCount } = await import('../../../lib/sync/service');
  await syncNow().catch(() => undefined);
  const { sendPictures } = await import('../../../lib/photos/queue');
  let timer: ReturnType<typeof setTimeout> | undefined;
  const waited = new Promise((resolve) => (timer = setTimeout(resolve, PICTURES_WAIT_MS)));
  await Promise.race([sendPictures(), waited]);
  clearTimeout(timer);
  const count = await unsentCount();
  const { unsavedTimers } = await import('../../../lib/records/timers');
  const { symptomText } = await import('../../../locales/symptoms');
  const losses = [
    ...(count > 0 ? [t('signOutUnsent', { count })] : []),
    ...unsavedTimers().map(({ name }) =>
      symptomText.in(currentLanguage())('timerUnsaved', { name }),
    ),
  ];
  const isLosing = losses.length > 0;
  const agreed = await confirm({
    title: t('signOutQuestion'),
    body: isLosing ? losses.join('\n') : t('signOutBody'),
    confirmLabel: t(isLosing ? 'signOutAnyway' : 'signOut'),
    destructive: isLosing,
  });
  if (!agreed) return;
  await signOut(accountId);
  goToTab('Home');
}
