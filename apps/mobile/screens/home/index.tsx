import type { ReactElement } from 'react';
import { useRecordsAccount } from '../../lib/account/session';
import { useNow } from '../../lib/clock';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { commonText } from '../../locales/common';
import { lazySection } from '../common/lazy-section';
import { Screen } from '../common/Screen';
import { Welcome } from './Welcome';

/** What is done many times a day comes first, within reach without scrolling. */
const SECTIONS = [
  async () => (await import('../records/SyncBanner')).SyncBanner,
  async () => (await import('./TodayHero')).TodayHero,
  async () => (await import('../symptoms/QuickSymptoms')).QuickSymptoms,
  async () => (await import('../reminders/RemindersBanner')).RemindersBanner,
  async () => (await import('../account/RecoveryCodeBanner')).RecoveryCodeBanner,
  async () => (await import('../visits/NextVisit')).NextVisit,
  async () => (await import('./GuidanceCards')).GuidanceCards,
  async () => (await import('../news/LatestNews')).LatestNews,
  async () => (await import('../trials/TrialAlerts')).TrialAlerts,
  async () => (await import('../content/MyContent')).MyContent,
].map((load) => lazySection(load));

function MemberHome(): ReactElement {
  const [t, format, now] = [useText(commonText), useFormats(), useNow()];
  return (
    <Screen tab title={t('today')} eyebrow={format.longDate(now)}>
      {SECTIONS.map((Section, index) => (
        <Section key={index} />
      ))}
    </Screen>
  );
}

export default function HomeScreen(): ReactElement {
  const account = useRecordsAccount();
  return account ? <MemberHome key={account} /> : <Welcome />;
}
