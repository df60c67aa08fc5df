import { imageErrors, type ImageSize } from '@rare/core/contract/images';
import pLimit from 'p-limit';
import sharp from 'sharp';

const MAX_PIXELS = 120_000_000;
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
/** The boxes are tall, so that a long screenshot stays legible. */
const BOXES = { full: [2048, 6144], thumbnail: [640, 1280] } as const;

/** Decoding a large photo takes hundreds of megabytes. */
const inTurn = pLimit(2);

interface Converted {
  width: number;
  height: number;
  files: Record<ImageSize, Buffer>;
}

function unreadable(): never {
  throw imageErrors.not_an_image({ file: 'not_an_image' });
}

async function checkFormat(upload: Buffer): Promise<void> {
  // The brand in the file's first box. sharp cannot always read as far as HEIC's own header.
  if (/^ftyphe[iv][cxms]$/.test(upload.toString('latin1', 4, 12)))
    throw imageErrors.heic_image({ file: 'heic_image' });
  if (upload.length === 0) unreadable();
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > MAX_PIXELS) throw imageErrors.too_many_pixels({ file: 'too_many_pixels' });
}

function fitted(source: Buffer, size: ImageSize) {
  const [width, height] = BOXES[size];
  // Some cameras write files that decode whole but with warnings.
  return sharp(source, { limitInputPixels: MAX_PIXELS, failOn: 'truncated', autoOrient: true })
    .resize(width, height, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
}

/** Draws an upload again from its pixels alone, which leaves every kind of metadata behind. */
export function convertImage(upload: Buffer): Promise<Converted> {
  return inTurn(async () => {
    await checkFormat(upload);
    const { data: full, info } = await fitted(upload, 'full').catch(unreadable);
    const { data: thumbnail } = await fitted(full, 'thumbnail');
    return { width: info.width, height: info.height, files: { full, thumbnail } };
  });
}
