import { randomUUID } from 'node:crypto';
import { and, desc, eq, sql } from 'drizzle-orm';
import { packageFile } from '../../config/paths';
import { isoNow, type Context } from '../../context';
import { found } from '../../db/results';
import { savePicture } from './photos.service';
import { pushRecords } from './push.service';
import { records } from './records.tables';

const SHEET = { file: 'data/samples/prescription.png', width: 1240, height: 1754 };

/** Puts a prescription on the member's last visit. */
export async function addSamplePhoto(ctx: Context, userId: string): Promise<void> {
  const at = sql<string>`body ->> 'at'`;
  const done = and(eq(records.kind, 'visit'), sql`body ->> 'done' = 'true'`);
  const visit = found(
    await ctx.db
      .select({ id: records.id, at })
      .from(records)
      .where(and(eq(records.userId, userId), done))
      .orderBy(desc(at))
      .limit(1),
  );
  const { file, ...size } = SHEET;
  const id = randomUUID();
  const body = { parentKind: 'visit', parentId: visit.id, addedAt: visit.at, ...size };
  const stamp = { updatedAt: isoNow(ctx), writeId: randomUUID() };
  await pushRecords(ctx, userId, [{ id, kind: 'photo', body, ...stamp }]);
  await savePicture(ctx, userId, id, packageFile(file));
}
