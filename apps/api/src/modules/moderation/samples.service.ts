import { postInput } from '@rare/core/contract/posts';
import type { Context } from '../../context';
import type { SampleCast } from '../../module';
import { createPost } from '../posts/posts.service';
import { report } from './reports.service';

/** Leaves one hidden post in the editor's queue. */
export async function addSampleReports(ctx: Context, cast: SampleCast): Promise<void> {
  const { id: targetId } = await createPost(
    ctx,
    cast.manager,
    postInput.parse({
      diseaseId: cast.manager.diseaseIds[0],
      kind: 'peer',
      body: '예시: 신고 처리를 연습하기 위한 광고 글이에요. 지금 주문하면 하나 더!',
    }),
  );
  for (const reporter of [cast.member, cast.peer, cast.caregiver])
    await report(ctx, reporter, { targetType: 'post', targetId, reason: 'spam', note: null });
}
