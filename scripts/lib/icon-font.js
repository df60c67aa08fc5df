// Cuts FontAwesome down to the icons that the app's source names. metro.config.js gives the web
// build these files in place of the whole font and its glyph map.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { ROOT } from './shell.js';

const APP = path.join(ROOT, 'apps/mobile');
const SOURCES = ['screens', 'navigation', 'lib'];
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Every quoted word. A few that only happen to be icons' names cost little. */
async function quotedWords() {
  const words = new Set();
  for (const folder of SOURCES) {
    for (const file of await readdir(path.join(APP, folder), { recursive: true })) {
      if (!/(?<!\.test)\.tsx?$/.test(file)) continue;
      const source = await readFile(path.join(APP, folder, file), 'utf8');
      for (const [word] of source.matchAll(/(?<=['"])[a-z\d-]+(?=['"])/g)) words.add(word);
    }
  }
  return words;
}

/** Writes the two files, and gives their folder. */
export async function cutIconFont() {
  const require = createRequire(path.join(APP, 'package.json'));
  const words = await quotedWords();
  const all = Object.entries(require(`${VENDOR}/glyphmaps/FontAwesome6Free.json`));
  const used = all.filter(([name]) => words.has(name));
  const font = await subsetFont(
    await readFile(require.resolve(`${VENDOR}/Fonts/FontAwesome6_Solid.ttf`)),
    String.fromCodePoint(...used.map(([, code]) => code)),
    // Its ligatures would bring in every icon whose name these letters can spell.
    { targetFormat: 'woff2', noLayoutClosure: true },
  );
  const folder = path.join(APP, 'assets/generated');
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'icons.woff2'), font);
  await writeFile(path.join(folder, 'icons.json'), JSON.stringify(Object.fromEntries(used)));
  return folder;
}
