import { keepOfflineCopy, startedFromCopy, takeWaitingRelease } from './loading/offline-copy';
import { untilQuiet } from './loading/quiet';
import { queryClient } from './queries/client';
import { loadWebFonts } from './theme/web-fonts';

// The content security policy forbids `eval`, which zod would otherwise try. zod loads later, and
// takes its settings from this global.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

/** The typeface and the offline copy are large, so they leave the network to the first screen. */
async function finishLoading(): Promise<void> {
  if (!startedFromCopy) await untilQuiet(() => queryClient.isFetching() > 0);
  await loadWebFonts();
  await keepOfflineCopy();
}

// A browser may refuse service workers. The app then works online only.
takeWaitingRelease().catch(() => undefined);
finishLoading().catch(() => undefined);
