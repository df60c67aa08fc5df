import type { TrialInput } from '@rare/core/contract/trials';
import type { Context } from '../../context';
import type { SampleCast } from '../../module';
import { saveTrial } from './editing.service';
import { setFollowing } from './trials.service';

const SAMPLES: Pick<TrialInput, 'title' | 'phase' | 'status' | 'countries' | 'enrolment'>[] = [
  {
    title: 'Sample: a registry of daily life with a rare disease',
    phase: 'n/a',
    status: 'active_not_recruiting',
    countries: ['KR'],
    enrolment: 400,
  },
  {
    title: 'Sample: a first study of a one-time gene therapy',
    phase: '1/2',
    status: 'not_yet_recruiting',
    countries: ['US'],
    enrolment: 18,
  },
  {
    title: 'Sample: a daily tablet compared with standard care',
    phase: '3',
    status: 'recruiting',
    countries: ['DE', 'JP', 'KR', 'US'],
    enrolment: 120,
  },
];

export async function addSampleTrials(
  ctx: Context,
  { editor, member, caregiver }: SampleCast,
): Promise<void> {
  for (const [index, sample] of SAMPLES.entries()) {
    const { id } = await saveTrial(ctx, editor, {
      ...sample,
      registryId: `SAMPLE-${index + 1}`,
      diseaseIds: index === 0 ? caregiver.diseaseIds : member.diseaseIds,
      summary: 'This trial is a sample. It does not exist. 실제로는 없는 예시 임상시험이에요.',
      intervention: 'Sample treatment',
      sponsor: 'Sample sponsor',
      locations: sample.countries.map((country) => ({ place: 'Sample hospital', country })),
    });
    if (sample.status === 'recruiting') await setFollowing(ctx, member, id, true);
  }
}
