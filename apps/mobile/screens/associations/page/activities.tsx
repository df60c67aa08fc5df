import type { NoticeSummary } from '@rare/core/contract/notices';
import type { ProgrammeSummary } from '@rare/core/contract/programmes';
import type { SurveySummary } from '@rare/core/contract/surveys';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useNotices } from '../../../lib/queries/notices';
import { useProgrammes } from '../../../lib/queries/programmes';
import { useSurveys } from '../../../lib/queries/surveys';
import { activitiesText } from '../../../locales/activities';
import { go } from '../../../navigation/go';
import type { PagedQuery } from '../../frames/ListScreen';
import { Pill } from '../../common/basics/Card';
import { Row, Rows } from '../../common/basics/Row';
import { ApplicationMark, NoticeMarks, SurveyMarks } from '../marks';

export const VIEWS = {
  notices: { icon: 'bullhorn', form: 'NewNotice' },
  surveys: { icon: 'square-poll-horizontal', form: 'NewSurvey' },
  programmes: { icon: 'hand-holding-heart', form: 'NewProgramme' },
} as const;
export type ActivityView = keyof typeof VIEWS;

type Activity = NoticeSummary | SurveySummary | ProgrammeSummary;

export function useActivities(associationId: string, view: ActivityView): PagedQuery<Activity> {
  const notices = useNotices(associationId, view === 'notices');
  const surveys = useSurveys(associationId, view === 'surveys');
  const programmes = useProgrammes(associationId, view === 'programmes');
  return { notices, surveys, programmes }[view];
}

function NoticeRow({ notice }: { notice: NoticeSummary }): ReactElement {
  const t = useText(activitiesText);
  const formats = useFormats();
  const { campaign, supportCount: count } = notice;
  const supporters = t('supporters', { count, figure: formats.number(count) });
  return (
    <Row
      icon={campaign ? 'hand-fist' : VIEWS.notices.icon}
      title={notice.title}
      caption={dotted(formats.day(notice.publishedAt), campaign && supporters)}
      marks={<NoticeMarks bare notice={notice} />}
      onPress={() => go('Notice', { noticeId: notice.id })}
    />
  );
}

function SurveyRow({ survey }: { survey: SurveySummary }): ReactElement {
  const t = useText(activitiesText);
  const formats = useFormats();
  const timing = {
    draft: null,
    scheduled: t('opens', { when: formats.date(survey.opensAt) }),
    open: t('closes', { when: formats.date(survey.closesAt) }),
    closed: t('closedOn', { when: formats.date(survey.closesAt) }),
  }[survey.status];
  const round = survey.round > 1 && t('round', { count: survey.round });
  return (
    <Row
      icon={VIEWS.surveys.icon}
      title={survey.title}
      caption={dotted(round, t('questions', { count: survey.questionCount }), timing)}
      marks={<SurveyMarks bare survey={survey} />}
      onPress={() => go('Survey', { surveyId: survey.id })}
    />
  );
}

function ProgrammeRow({ programme }: { programme: ProgrammeSummary }): ReactElement {
  const t = useText(activitiesText);
  const formats = useFormats();
  const { open, places, acceptedCount, myStatus } = programme;
  const left =
    open &&
    places !== null &&
    t('placesLeft', { count: places - acceptedCount, accepted: acceptedCount, places });
  const timing = t(open ? 'closes' : 'closedOn', { when: formats.date(programme.deadline) });
  return (
    <Row
      icon={VIEWS.programmes.icon}
      title={programme.title}
      caption={dotted(left, timing)}
      marks={
        <>
          {!open && <Pill bare icon="lock" tone="soft" label={t('closed')} />}
          {myStatus && <ApplicationMark bare status={myStatus} />}
        </>
      }
      onPress={() => go('Programme', { programmeId: programme.id })}
    />
  );
}

export function ActivityRow({ activity }: { activity: Activity }): ReactElement {
  return (
    <Rows>
      {'campaign' in activity && <NoticeRow notice={activity} />}
      {'round' in activity && <SurveyRow survey={activity} />}
      {'deadline' in activity && <ProgrammeRow programme={activity} />}
    </Rows>
  );
}
