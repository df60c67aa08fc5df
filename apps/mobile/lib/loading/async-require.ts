// On the web, metro.config.js makes every `import()` come here. It first loads the packs of shared
// code that the module needs, and then leaves the rest to Expo.
import { isOutdated, packsOf } from './code-map';
import { whileLoading } from './quiet';

type Arguments = [moduleId: number, paths: unknown, moduleName?: string];

interface AsyncRequire {
  (...input: Arguments): Promise<unknown>;
  prefetch(...input: Arguments): void;
}

/** Metro's name for the host's way to load a script, once however often it is asked. */
declare function __loadBundleAsync(path: string): Promise<void>;

const expoRequire: AsyncRequire = require('expo/internal/async-require-module');

async function load(...input: Arguments): Promise<unknown> {
  try {
    const packs = packsOf(input[0]);
    if (packs.length > 0) expoRequire.prefetch(...input);
    await Promise.all(packs.map((pack) => __loadBundleAsync(pack)));
    return await expoRequire(...input);
  } catch (error) {
    // The server has only its latest release's files, so trying again would never help.
    if (await isOutdated()) location.reload();
    throw error;
  }
}

module.exports = Object.assign((...input: Arguments) => whileLoading(load(...input)), expoRequire);
