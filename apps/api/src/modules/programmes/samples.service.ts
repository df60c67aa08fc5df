import { newApplication } from '@rare/core/contract/applications';
import { newProgramme } from '@rare/core/contract/programmes';
import { DAY_MS } from '@rare/core/rules/local-time';
import { isoNow, type Context, type Viewer } from '../../context';
import type { SampleCast } from '../../module';
import { SAMPLE_ASSOCIATION_ID } from '../associations/samples.service';
import { uploadSamplePdf } from '../uploads/samples.service';
import { apply } from './applications.service';
import { publishProgramme } from './programmes.service';
import { decide } from './review.service';

const CERTIFICATE = '진단서 (Certificate)';

export async function addSampleProgrammes(ctx: Context, cast: SampleCast): Promise<void> {
  const input = newProgramme.parse({
    title: '예시: 통원 교통비 지원 (Sample: travel costs)',
    eligibility: '병원까지 1시간 넘게 걸리는 회원. Members who travel over an hour for treatment.',
    benefit: '예시 사업이라 실제 지원은 없어요. This is a sample, and nothing is paid.',
    prompt: '얼마나 자주, 얼마나 멀리 다니는지 적어 주세요. Say how far and how often you travel.',
    documents: [{ name: CERTIFICATE }, { name: '교통비 영수증 (Receipts)', required: false }],
    deadline: isoNow(ctx, 21 * DAY_MS),
    places: 5,
  });
  const { id } = await publishProgramme(ctx, cast.manager, SAMPLE_ASSOCIATION_ID, input);
  const applyAs = async (member: Viewer): Promise<string> => {
    const certificate = await uploadSamplePdf(ctx, member, '예시 진단서 (Sample)');
    const form = newApplication.parse({
      formText: '예시 신청이에요. 2주마다 기차로 다녀요. A sample: by train, every two weeks.',
      attachments: [{ id: certificate, document: CERTIFICATE }],
      consent: true,
    });
    return (await apply(ctx, member, id, form)).id;
  };
  await decide(ctx, cast.manager, await applyAs(cast.peer), {
    status: 'incomplete',
    message: '예시: 영수증도 보내 주세요. A sample: please add your receipts.',
  });
  await decide(ctx, cast.manager, await applyAs(cast.caregiver), {
    status: 'accepted',
    message: '예시 메시지예요. A sample message.',
  });
  await applyAs(cast.manager);
}
