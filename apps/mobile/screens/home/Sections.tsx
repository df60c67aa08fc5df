import type { ReactElement } from 'react';
import { firstSteps } from '../../lib/account/first-steps';
import { RecoveryCodeBanner } from '../account/RecoveryCodeBanner';
import { Boundary } from '../common/loading/Boundary';
import { lazySection } from '../common/loading/lazy-section';
import { ListedTwice } from '../medications/ListedTwice';
import { ScheduleClashes } from '../medications/ScheduleClash';
import { SyncBanner } from '../records/SyncBanner';
import { RemindersBanner } from '../reminders/RemindersBanner';
import { QuickSymptoms } from '../symptoms/QuickSymptoms';
import { Timers } from '../symptoms/Timers';
import { NextVisit } from '../visits/NextVisit';
import { DoubleLogs } from './DoubleLogs';
import { GuidanceCards } from './GuidanceCards';
import { TodayHero } from './TodayHero';

/** How reminders work in a browser is told on Records. Home says only what stops them. */
const ReminderProblems = (): ReactElement => <RemindersBanner only="problems" />;

const FirstSteps = lazySection(async () => (await import('./FirstSteps')).FirstSteps, {
  optional: true,
});
const Newcomer = (): ReactElement | null => (firstSteps.useValue().open ? <FirstSteps /> : null);

/** What is done many times a day comes first, within reach without scrolling. */
const OWN = [
  Timers,
  SyncBanner,
  DoubleLogs,
  ListedTwice,
  ScheduleClashes,
  TodayHero,
  QuickSymptoms,
  ReminderProblems,
  RecoveryCodeBanner,
  Newcomer,
  NextVisit,
  GuidanceCards,
];

/** Today's doses do not wait for these. */
const READING = [
  async () => (await import('../news/LatestNews')).LatestNews,
  async () => (await import('../community/CommunityHighlights')).CommunityHighlights,
  async () => (await import('../trials/TrialAlerts')).TrialAlerts,
  async () => (await import('../content/MyContent')).MyContent,
].map((load) => lazySection(load));

export function Sections(): ReactElement {
  return (
    <>
      {OWN.map((Section, index) => (
        <Boundary key={index}>
          <Section />
        </Boundary>
      ))}
      {READING.map((Section, index) => (
        <Section key={index} />
      ))}
    </>
  );
}
