// The pictures of photo records are in a file's `images`, in the app's export as in the account's.
import * as z from 'zod';
import { id } from '../../contract/fields';
import { cutJson } from './json-pieces';
import { exportFileErrors, MAX_PIECE_BYTES } from './record-import';

/** Every JPEG begins so. */
const isJpegBase64 = (text: string): boolean =>
  text.startsWith('/9j/') && text.length % 4 === 0 && !/[^\w+/=]|_|=[^=]/.test(text);

const exportedPicture = z.object({
  photoId: id,
  /** Null where it is damaged, or the server no longer had it. */
  jpegBase64: z.string().refine(isJpegBase64).nullable().catch(null),
});
export type ExportedPicture = z.infer<typeof exportedPicture>;

/** The parts of an export file with `images` added. Each picture is asked for in its turn. */
export async function* withPictures(
  file: string,
  photoIds: string[],
  base64Of: (photoId: string) => Promise<string | undefined>,
): AsyncGenerator<string> {
  yield `${file.slice(0, file.lastIndexOf('}')).trimEnd()},\n  "images": [`;
  let separator = '';
  for (const photoId of photoIds) {
    const jpegBase64 = await base64Of(photoId);
    if (jpegBase64 === undefined) continue;
    yield `${separator}\n    ${JSON.stringify({ photoId, jpegBase64 })}`;
    separator = ',';
  }
  yield '\n  ]\n}\n';
}

/** Takes a file's bytes in order, and gives the pictures that each chunk completes. */
export function pictureReader(): (chunk: Uint8Array) => ExportedPicture[] {
  const found: ExportedPicture[] = [];
  let name: unknown;
  const cutter = cutJson({
    wants: (part) => part === 'name' || (part === 'item' && name === 'images'),
    piece(part, bytes) {
      const text = new TextDecoder().decode(bytes).trim();
      if (text === '') return;
      const value: unknown = JSON.parse(text);
      if (part === 'name') name = value;
      // The images of posts have no `photoId`.
      const picture = part === 'item' && exportedPicture.safeParse(value).data;
      if (picture) found.push(picture);
    },
  });
  return (chunk) => {
    cutter.write(chunk);
    if (cutter.keptBytes() > MAX_PIECE_BYTES) throw exportFileErrors.export_too_large();
    return found.splice(0);
  };
}
