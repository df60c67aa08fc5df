// The states of notices, surveys and applications, worded once for lists and their own screens.
import type { NoticeSummary } from '@rare/core/contract/notices';
import type { ApplicationStatus } from '@rare/core/contract/applications';
import type { SurveySummary } from '@rare/core/contract/surveys';
import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { activitiesText } from '../../locales/activities';
import { Pill } from '../common/basics/Card';

type Bare = { bare?: boolean };

export function NoticeMarks({ notice, bare }: Bare & { notice: NoticeSummary }): ReactElement {
  const t = useText(activitiesText);
  return (
    <>
      {notice.pinned && <Pill bare={bare} icon="thumbtack" label={t('pinned')} />}
      {notice.membersOnly && <Pill bare={bare} icon="lock" tone="soft" label={t('membersOnly')} />}
    </>
  );
}

const SURVEY_LOOKS = {
  draft: { icon: 'pen', tone: 'warning' },
  scheduled: { icon: 'clock', tone: 'soft' },
  open: { icon: 'circle-dot', tone: 'accent' },
  closed: { icon: 'lock', tone: 'soft' },
} as const;

export function SurveyMarks({ survey, bare }: Bare & { survey: SurveySummary }): ReactElement {
  const t = useText(activitiesText);
  return (
    <>
      <Pill bare={bare} {...SURVEY_LOOKS[survey.status]} label={t(survey.status)} />
      {survey.answered && <Pill bare={bare} icon="circle-check" label={t('answered')} />}
      {survey.resultsPublished && <Pill bare={bare} icon="chart-simple" label={t('resultsOut')} />}
    </>
  );
}

const APPLICATION_LOOKS = {
  submitted: { icon: 'hourglass-half', tone: 'warning' },
  incomplete: { icon: 'file-circle-exclamation', tone: 'warning' },
  accepted: { icon: 'circle-check', tone: 'accent' },
  declined: { icon: 'circle-xmark', tone: 'soft' },
} as const;

export function ApplicationMark({
  status,
  bare,
}: Bare & { status: ApplicationStatus }): ReactElement {
  const t = useText(activitiesText);
  return <Pill bare={bare} {...APPLICATION_LOOKS[status]} label={t(status)} />;
}
