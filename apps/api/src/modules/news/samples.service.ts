import { randomUUID } from 'node:crypto';
import { EMPTY_DRAFT, type FinishedNews } from '@rare/core/contract/news-content';
import { DAY_MS } from '@rare/core/rules/local-time';
import { isoNow, type Context } from '../../context';
import type { SampleCast } from '../../module';
import { setRequested, switchNews } from './coverage.service';
import { correct, publish, saveDraft } from './editing.service';
import { leads } from './news.tables';
import { setBookmark } from './marks.service';
import { addStep } from './review.service';

type Sample = Omit<
  FinishedNews,
  'diseaseIds' | 'trialIds' | 'sourceName' | 'sourceDate' | 'sourceLink' | 'reviewerCredential'
>;

const COVERAGE: Sample = {
  allDiseases: true,
  sourceRegion: 'domestic',
  evidence: 'coverage',
  titleKo: '예시: 건강보험 기준이 바뀌면 이렇게 알려 드려요',
  summaryKo:
    '실제 소식이 아닌 예시예요. 이 자리에는 어떤 치료의 급여 기준이 언제부터 어떻게 바뀌는지 두세 문장으로 담아요.',
  meaningKo: '누가 대상인지, 본인 부담은 어떻게 달라지는지, 다음 진료에서 무엇을 물어볼지 적어요.',
  titleEn: 'Sample: how a change in insurance coverage is reported',
  summaryEn:
    'This is a sample, not real news. Here two or three sentences say which treatment is covered, how, and from when.',
  meaningEn: 'Who qualifies, how the cost changes, and what to ask at your next visit.',
};

const STUDY: Sample = {
  allDiseases: false,
  sourceRegion: 'international',
  evidence: 'phase_3',
  titleKo: '예시: 새 연구 결과를 쉬운 말로 전해 드려요',
  summaryKo:
    '실제 연구가 아닌 예시예요. 누가 참여했고 무엇을 비교했으며 어떤 결과가 나왔는지 한눈에 읽을 수 있게 정리해요.',
  meaningKo: '누구에게 해당하는지, 오늘 달라지는 것은 무엇인지, 아직 모르는 것은 무엇인지 적어요.',
  titleEn: 'Sample: a new study, in plain words',
  summaryEn:
    'This is a sample, not a real study. It says who took part, what was compared and what was found, at a glance.',
  meaningEn: 'Who it concerns, what changes today and what is not yet known.',
};

export async function addSampleNews(ctx: Context, cast: SampleCast): Promise<void> {
  const { diseaseIds } = cast.member;
  const editorId = cast.editor.id;
  const source = {
    sourceName: '예시 학술지 (Sample Journal)',
    sourceDate: isoNow(ctx, -3 * DAY_MS).slice(0, 10),
  };
  const requestFor = (sample: Sample) => ({
    ...sample,
    ...source,
    id: randomUUID(),
    editorId,
    version: 0,
    diseaseIds,
    trialIds: [],
    sourceLink: 'https://example.org/sample',
    reviewerCredential: '예시 검토자 (Sample reviewer)',
  });
  for (const id of diseaseIds) await switchNews(ctx, id, true);

  const coverage = requestFor(COVERAGE);
  const { version } = await publish(ctx, coverage);
  const note = { noteKo: '예시: 날짜를 바로잡았어요.', noteEn: 'Sample: a date was put right.' };
  await correct(ctx, { ...coverage, ...note, version });
  await setBookmark(ctx, cast.member, coverage.id, true);
  await publish(ctx, requestFor(STUDY));

  const draft = { titleKo: '예시: 작성 중인 요약', titleEn: 'Sample: a summary being written' };
  const id = randomUUID();
  await saveDraft(ctx, { ...EMPTY_DRAFT, ...draft, id, editorId, version: 0 });
  await addStep(ctx, editorId, id, {
    action: 'commented',
    note: '예시: 참여 인원을 원문과 대조해 주세요. (Sample: check the number who took part.)',
  });
  await ctx.db.insert(leads).values({
    ...source,
    id: randomUUID(),
    status: 'new',
    title: 'Sample: an imported record (예시: 가져온 자료)',
    abstract: 'A source’s abstract appears here, for editors only.',
    link: 'https://example.org/sample-record',
    diseaseIds,
    createdAt: isoNow(ctx),
  });
  for (const id of cast.caregiver.diseaseIds) {
    if (!diseaseIds.includes(id)) await setRequested(ctx, cast.caregiver, id, true);
  }
}
