import { commentInput } from '@rare/core/contract/comments';
import { requestInput } from '@rare/core/contract/associations';
import { newNotice } from '@rare/core/contract/notices';
import { v5 as uuidFromName } from 'uuid';
import type { Context, Viewer } from '../../context';
import type { SampleCast } from '../../module';
import { diseaseIdOf } from '../diseases/diseases.service';
import { createComment } from '../posts/comments.service';
import { uploadSamplePdf } from '../uploads/samples.service';
import { createInvitation } from './invitations.service';
import { join, setJoinRules } from './joining.service';
import { noticeHost } from './notice-comments.service';
import { publishNotice, setSupport } from './notices.service';
import { approveRequest, askToRegister } from './requests.service';

/** The demo's main association, to which surveys and programmes add their samples. */
export const SAMPLE_ASSOCIATION_ID = uuidFromName('sample-association', uuidFromName.URL);

const WELCOME = {
  title: '예시: 새로 오신 가족을 위한 안내 (Sample: welcome)',
  body: '예시 공지예요. 모임 소식과 설문, 지원 사업을 이곳에서 알려 드려요.\n\nA sample notice. Meetings, surveys and programmes are announced here.',
  membersOnly: false,
  pinned: true,
};

const MEETING = {
  title: '예시: 봄 정기 모임 (Sample: spring meeting)',
  body: '회원만 볼 수 있는 예시 공지예요.\n\nA sample notice that only members can read.',
};

const CAMPAIGN = {
  title: '예시: 가까운 병원에서 치료받게 해 주세요 (Sample campaign)',
  body: '예시 캠페인이에요. 지지한 회원 수만 공개돼요.\n\nA sample campaign for treatment closer to home. Only the number of supporters is shown.',
  membersOnly: false,
  campaign: true,
};

async function ask(ctx: Context, asker: Viewer, orphaCode: string, page: object): Promise<string> {
  const input = requestInput.parse({
    diseaseIds: [diseaseIdOf(orphaCode)],
    description:
      '더 빠른 진단과 더 나은 일상을 위해 모인 가족들의 예시 환우회예요. A sample association of families, not a real one.',
    contact: 'office@sample.example',
    website: 'https://sample.example',
    note: '예시 신청이에요. A sample request.',
    ...page,
  });
  return (await askToRegister(ctx, asker, input)).id;
}

export async function addSampleAssociations(ctx: Context, cast: SampleCast): Promise<void> {
  const id = SAMPLE_ASSOCIATION_ID;
  await ask(ctx, cast.manager, '324', { id, name: '예시 파브리 환우회 (Sample)' });
  await approveRequest(ctx, id);
  const other = await ask(ctx, cast.caregiver, '70', { name: '예시 SMA 가족 모임 (Sample)' });
  await approveRequest(ctx, other);
  await ask(ctx, cast.peer, '365', { name: '예시 폼페 환우회 (Sample)' });

  for (const member of [cast.member, cast.peer, cast.caregiver]) await join(ctx, member, id);
  const joinQuestion = '환자 본인인가요, 가족인가요? (Patient or family?)';
  await setJoinRules(ctx, cast.manager, id, { approvesJoins: true, joinQuestion });
  await join(ctx, cast.editor, id, { answer: '예시 답변이에요. A sample answer.' });
  await createInvitation(ctx, cast.manager, id, { name: '예시: 카페 회원 (Sample)', days: 30 });

  const publish = (notice: object) => publishNotice(ctx, cast.manager, id, newNotice.parse(notice));
  await publish(WELCOME);
  const agenda = await uploadSamplePdf(ctx, cast.manager, '예시 일정표 (Sample)');
  const meeting = await publish({ ...MEETING, attachments: [{ id: agenda }] });
  const say = (member: Viewer, comment: object) =>
    createComment(ctx, member, noticeHost, meeting.id, commentInput.parse(comment));
  const asked = await say(cast.caregiver, {
    body: '예시: 아이와 함께 가도 되나요? Sample: may children come?',
  });
  await say(cast.manager, {
    parentId: asked.id,
    body: '예시: 네, 환영해요. Sample: they are welcome.',
  });
  const campaign = await publish(CAMPAIGN);
  for (const member of [cast.peer, cast.caregiver])
    await setSupport(ctx, member, campaign.id, true);
}
