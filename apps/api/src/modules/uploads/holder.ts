import type { SQL } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';

/** A kind of thing that files are attached to. Its module lists it under `holders`. */
export interface Holder {
  /** Stored with each file, so it never changes. The export names the thing as `<name>Id`. */
  name: string;
  /** Whether a member may open the files of this thing. */
  mayOpen(ctx: Context, viewer: Viewer, id: string): Promise<boolean>;
  /** Whether the thing is still there. The files of one that went with its parent are swept. */
  exists(id: SQL, uploaderId: SQL, ctx: Context): SQL;
  /** An id names a thing only within one account. */
  idsPerUploader?: boolean;
  takesPdfs?: boolean;
  /** The files are the thing's: their uploader has no special access, and may leave without them. */
  outlivesUploader?: boolean;
}
