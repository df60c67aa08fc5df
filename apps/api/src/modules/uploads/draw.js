// The program behind `convertImage`: draws the file named by its argument, sends the result to its
// parent, and ends. It is JavaScript so that Node runs it from the source tree as from the bundle.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const MAX_PIXELS = 120_000_000;
/** Room for a progressive JPEG of that many pixels, and little enough for a small server. */
const MAX_DECODED_BYTES = 360_000_000;
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
/** The boxes are tall, so that a long screenshot stays legible. */
const BOXES = { full: [2048, 6144], thumbnail: [640, 1280] };
const UNREADABLE = { refusal: 'not_an_image' };

/**
 * The memory that a pixel takes in a file that can only be decoded whole. Other files are shrunk a
 * few lines at a time.
 * @param {import('sharp').Metadata} header
 */
function bytesPerPixel({ format, isProgressive, chromaSubsampling, channels, depth }) {
  if (format === 'heif') return 15;
  if (format === 'gif') return 4;
  if (!isProgressive) return 0;
  if (format === 'jpeg') return chromaSubsampling === '4:2:0' ? channels : 2 * channels;
  return depth === 'ushort' ? 2 * channels : channels;
}

/**
 * @param {Buffer} source
 * @param {keyof typeof BOXES} size
 */
function fitted(source, size) {
  const [width, height] = BOXES[size];
  // Some cameras write files that decode whole but with warnings.
  return sharp(source, { limitInputPixels: MAX_PIXELS, failOn: 'truncated', autoOrient: true })
    .resize(width, height, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
}

/**
 * @param {Buffer} upload
 * @returns {Promise<import('../uploads/convert').Drawn>}
 */
async function draw(upload) {
  // The brand in the file's first box. sharp cannot always read as far as HEIC's own header.
  if (/^ftyphe[iv][cxms]$/.test(upload.toString('latin1', 4, 12))) return { refusal: 'heic_image' };
  const header = await sharp(upload, { limitInputPixels: false }).metadata();
  if (!FORMATS.includes(header.format)) return UNREADABLE;
  const pixels = header.width * header.height;
  if (pixels > MAX_PIXELS || pixels * bytesPerPixel(header) > MAX_DECODED_BYTES)
    return { refusal: 'too_many_pixels' };
  const { data: full, info } = await fitted(upload, 'full');
  const { data: thumbnail } = await fitted(full, 'thumbnail');
  return { width: info.width, height: info.height, files: { full, thumbnail } };
}

const upload = await readFile(process.argv[2]);
// With no callback, finding the parent gone would raise an error.
process.send(await draw(upload).catch(() => UNREADABLE), () => undefined);
