import type { Answers } from '@rare/core/contract/survey-questions';
import { newSurvey } from '@rare/core/contract/surveys';
import { DAY_MS } from '@rare/core/rules/local-time';
import { eq } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';
import type { SampleCast } from '../../module';
import { SAMPLE_ASSOCIATION_ID } from '../associations/samples.service';
import { createSurvey, publishSurvey } from './managing.service';
import { releaseOf } from './release.service';
import { storeResponse } from './responses.service';
import { surveyRow } from './surveys.service';
import { surveyReleases, surveys } from './surveys.tables';

const options = (labels: Record<string, string>): object[] =>
  Object.entries(labels).map(([id, label]) => ({ id, label }));

const SURVEY = {
  title: '예시: 일상생활 설문 (Sample: daily life)',
  purpose:
    '예시 설문이고, 응답은 모두 지어낸 것이에요. A sample survey. Every response in it is invented.',
  recipients: [
    { name: '예시 연구팀 (Sample research team)', purpose: '예시 자연 경과 연구 (A sample study)' },
  ],
  questions: [
    {
      id: 'travel',
      type: 'single',
      title: '병원까지 얼마나 걸리나요? (Time to hospital)',
      options: options({ near: '1시간 미만 (Under 1 h)', far: '1시간 이상 (1 h or more)' }),
    },
    {
      id: 'burden',
      type: 'multiple',
      title: '먼 길에서 무엇이 힘든가요? (What is hard)',
      options: options({ cost: '비용 (Cost)', time: '휴가 (Time off)', tired: '피로 (Tiredness)' }),
      showIf: { questionId: 'travel', anyOf: ['far'] },
    },
    {
      id: 'energy',
      type: 'scale',
      title: '지난달 기운은 어땠나요? (Energy last month)',
      lowLabel: '아주 낮음 (Low)',
      highLabel: '아주 좋음 (High)',
    },
    {
      id: 'pain-days',
      type: 'number',
      title: '지난 30일 중 손발이 아팠던 날은? (Days with pain)',
      required: false,
      fromRecords: { figure: 'symptomDays', name: '손발 통증' },
    },
    { id: 'diagnosed', type: 'date', title: '언제 진단받았나요? (Diagnosed on)', required: false },
    { id: 'wish', type: 'text', title: '바라는 점이 있나요? (Your wish)', required: false },
  ],
};

const INVENTED_MEMBERS = 40;
const WISHES = ['예시 교통비 지원', '예시 온라인 모임', '예시 심리 상담 지원'];

function inventedAnswers(person: number, round: number): Answers {
  const far = person % (round + 1) !== 0;
  return {
    travel: far ? 'far' : 'near',
    ...(far && { burden: person % 4 === 1 ? ['cost', 'time'] : ['tired'] }),
    energy: Math.min(5, 1 + (person % 3) + (person % 2) * round),
    'pain-days': ((person * 7) % 15) + 6 - 2 * round,
    diagnosed: `${2010 + ((person * 5) % 14)}-0${1 + (person % 9)}-15`,
    wish: WISHES[person % WISHES.length] ?? null,
  };
}

/** Two closed rounds, for a trend, and a third that is open. No account stands behind a response. */
export async function addSampleSurveys(ctx: Context, { manager }: SampleCast): Promise<void> {
  let repeats: string | undefined;
  for (const [at, people] of [18, 24, 12].entries()) {
    const window = { opensAt: isoNow(ctx, -DAY_MS), closesAt: isoNow(ctx, 14 * DAY_MS) };
    const input = newSurvey.parse({ ...SURVEY, ...window, repeats });
    const { id, round } = await createSurvey(ctx, manager, SAMPLE_ASSOCIATION_ID, input);
    for (let person = 0; person < people; person++) {
      const response = { userId: null, answers: inventedAnswers(person, round), agreed: true };
      await storeResponse(ctx, await surveyRow(ctx, id), response);
    }
    const daysAgo = (2 - at) * 180;
    if (daysAgo === 0) {
      await publishSurvey(ctx, manager, id);
    } else {
      const opensAt = isoNow(ctx, -(daysAgo + 14) * DAY_MS);
      const past = { opensAt, publishedAt: opensAt, closesAt: isoNow(ctx, -daysAgo * DAY_MS) };
      await ctx.db
        .update(surveys)
        .set({ ...past, announced: true, resultsPublished: true })
        .where(eq(surveys.id, id));
      await releaseOf(ctx, id);
      await ctx.db
        .update(surveyReleases)
        .set({ memberCount: INVENTED_MEMBERS })
        .where(eq(surveyReleases.surveyId, id));
    }
    repeats = id;
  }
}
