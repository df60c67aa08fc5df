import { newApplication, newProgramme } from '@rare/core/contract/programmes';
import { DAY_MS } from '@rare/core/rules/local-time';
import { isoNow, type Context } from '../../context';
import type { SampleCast } from '../../module';
import { SAMPLE_ASSOCIATION_ID } from '../associations/samples.service';
import { apply } from './applications.service';
import { publishProgramme } from './programmes.service';
import { decide } from './review.service';

export async function addSampleProgrammes(ctx: Context, cast: SampleCast): Promise<void> {
  const input = newProgramme.parse({
    title: '예시: 통원 교통비 지원 (Sample: travel costs)',
    eligibility: '병원까지 1시간 넘게 걸리는 회원. Members who travel over an hour for treatment.',
    benefit: '예시 사업이라 실제 지원은 없어요. This is a sample, and nothing is paid.',
    prompt: '얼마나 자주, 얼마나 멀리 다니는지 적어 주세요. Say how far and how often you travel.',
    deadline: isoNow(ctx, 21 * DAY_MS),
    places: 5,
  });
  const { id } = await publishProgramme(ctx, cast.manager, SAMPLE_ASSOCIATION_ID, input);
  const form = newApplication.parse({
    formText: '예시 신청이에요. 2주마다 기차로 다녀요. A sample: by train, every two weeks.',
    consent: true,
  });
  const first = await apply(ctx, cast.caregiver, id, form);
  await apply(ctx, cast.peer, id, form);
  const message = '예시 메시지예요. A sample message.';
  await decide(ctx, cast.manager, first.id, { status: 'accepted', message });
}
