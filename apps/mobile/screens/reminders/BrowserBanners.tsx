import type { ReactElement } from 'react';
import { toast } from '../../lib/feedback';
import { PHONE_BROWSER, useInstalling, type Installing } from '../../lib/home-screen';
import { currentLanguage, useText, type KeyOf } from '../../lib/i18n/text';
import { answeredOffers, doseCalendar } from '../../lib/reminders/browser-choices';
import { findObstacles } from '../../lib/reminders/obstacles';
import { usePermission } from '../../lib/reminders/permission';
import { thingsToTell, useReminderStatus } from '../../lib/reminders/status';
import { remindersBannerText } from '../../locales/reminders-banner';
import { go } from '../../navigation/go';
import { Banner } from '../common/basics/Banner';

export async function giveDoseTimes(): Promise<void> {
  const { exportDoseTimes } = await import('../../lib/reminders/dose-calendar');
  const t = remindersBannerText.in(currentLanguage());
  toast(t((await exportDoseTimes()) ? 'openTheFile' : 'noDoseTimes'));
}

export function installPhrase({ ask }: Installing): KeyOf<typeof remindersBannerText> {
  if (ask) return 'installAsk';
  return PHONE_BROWSER === 'ios' ? 'installOnIos' : 'installFromMenu';
}

/** It stays until the new times have been handed over. */
export function CalendarBanner(): ReactElement | null {
  const t = useText(remindersBannerText);
  if (!doseCalendar.useValue().outdated) return null;
  const action = { label: t('renew'), onPress: giveDoseTimes };
  return <Banner kind="warning" icon="calendar" message={t('calendarOutdated')} action={action} />;
}

/** What a browser cannot do, and what helps. Each is said once, and one at a time. */
export function BrowserBanner({ onlyProblems }: { onlyProblems: boolean }): ReactElement | null {
  const t = useText(remindersBannerText);
  const { permission } = usePermission();
  const { wanted } = useReminderStatus();
  const answered = answeredOffers.useValue();
  const { obstacle: tabUntold } = thingsToTell.useValue();
  const installing = useInstalling();

  if (PHONE_BROWSER && wanted && !answered.calendar) {
    const onPress = (): void => {
      answeredOffers.set({ calendar: true });
      go('CheckReminders');
    };
    const action = { label: t('seeHow'), onPress };
    return <Banner kind="warning" icon="bell" message={t('frozenPage')} action={action} />;
  }
  if (onlyProblems) return null;
  const isWorthKeeping = wanted || installing.hasRecords;
  if (PHONE_BROWSER && installing.possible && isWorthKeeping && !answered.install) {
    const onPress = async (): Promise<void> => {
      await installing.ask?.();
      answeredOffers.set({ install: true });
    };
    const action = { label: t(installing.ask ? 'install' : 'gotIt'), onPress };
    return <Banner icon="house" message={t(installPhrase(installing))} action={action} />;
  }
  if (!wanted || !tabUntold || !findObstacles().some(({ name }) => name === 'openTab')) return null;
  return (
    <Banner
      icon="bell"
      message={t(permission === 'unsupported' ? permission : 'openTab')}
      action={{ label: t('gotIt'), onPress: () => thingsToTell.set({ obstacle: false }) }}
    />
  );
}
