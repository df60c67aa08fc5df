// Draws the app's icon, splash mark, and the icons of notifications and the web app:
// `node scripts/draw-icons.js`.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from './lib/shell.js';

const SAGE = '#27615A';
const PAPER = '#F8F2EA';
const APP = path.join(ROOT, 'apps/mobile');

/** A four-leaf clover of hearts: something rare, made of care. */
function clover(color, scale, ground = 'none') {
  const heart = 'M0-3C-5-9-16-15-16-26C-16-36-4-39 0-30C4-39 16-36 16-26C16-15 5-9 0-3Z';
  const leaves = [45, 135, 225, 315].map(
    (turn, at) =>
      `<path d="${heart}" transform="rotate(${turn})" opacity="${at === 0 ? 0.6 : 1}"/>`,
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100">
      <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>
      <g fill="${color}" transform="scale(${scale})">${leaves.join('')}</g>
    </svg>`,
  );
}

const IMAGES = {
  'assets/images/icon': [clover(PAPER, 0.92, SAGE), 1024],
  'assets/images/favicon': [clover(PAPER, 1.1, SAGE), 64],
  'assets/images/mark': [clover(SAGE, 0.7), 1024],
  'assets/images/mark-light': [clover(PAPER, 0.7), 1024],
  'assets/images/notification': [clover('#FFFFFF', 1.3), 96],
  'public/icons/touch': [clover(PAPER, 0.92, SAGE), 180],
  // The clover stays inside the circle that a launcher may cut from these.
  'public/icons/192': [clover(PAPER, 0.92, SAGE), 192],
  'public/icons/512': [clover(PAPER, 0.92, SAGE), 512],
};

for (const [name, [drawing, size]] of Object.entries(IMAGES)) {
  const file = path.join(APP, `${name}.png`);
  await mkdir(path.dirname(file), { recursive: true });
  await sharp(drawing).resize(size).png({ palette: true }).toFile(file);
}
