import { commentInput } from '@rare/core/contract/comments';
import { postInput } from '@rare/core/contract/posts';
import { DAY_MS, HOUR_MS } from '@rare/core/rules/local-time';
import type { NewShare } from '@rare/core/contract/shares';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import type { SampleCast } from '../../module';
import { diseaseIdOf } from '../diseases/diseases.service';
import { report } from '../moderation/reports.service';
import { createShare } from '../shares/shares.service';
import { acceptAnswer, postHost } from './answers.service';
import { setPinned } from './boards.service';
import { createComment } from './comments.service';
import { saveIntroduction } from './introductions.service';
import { cheerPost, setMark } from './marks.service';
import { createPost } from './posts.service';

type Sample = Omit<z.input<typeof postInput>, 'diseaseId'>;

/** The worst severity on each of 30 days. Zero is a day with no entry. */
const CALMER_MONTH = [...'567065046503540430032003020020'].map(Number);

function sampleShare(ctx: Context): NewShare {
  const dayAt = (at: number): string =>
    isoNow(ctx, (at - CALMER_MONTH.length) * DAY_MS).slice(0, 10);
  const fromDate = dayAt(0);
  const toDate = dayAt(CALMER_MONTH.length - 1);
  const days = CALMER_MONTH.map((maxSeverity, at) => ({ date: dayAt(at), maxSeverity }));
  const pain = days.filter(({ maxSeverity }) => maxSeverity > 0);
  const snapshot = {
    symptoms: [
      {
        name: '손발 통증',
        days: pain.map((day) => ({ ...day, count: Math.ceil(day.maxSeverity / 3) })),
      },
    ],
    adherence: days.map(({ date }, at) => {
      const missed = Number(at % 8 === 5);
      return { date, taken: 2 - missed, skipped: 0, missed };
    }),
  };
  return { fromDate, toDate, includes: ['symptoms', 'adherence'], snapshot };
}

export async function addSamplePosts(real: Context, cast: SampleCast): Promise<void> {
  // Each post is written a few hours after the last, as in a community that has been going a while.
  let hoursAgo = 100;
  const ctx: Context = Object.assign(Object.create(real), {
    now: () => new Date(isoNow(real, -hoursAgo * HOUR_MS)),
  });
  const { member, peer, caregiver, manager, editor } = cast;
  const diseaseId = diseaseIdOf('324');
  const write = async (author: Viewer, sample: Sample, ...cheering: Viewer[]) => {
    hoursAgo -= 5;
    const { id } = await createPost(ctx, author, postInput.parse({ diseaseId, ...sample }));
    for (const friend of cheering) await cheerPost(ctx, friend, id);
    return id;
  };
  const say = async (author: Viewer, postId: string, sample: z.input<typeof commentInput>) =>
    (await createComment(ctx, author, postHost, postId, commentInput.parse(sample))).id;

  // It has waited four days, so editors see it as unanswered.
  await write(peer, {
    kind: 'question',
    topic: 'treatment',
    badge: 'patient',
    title: '예시: 여행 중에 주사 일정은 어떻게 조정하셨어요?',
    body: '다음 달에 열흘쯤 집을 비워요. 병원과 언제부터 상의하셨는지 궁금해요.',
  });
  hoursAgo = 29;
  await saveIntroduction(ctx, peer, {
    body: '예시: 진단받은 지 8년째인 직장인이에요. 일과 치료를 함께 하는 이야기를 나눠요.',
    shown: true,
  });

  const body =
    '예시: 진단받은 첫 달에 해 두길 잘한 일\n\n검사 결과지를 한 폴더에 모으고, 진료 전에 물어볼 것을 세 가지씩 적어 갔어요. 천천히 하나씩 해도 괜찮아요.';
  const welcome = await write(peer, { kind: 'peer', badge: 'patient', body }, member, caregiver);
  await setPinned(ctx, editor, welcome, true);
  await write(
    caregiver,
    {
      kind: 'peer',
      badge: 'caregiver',
      body: 'Sample: what we pack for a long day at the hospital. A blanket, a charger, two snacks and the list of questions we always forget to ask.',
    },
    member,
    peer,
    manager,
  );
  const papers = await write(caregiver, {
    kind: 'question',
    topic: 'welfare',
    sharedBoard: true,
    badge: 'caregiver',
    title: '예시: 의료비 지원 서류는 어떻게 정리해 두세요?',
    body: '신청할 때마다 같은 서류를 다시 찾게 되네요. 정리하는 요령이 궁금해요.',
  });

  await setMark(ctx, member, 'follow', papers, true);

  const asked = await write(
    member,
    {
      kind: 'question',
      topic: 'career',
      sharedBoard: true,
      badge: 'patient',
      title: '예시: 정기 치료 일정, 회사에는 어떻게 말씀하셨나요?',
      body: '2주마다 반차를 써야 하는데, 병명을 어디까지 알려야 할지 고민이에요.',
    },
    peer,
    editor,
  );
  await say(manager, asked, { body: '예시: 저는 인사 담당자에게만 먼저 이야기했어요.' });
  const answer = await say(peer, asked, {
    badge: 'patient',
    body: '예시: 병명 대신 정기 치료가 있다고만 하고, 석 달 치 일정을 미리 공유했어요.',
  });
  await say(member, asked, { parentId: answer, body: '예시: 고마워요. 그렇게 해 볼게요.' });
  await acceptAnswer(ctx, member, asked, answer);

  const share = await createShare(ctx, peer.id, sampleShare(ctx));
  const calmer = await write(
    peer,
    {
      kind: 'peer',
      badge: 'patient',
      shareId: share.id,
      body: '예시: 이번 달은 한결 편했어요. 저녁 산책을 조금 앞당긴 게 저한테는 맞나 봐요.',
    },
    caregiver,
    manager,
  );
  await say(caregiver, calmer, { badge: 'caregiver', body: '예시: 좋은 소식이네요. 응원해요!' });

  // One hidden post waits in the editors' queue.
  hoursAgo = 6;
  const targetId = await write(manager, {
    kind: 'peer',
    body: '예시: 신고 처리를 연습하기 위한 광고 글이에요. 지금 주문하면 하나 더!',
  });
  for (const reporter of [member, peer, caregiver])
    await report(ctx, reporter, { targetType: 'post', targetId, reason: 'spam', note: null });
}
