// The one source of the app's Help and of docs/guide.md and docs/guide.ko.md (`npm run docs`).
// **Bold** marks a label as a screen shows it, and a test looks each one up in the locale files.
import { accountGuides } from './account';
import { communityGuides } from './community';
import type { Guide, Words } from './guide';
import { healthGuides } from './health';
import { managerGuides } from './managers';
import { medicineGuides } from './medicines';

export const GUIDE_GROUPS: { title: Words; guides: Guide[] }[] = [
  { title: { en: 'Medicines and reminders', ko: '복약과 알림' }, guides: medicineGuides },
  { title: { en: 'Symptoms and visits', ko: '증상과 진료' }, guides: healthGuides },
  { title: { en: 'Community and news', ko: '환우와 소식' }, guides: communityGuides },
  { title: { en: 'Your account', ko: '내 계정' }, guides: accountGuides },
  { title: { en: 'For association managers', ko: '환우회 운영자용' }, guides: managerGuides },
];
